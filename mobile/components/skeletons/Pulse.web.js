import { View } from 'react-native';

export const Pulse = (props) => <View {...props} className="motion-safe:animate-pulse" />;
