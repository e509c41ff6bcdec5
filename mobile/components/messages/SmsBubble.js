import { Text, View } from 'react-native';

/** An SMS as it looks on the guest's phone. */
export const SmsBubble = ({ children }) => (
  <View className="mr-4 rounded-2xl rounded-bl-sm bg-neutral-soft px-3.5 py-2.5">
    <Text selectable className="text-[15px] leading-[21px] text-ink">
      {children}
    </Text>
  </View>
);
