import { router } from 'expo-router';
import { useState } from 'react';
import { Text, View } from 'react-native';
import { FilterStrip } from '@/components/ui/FilterStrip';
import { List } from '@/components/ui/List';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { countsOfSend, standingOf } from '@/lib/messages/delivery';
import { dayPath } from '@/lib/shell/routes';
import { countOf, formatCount } from '@/lib/words';
import { DeliveryBar } from './DeliveryBar';
import { DeliveryPill, STANDINGS } from './DeliveryPill';
import { SentText } from './SendRow';
import { SkippedGuests } from './SkippedGuests';

const WORST_FIRST = Object.keys(STANDINGS).reverse();

const CLOSINGS = {
  marked: 'Since marked as reached.',
  checked_in: 'They have since checked in.',
  reached: 'They have their card all the same.',
  opted_out: 'They have since stopped reminders.',
  replaced: 'A later message took its place.',
};

function outlook({ queued, failed, unknown, sent, stopped, closed, delivered }) {
  if (queued > 0) return 'Sending. You can leave this screen: it carries on.';
  if (failed + unknown > 0) return `${countOf(failed + unknown, 'guest')} not reached.`;
  if (stopped > 0) return `Stopped before it went to ${countOf(stopped, 'guest')}.`;
  if (sent > 0) return 'Waiting for delivery reports. A phone that is off reports when it is back.';
  if (closed > 0) return 'Every failure here has since been dealt with.';
  return delivered > 0 ? 'Everyone it went to has it.' : '';
}

const Summary = ({ event, day, send, counts }) => (
  <View className="gap-3 border-b border-hairline bg-surface p-gutter">
    <Text aria-live="polite" className="text-base text-label">
      <Text className="text-3xl font-bold text-ink">{formatCount(counts.delivered)}</Text> of{' '}
      {formatCount(send.guests.length)} delivered
    </Text>
    <DeliveryBar counts={counts} />
    {send.waitingForGateway ? (
      <Notice tone="warn" icon="time-outline">
        Waiting for the SMS gateway. What is queued goes by itself if it is back soon, and shows as failed if not.
      </Notice>
    ) : (
      <Text className="text-sm text-label">
        {outlook(counts)}
        {send.total > send.guests.length && ` It went to ${formatCount(send.total)}; the others have been deleted.`}
      </Text>
    )}
    <SentText event={event} send={send} />
    <SkippedGuests day={day} skipped={send.skipped} names={send.skippedNames} verb="skipped" />
  </View>
);

const Row = ({ day, guest: { guestId, name, error, open, ...delivery } }) => (
  <ListRow
    title={name}
    right={<DeliveryPill {...delivery} />}
    onPress={() => router.push(dayPath(day, 'guests', guestId))}
  >
    {error && (
      <Text className={`text-sm ${open ? 'text-bad' : 'text-label'}`}>
        {error} {CLOSINGS[delivery.closedBy]}
      </Text>
    )}
  </ListRow>
);

/** A send's bar and text over each guest's status, failures first. */
export const ProgressList = ({ event, day, send }) => {
  const [filter, setFilter] = useState('all');
  const counts = countsOfSend(send);
  const standings = WORST_FIRST.filter((value) => counts[value] > 0 || value === filter);
  const filters = [
    { value: 'all', label: 'All', icon: 'people-outline', count: send.guests.length },
    ...standings.map((value) => ({ ...STANDINGS[value], value, count: counts[value] })),
  ];
  const guestsOf = (standing) => send.guests.filter((guest) => standingOf(guest) === standing);
  return (
    <List
      data={(filter === 'all' ? standings : [filter]).flatMap(guestsOf)}
      keyExtractor={({ guestId }) => guestId}
      ListHeaderComponent={
        <>
          <Summary event={event} day={day} send={send} counts={counts} />
          <FilterStrip label="Status" options={filters} value={filter} onChange={setFilter} />
        </>
      }
      empty="Nobody has this status."
      renderItem={({ item }) => <Row day={day} guest={item} />}
    />
  );
};
