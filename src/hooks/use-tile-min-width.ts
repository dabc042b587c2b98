import { useWindowDimensions } from 'react-native';

const TILE_MIN_WIDTH_PT = 132;

/** Grows with the phone's text size, so that two columns become one before a word would break. */
export function useTileMinWidth(): number {
  const { fontScale } = useWindowDimensions();
  return TILE_MIN_WIDTH_PT * Math.min(fontScale, 2);
}
