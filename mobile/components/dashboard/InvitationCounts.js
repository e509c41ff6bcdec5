import { Text, View } from 'react-native';
import { DeliveryBar, DeliveryLegend, ReachedAnyway } from '@/components/messages/DeliveryBar';
import { NotReachedStrip } from '@/components/messages/NotReachedStrip';
import { Card } from '@/components/ui/Card';
import { countsOfSummary } from '@/lib/messages/delivery';
import { dayPath } from '@/lib/shell/routes';
import { countOf, formatCount, peopleOf } from '@/lib/words';
import { Count } from './Count';

const Column = ({ count, dot, className, ...figure }) => (
  <Count {...figure} value={formatCount(count)} className={`min-h-11 grow flex-col-reverse justify-end ${className}`}>
    <View className="flex-row items-center gap-1.5">
      {dot && <View className={`h-2.5 w-2.5 rounded-full ${dot}`} />}
      <Text className="text-xs font-semibold text-label">{figure.label}</Text>
    </View>
    <Text className="text-2xl font-bold text-ink">{formatCount(count)}</Text>
  </Count>
);

/** How far the day's invitations have come: one bar, and the counts behind it. */
export const InvitationCounts = ({ day, summary }) => {
  const counts = countsOfSummary(summary);
  const { invited, people, notSent, queued, sent, delivered, failed, unknown } = counts;
  const guests = (filter) => dayPath(day, `guests?filter=${filter}`);
  const size = `${countOf(invited, 'card')} · ${peopleOf(people)}`;
  // Four counts do not fit side by side on a phone.
  const width = unknown > 0 ? 'basis-[45%]' : 'basis-[28%]';
  const hasBegun = notSent < invited;
  return (
    <Card className="overflow-hidden">
      <NotReachedStrip day={day} summary={summary} />
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Text role="heading" aria-level={2} className="text-base font-semibold text-heading">
          Invitations
        </Text>
        <Text className="text-sm text-label">{size}</Text>
      </View>
      <View className="flex-row flex-wrap gap-x-3 gap-y-2">
        <Column
          className={width}
          label={hasBegun || invited === 0 ? 'Invited' : 'On the list'}
          count={invited}
          detail={peopleOf(people)}
          href={guests('all')}
        />
        <Column className={width} label="Delivered" dot="bg-good" count={delivered} href={guests('delivered')} />
        <Column className={width} label="Failed" dot="bg-bad" count={failed} href={guests('failed')} />
        {unknown > 0 && (
          <Column
            className={width}
            label="May have arrived"
            dot="bg-caution"
            count={unknown}
            href={guests('unknown')}
          />
        )}
      </View>
      {hasBegun && <DeliveryBar counts={counts} />}
      {hasBegun && notSent + queued + sent > 0 && <DeliveryLegend counts={{ notSent, queued, sent }} />}
      <ReachedAnyway summary={summary} />
    </Card>
  );
};
