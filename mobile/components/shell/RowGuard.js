import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { goBack } from '@/lib/shell/routes';
import { isSettled, WaitingScreen } from './WaitingScreen';

/** Draws `children(row)` for the row `id` of `query`'s list, and returns to the screen `list` once the row is gone. */
export const RowGuard = ({ query, id, title, list, children }) => {
  const row = query.data?.find((candidate) => candidate.id === id);
  const isGone = !row && isSettled(query);
  useFocusEffect(
    useCallback(() => {
      if (isGone) goBack(list);
    }, [isGone, list]),
  );
  return row ? children(row) : <WaitingScreen query={query} title={title} back={list} />;
};
