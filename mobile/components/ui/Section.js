import { Text, View } from 'react-native';

/** A heading over a group of rows, with an optional `note` beneath. */
export const Section = ({ title, note, children }) => (
  <View className="gap-2">
    <Text role="heading" aria-level={2} className="text-base font-semibold text-heading">
      {title}
    </Text>
    {children}
    {Boolean(note) && <Text className="text-xs text-label">{note}</Text>}
  </View>
);
