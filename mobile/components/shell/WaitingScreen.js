import { CardsSkeleton } from '@/components/skeletons/CardsSkeleton';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';

/** A saved list may only be behind, so nothing counts as gone from it while the server is being asked. */
export const isSettled = (query) => query.data !== undefined && !query.isFetching;

/** Stands in for a screen until `query` has brought what it shows, or says why it has not. */
export const WaitingScreen = ({ query, title = 'Karibu', back = '/events' }) => (
  <Screen title={title} back={back}>
    <QueryState query={query} skeleton={<CardsSkeleton />}>
      {() => <CardsSkeleton />}
    </QueryState>
  </Screen>
);
