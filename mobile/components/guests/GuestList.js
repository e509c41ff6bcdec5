import { router } from 'expo-router';
import { useEffect, useRef } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { List } from '@/components/ui/List';
import { dayPath } from '@/lib/shell/routes';
import { GuestRow } from './GuestRow';

const openGuest = (guest) => router.push(dayPath({ id: guest.dayId, eventId: guest.eventId }, 'guests', guest.id));

/** `view` names the search and filter that gave these `guests`; a new one starts at the top. */
export const GuestList = ({ guests, view, selection: { ids, toggle } }) => {
  const list = useRef(null);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [view]);

  if (guests.length === 0)
    return <EmptyState icon="search" title="No guest matches" message="Try another filter, or fewer letters." />;
  return (
    <List
      ItemSeparatorComponent={null}
      ref={list}
      data={guests}
      renderItem={({ item }) => (
        <GuestRow guest={item} selected={ids?.has(item.id)} onPress={ids ? toggle : openGuest} />
      )}
    />
  );
};
