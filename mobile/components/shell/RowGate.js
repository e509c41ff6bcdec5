import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { CardsSkeleton } from '@/components/skeletons/CardsSkeleton';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { goBack } from '@/lib/routes';

/** Draws `children(row)` for the row `id` of `query`'s list, and returns to the screen `list` once the row is gone. */
export const RowGate = ({ query, id, title, list, children }) => {
  const row = query.data?.find((candidate) => candidate.id === id);
  const isGone = !row && query.data !== undefined && !query.isFetching;
  useFocusEffect(
    useCallback(() => {
      if (isGone) goBack(list);
    }, [isGone, list]),
  );
  if (row) return children(row);
  return (
    <Screen title={title} back={list}>
      <QueryState query={query} skeleton={<CardsSkeleton />}>
        {() => <CardsSkeleton />}
      </QueryState>
    </Screen>
  );
};
