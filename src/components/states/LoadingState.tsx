import { type ReactNode, useEffect, useState } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Skeleton } from '@/components/ui/skeleton';
import { Spinner } from '@/components/ui/spinner';

const SLOW_AFTER_MS = 1500;

function CardSkeletons() {
  return [0, 1, 2].map(index => (
    <Card key={index} className="gap-3">
      <Skeleton className="w-1/4" />
      <Skeleton className="h-5 w-11/12" />
      <Skeleton className="w-3/5" />
    </Card>
  ));
}

type LoadingStateProps = { skeleton?: ReactNode };

/** A skeleton at once, and a spinner over it when the read is slow. */
export function LoadingState({ skeleton }: LoadingStateProps) {
  const [isSlow, setIsSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsSlow(true), SLOW_AFTER_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <View aria-busy>
      <View className="gap-3">{skeleton ?? <CardSkeletons />}</View>
      {isSlow && (
        <View className="absolute inset-0 items-center justify-center">
          <Spinner className="size-11 rounded-full border border-border bg-card" />
        </View>
      )}
    </View>
  );
}
