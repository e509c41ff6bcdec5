import { router } from 'expo-router';
import { Pressable, Text, View } from 'react-native';
import { DeliveryBar, DeliveryLegend } from '@/components/messages/DeliveryBar';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { useNotReached } from '@/hooks/messages/useMessages';
import { countsOfSummary } from '@/lib/messages/delivery';
import { dayPath } from '@/lib/shell/routes';
import { countOf, formatCount, peopleOf } from '@/lib/words';
import { Count } from './Count';

const Column = ({ count, dot, ...figure }) => (
  <Count {...figure} value={formatCount(count)} className="min-h-11 grow">
    <Text className="text-2xl font-bold text-ink">{formatCount(count)}</Text>
    <View className="flex-row items-center gap-1.5">
      {dot && <View className={`h-2.5 w-2.5 rounded-full ${dot}`} />}
      <Text className="text-xs font-semibold text-label">{figure.label}</Text>
    </View>
  </Count>
);

// The counts beneath it are of invitations alone, so it says how many of its guests are there for a reminder.
const NotReached = ({ day }) => {
  const rows = useNotReached(day.id).data ?? [];
  if (rows.length === 0) return null;
  const byReminder = rows.filter(({ kind }) => kind === 'reminder').length;
  return (
    <Pressable
      role="button"
      onPress={() => router.push(dayPath(day, 'not-reached'))}
      className="-mx-gutter -mt-gutter min-h-12 flex-row items-center gap-2.5 bg-bad-soft px-gutter py-2 active:opacity-70"
    >
      <Icon name="alert-circle" size={22} color="bad" />
      <View className="flex-1">
        <Text className="text-base font-semibold text-bad">{countOf(rows.length, 'guest')} not reached</Text>
        {byReminder > 0 && <Text className="text-xs text-ink">{formatCount(byReminder)} of them by a reminder</Text>}
      </View>
      <Icon name="chevron-forward" size={18} color="bad" />
    </Pressable>
  );
};

/** How far the day's invitations have come: one bar, and the counts behind it. */
export const InvitationCounts = ({ day, summary }) => {
  const counts = countsOfSummary(summary);
  const { invited, people, notSent, queued, sent, delivered, failed, unknown } = counts;
  const guests = (filter) => dayPath(day, `guests?filter=${filter}`);
  const size = `${countOf(invited, 'card')} · ${peopleOf(people)}`;
  const hasBegun = notSent < invited;
  return (
    <Card className="overflow-hidden">
      <NotReached day={day} />
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Text role="heading" aria-level={2} className="text-base font-semibold text-heading">
          Invitations
        </Text>
        <Text className="text-sm text-label">{size}</Text>
      </View>
      <View className="flex-row flex-wrap gap-x-3 gap-y-1">
        <Column
          label={hasBegun || invited === 0 ? 'Invited' : 'On the list'}
          count={invited}
          detail={peopleOf(people)}
          href={guests('all')}
        />
        <Column label="Delivered" dot="bg-good" count={delivered} href={guests('delivered')} />
        <Column label="Failed" dot="bg-bad" count={failed} href={guests('failed')} />
        {unknown > 0 && <Column label="May have arrived" dot="bg-caution" count={unknown} href={guests('unknown')} />}
      </View>
      {hasBegun && <DeliveryBar counts={counts} />}
      {hasBegun && notSent + queued + sent > 0 && <DeliveryLegend counts={{ notSent, queued, sent }} />}
    </Card>
  );
};
