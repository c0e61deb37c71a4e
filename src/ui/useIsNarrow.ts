import { useWindowDimensions } from 'react-native';

/** In points at font scale 1. */
const MIN_REGULAR_WIDTH = 350;

/** Whether a small screen or large text calls for a compact layout. */
export function useIsNarrow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
