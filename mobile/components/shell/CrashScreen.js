import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';

/** Takes the place of a screen that threw. */
export const CrashScreen = ({ error, retry }) => (
  <View className="flex-1 bg-ground">
    <EmptyState
      icon="alert-circle-outline"
      title="Something went wrong"
      message={`What was saved is safe. ${error.message}`}
    >
      <Button label="Try again" icon="refresh" onPress={retry} />
    </EmptyState>
  </View>
);
