import { View } from 'react-native';
import Animated, {
  css,
  useReducedMotion,
  type CSSAnimationProperties,
} from 'react-native-reanimated';

import { useColors } from '@/lib/theme/theme';
import { cn } from '@/lib/ui/cn';

// A CSS animation, which needs no script for each frame.
const PULSE: CSSAnimationProperties = {
  animationName: css.keyframes({ from: { opacity: 1 }, to: { opacity: 0.5 } }),
  animationDuration: 800,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
};

type SkeletonProps = { className?: string };

/** A pulsing block, sized by its classes. It holds still under reduced motion. */
export function Skeleton({ className }: SkeletonProps) {
  const colors = useColors();
  const isStill = useReducedMotion();
  return (
    <View
      aria-hidden
      className={cn('h-4 overflow-hidden rounded-lg', className)}
    >
      <Animated.View
        style={[{ flex: 1, backgroundColor: colors.border }, !isStill && PULSE]}
      />
    </View>
  );
}
