import { View } from 'react-native';

/** Reanimated would add its keyframes to the page's styles each time a screen loads. */
export function Pulse() {
  return <View className="flex-1 bg-border web:motion-safe:animate-pulse" />;
}
