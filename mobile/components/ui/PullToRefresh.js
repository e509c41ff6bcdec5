import { RefreshControl } from 'react-native';
import { COLORS } from '@/constants/colors';
import { useRefresh } from '@/hooks/remote/useRefresh';

/** A scroll view's `refreshControl`. On Android, that view hands it its own style and contents. */
export const PullToRefresh = (props) => (
  <RefreshControl colors={[COLORS.brand]} tintColor={COLORS.brand} {...useRefresh()} {...props} />
);
