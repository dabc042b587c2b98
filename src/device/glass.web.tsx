import { View } from 'react-native';

import type { GlassProps } from './glass';

export function Glass({ fill, style, ...props }: GlassProps) {
  return <View style={[{ backgroundColor: fill }, style]} {...props} />;
}
