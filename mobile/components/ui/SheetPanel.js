import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { View } from 'react-native';

const TALL = ['100%'];

const Surface = ({ style }) => (
  <View style={style}>
    <View className="flex-1 rounded-t-[20px] bg-surface" />
  </View>
);

const Grip = () => <View className="mt-2 h-1 w-10 self-center rounded-full bg-line" />;

/** The part of a `Sheet` that rises, and can be pulled down. */
export const SheetPanel = ({ tall, gapAbove, onClose, children }) => (
  <BottomSheet
    accessible={false}
    accessibilityRole="none"
    accessibilityLabel={null}
    topInset={gapAbove}
    snapPoints={tall ? TALL : undefined}
    enableDynamicSizing={!tall}
    enableContentPanningGesture={false}
    enablePanDownToClose
    backgroundComponent={Surface}
    handleComponent={Grip}
    onClose={onClose}
  >
    {tall ? children : <BottomSheetScrollView keyboardShouldPersistTaps="handled">{children}</BottomSheetScrollView>}
  </BottomSheet>
);
