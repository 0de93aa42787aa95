import { useWindowDimensions } from 'react-native';

// All limits are in points at font scale 1.
const MIN_REGULAR_WIDTH = 280;
const MIN_REGULAR_HEIGHT = 520;

/** True at large font scales. A row then omits its decoration and stacks its columns. */
export function useIsCompactWidth(minRegularWidth = MIN_REGULAR_WIDTH): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < minRegularWidth;
}

/** True in landscape and at large font scales, where a fixed footer would displace the content. */
export function useIsCompactHeight(minRegularHeight = MIN_REGULAR_HEIGHT): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < minRegularHeight;
}
