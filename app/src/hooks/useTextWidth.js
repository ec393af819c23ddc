import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 360;

/** Returns the window's width relative to the system text size. */
export function useTextWidth() {
  const { width, fontScale } = useWindowDimensions();
  return width / Math.max(1, fontScale);
}

/** True on a small device, and on a larger one with large text. */
export function useIsNarrowScreen() {
  return useTextWidth() < MIN_REGULAR_WIDTH;
}
