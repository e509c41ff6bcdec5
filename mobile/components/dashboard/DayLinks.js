import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { formatMoney } from '@karibu/rules/amount.js';
import { peopleInside } from '@karibu/rules/head-count.js';
import { ExportRow } from '@/components/export/ExportRow';
import { ShareSummaryRow } from '@/components/export/ShareSummaryRow';
import { Icon } from '@/components/ui/Icon';
import { ListRow, RowGroup } from '@/components/ui/ListRow';
import { Pressable } from '@/components/ui/Pressable';
import { dayPath, eventPath } from '@/lib/shell/routes';
import { formatCount } from '@/lib/words';
import { Count } from './Count';

const Shortcut = ({ label, icon, href }) => (
  <Pressable role="button" onPress={() => router.push(href)} className="flex-1 items-center gap-1 active:opacity-60">
    <View className="h-14 w-14 items-center justify-center rounded-full border border-petal bg-blush">
      <Icon name={icon} size={25} color="heading" />
    </View>
    <Text className="text-center text-xs font-semibold text-ink">{label}</Text>
  </Pressable>
);

const LinkRow = ({ href, ...row }) => <ListRow {...row} onPress={() => router.push(href)} />;

const CountRow = ({ icon, ...figure }) => (
  <Count {...figure} className="min-h-14 flex-row items-center gap-3 px-gutter py-2.5">
    <Icon name={icon} size={22} color="brand" />
    <View className="flex-1 flex-row flex-wrap justify-between gap-x-3">
      <Text className="text-base font-medium text-ink">{figure.label}</Text>
      <Text className="text-base font-bold text-ink">{figure.value}</Text>
      {figure.detail && <Text className="w-full text-sm text-label">{figure.detail}</Text>}
    </View>
    <Icon name="chevron-forward" size={18} color="muted" />
  </Count>
);

/** Where hosts go most, in reach without scrolling. */
export const DayShortcuts = ({ day }) => {
  const { t } = useTranslation();
  return (
    <View className="-mx-2.5 flex-row">
      <Shortcut label={t('dashboard.links.guests')} icon="people" href={dayPath(day, 'guests')} />
      <Shortcut label={t('dashboard.links.invitations')} icon="paper-plane" href={dayPath(day, 'invitations')} />
      <Shortcut label={t('dashboard.links.reminders')} icon="alarm" href={dayPath(day, 'reminders')} />
      <Shortcut label={t('dashboard.links.scanner')} icon="qr-code" href={dayPath(day, 'door')} />
    </View>
  );
};

const ContributionsRow = ({ day, contributions: { total, pledged, currency } }) => {
  const { t } = useTranslation();
  return (
    <CountRow
      label={t('dashboard.counts.contributions')}
      icon="gift-outline"
      value={formatMoney(total, currency)}
      detail={Number(pledged) > 0 && t('dashboard.counts.owed', { amount: formatMoney(pledged, currency) })}
      href={dayPath(day, 'contributions')}
    />
  );
};

/** The rest of the workspace. */
export const DayLinks = ({ event, day, summary }) => {
  const { t } = useTranslation();
  return (
    <RowGroup>
      {summary && (
        <CountRow
          label={t('dashboard.counts.checkedIn')}
          icon="enter-outline"
          value={formatCount(summary.checkedIn)}
          detail={t('common.count.people', { count: peopleInside(summary) })}
          href={dayPath(day, 'guests?filter=checked_in')}
        />
      )}
      {summary ? (
        <ContributionsRow day={day} contributions={summary.contributions} />
      ) : (
        <LinkRow title={t('dashboard.links.contributions')} icon="gift-outline" href={dayPath(day, 'contributions')} />
      )}
      <LinkRow title={t('dashboard.links.doorLog')} icon="list-outline" href={dayPath(day, 'door-log')} />
      {summary && <ShareSummaryRow event={event} day={day} summary={summary} />}
      <ExportRow event={event} day={day} />
      <LinkRow title={t('dashboard.links.team')} icon="shield-checkmark-outline" href={eventPath(event.id, 'team')} />
      <LinkRow title={t('dashboard.links.editEvent')} icon="create-outline" href={eventPath(event.id, 'edit')} />
    </RowGroup>
  );
};
