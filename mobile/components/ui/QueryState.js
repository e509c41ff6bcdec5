import { useTranslation } from 'react-i18next';
import { ListSkeleton } from '@/components/skeletons/ListSkeleton';
import { explain } from '@/lib/language/explain';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

/**
 * Draws `children(data)` once `query` has data, however old, and `empty` for an empty list.
 * Until then it draws the `skeleton`, or says why there is nothing.
 */
export const QueryState = ({ query, skeleton = <ListSkeleton />, empty, children }) => {
  const { t } = useTranslation();
  const { data, error, isPaused, isFetching, refetch } = query;
  if (data !== undefined) return empty && data?.length === 0 ? empty : children(data);
  if (isPaused) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title={t('common.offline.title')}
        message={t('common.offline.message')}
      />
    );
  }
  if (!error) return skeleton;
  return (
    <EmptyState icon="alert-circle-outline" title={t('common.notLoaded')} message={explain(error, t)}>
      <Button label={t('common.tryAgain')} icon="refresh" busy={isFetching} onPress={refetch} />
    </EmptyState>
  );
};
