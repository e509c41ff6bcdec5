import { ListSkeleton } from '@/components/skeletons/ListSkeleton';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

/**
 * Draws `children(data)` once `query` has data, however old, and `empty` for an empty list.
 * Until then it draws the `skeleton`, or says why there is nothing.
 */
export const QueryState = ({ query, skeleton = <ListSkeleton />, empty, children }) => {
  const { data, error, isPaused, isFetching, refetch } = query;
  if (data !== undefined) return empty && data?.length === 0 ? empty : children(data);
  if (isPaused) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title="You are offline"
        message="This is not saved on this device yet. It will load when the connection is back."
      />
    );
  }
  if (!error) return skeleton;
  return (
    <EmptyState icon="alert-circle-outline" title="This did not load" message={error.message}>
      <Button label="Try again" icon="refresh" busy={isFetching} onPress={refetch} />
    </EmptyState>
  );
};
