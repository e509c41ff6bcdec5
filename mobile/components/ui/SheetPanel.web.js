// The libraries behind a sheet that can be pulled down are a quarter of the script that a volunteer waits for.
import { ScrollView, View } from 'react-native';

export const SheetPanel = ({ tall, gapAbove, children }) => (
  <View pointerEvents="box-none" className="absolute inset-0 justify-end" style={{ top: gapAbove }}>
    <View className={`shrink rounded-t-[20px] bg-surface pt-3 motion-safe:animate-rise ${tall ? 'flex-1' : ''}`}>
      {tall ? children : <ScrollView keyboardShouldPersistTaps="handled">{children}</ScrollView>}
    </View>
  </View>
);
