import { router } from 'expo-router';
import { useState } from 'react';
import { Text, View } from 'react-native';
import { FilterStrip } from '@/components/ui/FilterStrip';
import { List } from '@/components/ui/List';
import { ListRow } from '@/components/ui/ListRow';
import { useGuestsById } from '@/hooks/guests/useGuests';
import { guestFilter } from '@/lib/guests/guest-filters';
import { STATUSES, totalOf } from '@/lib/messages/delivery';
import { dayPath } from '@/lib/shell/routes';
import { countOf, formatCount } from '@/lib/words';
import { DeliveryBar } from './DeliveryBar';
import { DeliveryPill } from './DeliveryPill';
import { SkippedGuests } from './SkippedGuests';

function standing({ counts, messages }) {
  const open = messages.filter((message) => message.open).length;
  if (messages.length === 0) return 'These guests have since been deleted, with their messages.';
  if (counts.queued > 0) return 'Sending. You can leave this screen: it carries on.';
  if (open > 0) return `${countOf(open, 'guest')} not reached.`;
  if (counts.sent > 0) return 'Waiting for delivery reports. A phone that is off reports when it is back.';
  return counts.failed > 0 ? 'Every failure here has since been dealt with.' : 'Everyone has it.';
}

const Summary = ({ day, progress, skipped }) => (
  <View className="gap-3 border-b border-hairline bg-surface p-gutter">
    <Text aria-live="polite" className="text-base text-label">
      <Text className="text-3xl font-bold text-ink">{formatCount(progress.counts.delivered)}</Text> of{' '}
      {formatCount(totalOf(progress.counts))} delivered
    </Text>
    <DeliveryBar counts={progress.counts} />
    <Text className="text-sm text-label">{standing(progress)}</Text>
    <SkippedGuests dayId={day.id} skipped={skipped} verb="skipped" />
  </View>
);

const Row = ({ day, guest, message: { guestId, status, error, errorCode, open } }) => (
  <ListRow
    title={guest?.name ?? '…'}
    right={<DeliveryPill status={status} errorCode={errorCode} />}
    onPress={() => router.push(dayPath(day, 'guests', guestId))}
  >
    {error && (
      <Text className={`text-sm ${open ? 'text-bad' : 'text-label'}`}>
        {open ? error : `${error} Since dealt with.`}
      </Text>
    )}
  </ListRow>
);

/** A send's bar and counts over each guest's status, failures first. */
export const ProgressList = ({ day, progress, skipped }) => {
  const guests = useGuestsById(day.id).data;
  const [filter, setFilter] = useState('all');
  const { counts, messages } = progress;
  const filters = [
    { ...guestFilter('all'), count: messages.length },
    ...STATUSES.map((value) => ({ ...guestFilter(value), count: counts[value] })),
  ];
  return (
    <List
      data={filter === 'all' ? messages : messages.filter(({ status }) => status === filter)}
      extraData={guests}
      keyExtractor={({ guestId }) => guestId}
      ListHeaderComponent={
        <>
          <Summary day={day} progress={progress} skipped={skipped} />
          <FilterStrip label="Status" options={filters} value={filter} onChange={setFilter} />
        </>
      }
      empty="Nobody has this status."
      renderItem={({ item }) => <Row day={day} guest={guests?.get(item.guestId)} message={item} />}
    />
  );
};
