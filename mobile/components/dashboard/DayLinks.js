import { router } from 'expo-router';
import { Pressable, Text, View } from 'react-native';
import { formatMoney } from '@karibu/rules/amount.js';
import { Icon } from '@/components/ui/Icon';
import { ListRow, RowGroup } from '@/components/ui/ListRow';
import { dayPath, eventPath } from '@/lib/shell/routes';
import { formatCount, peopleOf } from '@/lib/words';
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
export const DayShortcuts = ({ day }) => (
  <View className="-mx-1 flex-row">
    <Shortcut label="Guests" icon="people" href={dayPath(day, 'guests')} />
    <Shortcut label="Invitations" icon="paper-plane" href={dayPath(day, 'invitations')} />
    <Shortcut label="Reminders" icon="alarm" href={dayPath(day, 'reminders')} />
    <Shortcut label="Scanner" icon="qr-code" href={dayPath(day, 'door')} />
  </View>
);

const ContributionsRow = ({ day, contributions: { total, pledged, currency } }) => (
  <CountRow
    label="Contributions total"
    icon="gift-outline"
    value={formatMoney(total, currency)}
    detail={Number(pledged) > 0 && `${formatMoney(pledged, currency)} of it is pledged`}
    href={dayPath(day, 'contributions')}
  />
);

/** The rest of the workspace. Check-ins are counted here unless the header `showsArrivals`. */
export const DayLinks = ({ day, summary, showsArrivals }) => (
  <RowGroup>
    {summary && !showsArrivals && (
      <CountRow
        label="Checked in"
        icon="enter-outline"
        value={formatCount(summary.checkedIn)}
        detail={peopleOf(summary.peopleIn)}
        href={dayPath(day, 'guests?filter=checked_in')}
      />
    )}
    {summary ? (
      <ContributionsRow day={day} contributions={summary.contributions} />
    ) : (
      <LinkRow title="Contributions" icon="gift-outline" href={dayPath(day, 'contributions')} />
    )}
    <LinkRow title="Door log" icon="list-outline" href={dayPath(day, 'door-log')} />
    <LinkRow title="Team" icon="shield-checkmark-outline" href={eventPath(day.eventId, 'team')} />
    <LinkRow title="Edit event" icon="create-outline" href={eventPath(day.eventId, 'edit')} />
  </RowGroup>
);
