import { View } from 'react-native';

import { cn } from '@/lib/ui/cn';

import { Pulse } from './pulse';

type SkeletonProps = { className?: string };

/** A pulsing block, sized by its classes. */
export function Skeleton({ className }: SkeletonProps) {
  return (
    <View
      aria-hidden
      className={cn('h-4 overflow-hidden rounded-lg', className)}
    >
      <Pulse />
    </View>
  );
}
