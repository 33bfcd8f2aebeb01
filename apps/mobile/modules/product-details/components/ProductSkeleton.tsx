import { View } from 'react-native';

import { Skeleton, SkeletonBlock } from '@/shared/components/Skeleton';

export function ProductSkeleton() {
  return (
    <Skeleton>
      <View className="flex-row items-center gap-3.5">
        <SkeletonBlock className="size-24" />
        <View className="flex-1 gap-2.5">
          <SkeletonBlock className="h-5 w-11/12" />
          <SkeletonBlock className="h-3.5 w-2/3" />
          <SkeletonBlock className="h-3.5 w-1/2" />
        </View>
      </View>
      <SkeletonBlock className="h-52 rounded-card" />
      <SkeletonBlock className="h-16 rounded-card" />
      <SkeletonBlock className="h-24 rounded-card" />
    </Skeleton>
  );
}
