import { View } from 'react-native';

import { Skeleton } from '@/components/ui/skeleton';

/** The outline of `WriterHero`, so that little moves when the profile arrives. */
export function WriterSkeleton() {
  return (
    <>
      <View className="flex-row items-center gap-4">
        <Skeleton className="h-[72px] w-[72px] rounded-full" />
        <View className="flex-1 gap-3">
          <Skeleton className="h-6 w-1/2" />
          <Skeleton className="w-3/4" />
        </View>
      </View>
      <Skeleton className="my-1 w-3/5" />
      <View className="flex-row gap-3">
        <Skeleton className="h-20 flex-1 rounded-tile" />
        <Skeleton className="h-20 flex-1 rounded-tile" />
      </View>
      <Skeleton className="h-12" />
    </>
  );
}
