import { View } from 'react-native';
import { Bone, Skeleton } from './Skeleton';

export const ListSkeleton = ({ rows = 6 }) => (
  <Skeleton>
    {Array.from({ length: rows }, (_, row) => (
      <View key={row} className="flex-row items-center gap-3 p-gutter">
        <View className="flex-1 gap-2">
          <Bone className="h-4 w-3/5" />
          <Bone className="h-3 w-2/5" />
        </View>
        <Bone className="h-6 w-20" />
      </View>
    ))}
  </Skeleton>
);
