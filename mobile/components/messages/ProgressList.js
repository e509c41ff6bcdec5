import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { useState } from 'react';
import { Text, View } from 'react-native';
import { FilterStrip } from '@/components/ui/FilterStrip';
import { Divider, ListRow } from '@/components/ui/ListRow';
import { useGuestsById } from '@/hooks/useMessages';
import { STATUSES, totalOf } from '@/lib/messages/delivery';
import { dayPath } from '@/lib/routes';
import { countOf, formatCount } from '@/lib/words';
import { DeliveryBar } from './DeliveryBar';
import { DeliveryPill, STATUS_LOOKS } from './DeliveryPill';
import { SkippedGuests } from './SkippedGuests';

const FILTER_NAMES = { failed: 'Failed', queued: 'Queued', sent: 'Sent', delivered: 'Delivered' };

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
    { value: 'all', label: 'All', icon: 'people-outline', count: messages.length },
    ...STATUSES.map((value) => ({
      value,
      label: FILTER_NAMES[value],
      icon: STATUS_LOOKS[value].icon,
      count: counts[value],
    })),
  ];
  return (
    <FlashList
      data={filter === 'all' ? messages : messages.filter(({ status }) => status === filter)}
      extraData={guests}
      keyExtractor={({ guestId }) => guestId}
      maintainVisibleContentPosition={{ disabled: true }}
      ItemSeparatorComponent={Divider}
      ListHeaderComponent={
        <>
          <Summary day={day} progress={progress} skipped={skipped} />
          <FilterStrip label="Status" options={filters} value={filter} onChange={setFilter} />
        </>
      }
      ListEmptyComponent={<Text className="p-8 text-center text-base text-label">Nobody has this status.</Text>}
      renderItem={({ item }) => <Row day={day} guest={guests?.get(item.guestId)} message={item} />}
    />
  );
};
