import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { cn } from '@/lib/ui/cn';

const PULSE_MS = 800;

type SkeletonProps = { className?: string };

/** A pulsing block, sized by its classes. It holds still under reduced motion. */
export function Skeleton({ className }: SkeletonProps) {
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_MS }), -1, true));
  }, [opacity]);
  const pulse = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <View
      aria-hidden
      className={cn('h-4 overflow-hidden rounded-lg', className)}
    >
      <Animated.View style={[{ flex: 1 }, pulse]}>
        <View className="flex-1 bg-border" />
      </Animated.View>
    </View>
  );
}
