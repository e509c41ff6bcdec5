import { FlashList } from '@shopify/flash-list';
import { useLayoutEffect, useRef } from 'react';
import { Text, View } from 'react-native';
import { Divider } from './ListRow';
import { PullToRefresh } from './PullToRefresh';

// The list would otherwise follow its first visible row to wherever a search or a new row puts it.
const NO_ANCHOR = { disabled: true };

const idOf = ({ id }) => String(id);

// A row's size can be reported after the list has become shorter, and FlashList throws for a row that it no longer has.
const Cell = ({ onLayout, index, ...props }) => {
  const report = useRef(null);
  useLayoutEffect(() => {
    report.current = onLayout;
    return () => void (report.current = null);
  }, [onLayout]);
  return <View {...props} onLayout={(event) => report.current?.(event)} />;
};

/** A long list of rows with an `id`, and lines between them. It says `empty` when it has none. Other props are `FlashList`'s. */
export const List = ({ empty, ...props }) => (
  <FlashList
    keyExtractor={idOf}
    CellRendererComponent={Cell}
    keyboardShouldPersistTaps="handled"
    maintainVisibleContentPosition={NO_ANCHOR}
    ItemSeparatorComponent={Divider}
    ListEmptyComponent={empty && <Text className="p-6 text-center text-base text-label">{empty}</Text>}
    refreshControl={<PullToRefresh />}
    {...props}
  />
);
