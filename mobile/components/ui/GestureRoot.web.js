import { View } from 'react-native';

export const GestureRoot = ({ children }) => <View className="flex-1">{children}</View>;
