import { View } from 'react-native';

import { Card } from './Card';
import { Skeleton, SkeletonBlock } from './Skeleton';

const ROW_COUNT = 5;

export function ListItemSkeleton() {
  return (
    <Skeleton>
      {Array.from({ length: ROW_COUNT }, (_, index) => (
        <Card key={index} className="flex-row items-center gap-3 p-3">
          <SkeletonBlock className="size-[72px]" />
          <View className="flex-1 gap-2.5">
            <SkeletonBlock className="h-3.5 w-3/4" />
            <SkeletonBlock className="h-3 w-2/5" />
            <SkeletonBlock className="h-3 w-11/12" />
          </View>
        </Card>
      ))}
    </Skeleton>
  );
}
