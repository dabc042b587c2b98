import {
  isLiquidGlassSupported,
  LiquidGlassView,
} from '@callstack/liquid-glass';
import { View, type ViewProps } from 'react-native';

export type GlassProps = Omit<ViewProps, 'className'> & {
  /** Painted where there is no glass, as is a `backgroundColor` in `style`. */
  fill?: string;
};

/** Liquid glass on iOS 26. Fading an ancestor's opacity breaks the effect. */
export function Glass({ fill, style, ...props }: GlassProps) {
  return isLiquidGlassSupported ? (
    <LiquidGlassView
      effect="regular"
      style={[style, { backgroundColor: undefined }]}
      {...props}
    />
  ) : (
    <View style={[{ backgroundColor: fill }, style]} {...props} />
  );
}
