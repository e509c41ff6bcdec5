import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { useEffect, useRef } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { dayPath } from '@/lib/routes';
import { GuestRow } from './GuestRow';

// The list would otherwise follow the first visible row to wherever a new search puts it.
const NO_ANCHOR = { disabled: true };

const idOf = (guest) => guest.id;
const openGuest = (guest) => router.push(dayPath({ id: guest.dayId, eventId: guest.eventId }, 'guests', guest.id));

/** `view` names the search and filter that gave these `guests`; a new one starts at the top. */
export const GuestList = ({ guests, view, selection: { ids, toggle } }) => {
  const list = useRef(null);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [view]);

  if (guests.length === 0)
    return <EmptyState icon="search" title="No guest matches" message="Try another filter, or fewer letters." />;
  return (
    <FlashList
      ref={list}
      data={guests}
      keyExtractor={idOf}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={NO_ANCHOR}
      renderItem={({ item }) => (
        <GuestRow guest={item} selected={ids?.has(item.id)} onPress={ids ? toggle : openGuest} />
      )}
    />
  );
};
