import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

export const CLOSE_UP_ZOOM = 2.5;
const MAX_ZOOM = 5;
const SWIPE_PT = 60;

export type ZoomableProps = {
  zoom: number;
  onZoom: (zoom: number) => void;
  /** A sideways swipe while the whole image shows: 1 is onward. */
  onSwipe: (step: number) => void;
  children: ReactNode;
};

/** Pinch or double-tap to zoom, and drag to look around. */
export function Zoomable({ zoom, onZoom, onSwipe, children }: ZoomableProps) {
  const scale = useSharedValue(1);
  const offset = useSharedValue({ x: 0, y: 0 });
  const frame = useSharedValue({ width: 0, height: 0 });

  useEffect(() => {
    scale.set(withTiming(zoom));
  }, [scale, zoom]);

  function withinFrame(x: number, y: number): { x: number; y: number } {
    'worklet';
    const spare = (scale.get() - 1) / 2;
    const { width, height } = frame.get();
    return {
      x: clamp(x, -width * spare, width * spare),
      y: clamp(y, -height * spare, height * spare),
    };
  }

  const gestures = Gesture.Simultaneous(
    Gesture.Pinch()
      .onChange(({ scaleChange }) =>
        scale.set(clamp(scale.get() * scaleChange, 1, MAX_ZOOM)),
      )
      .onEnd(() => scheduleOnRN(onZoom, scale.get())),
    Gesture.Pan()
      .maxPointers(1)
      .onChange(({ changeX, changeY }) => {
        const { x, y } = offset.get();
        offset.set(withinFrame(x + changeX, y + changeY));
      })
      .onEnd(({ translationX }, completed) => {
        if (completed && zoom === 1 && Math.abs(translationX) > SWIPE_PT) {
          scheduleOnRN(onSwipe, -Math.sign(translationX));
        }
      }),
    Gesture.Tap()
      .numberOfTaps(2)
      .maxDistance(SWIPE_PT / 2)
      .onEnd(() => scheduleOnRN(onZoom, zoom > 1 ? 1 : CLOSE_UP_ZOOM)),
  );

  const placement = useAnimatedStyle(() => {
    const { x, y } = withinFrame(offset.get().x, offset.get().y);
    return {
      transform: [{ translateX: x }, { translateY: y }, { scale: scale.get() }],
    };
  }, [offset, scale, frame]);

  return (
    <GestureDetector gesture={gestures}>
      <View
        collapsable={false}
        className="flex-1 overflow-hidden"
        onLayout={({ nativeEvent: { layout } }) =>
          frame.set({ width: layout.width, height: layout.height })
        }
      >
        <Animated.View style={[{ flex: 1 }, placement]}>
          {children}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
