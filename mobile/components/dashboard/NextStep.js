import { router } from 'expo-router';
import { Text, View } from 'react-native';
import { Bone, Skeleton } from '@/components/skeletons/Skeleton';
import { Button } from '@/components/ui/Button';

export const NextStep = ({ message, label, icon, href, isDone }) => (
  <View className="gap-2.5">
    {message && <Text className="border-t border-hairline pt-3 text-sm text-label">{message}</Text>}
    <Button label={label} icon={icon} variant={isDone ? 'secondary' : 'primary'} onPress={() => router.push(href)} />
  </View>
);

export const NextStepSkeleton = () => (
  <Skeleton className="gap-2.5 border-t border-hairline pt-3">
    <Bone className="my-1 h-3 w-3/4" />
    <Bone className="h-12 rounded-xl" />
  </Skeleton>
);
