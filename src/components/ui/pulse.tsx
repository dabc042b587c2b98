import Animated, {
  css,
  useReducedMotion,
  type CSSAnimationProperties,
} from 'react-native-reanimated';

import { useColors } from '@/lib/theme/theme';

// A CSS animation, which needs no script for each frame.
const PULSE: CSSAnimationProperties = {
  animationName: css.keyframes({ from: { opacity: 1 }, to: { opacity: 0.5 } }),
  animationDuration: 1000,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
};

/** A fill that fades in and out. It holds still under reduced motion. */
export function Pulse() {
  const colors = useColors();
  const isStill = useReducedMotion();
  return (
    <Animated.View
      style={[{ flex: 1, backgroundColor: colors.border }, !isStill && PULSE]}
    />
  );
}
