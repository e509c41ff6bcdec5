import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Bone, Skeleton } from './Skeleton';

export const CardsSkeleton = ({ cards = 3 }) => (
  <Skeleton className="gap-gutter">
    {Array.from({ length: cards }, (_, card) => (
      <Card key={card}>
        <View className="flex-row items-center gap-2.5">
          <Bone className="h-8 w-8" />
          <Bone className="h-4 w-1/2" />
        </View>
        <Bone className="h-3 w-4/5" />
        <Bone className="h-3 w-3/5" />
      </Card>
    ))}
  </Skeleton>
);
