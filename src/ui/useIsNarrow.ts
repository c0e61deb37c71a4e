import { useWindowDimensions } from 'react-native';

// In points at font scale 1.
const MIN_REGULAR_WIDTH = 350;
const MIN_TWO_COLUMN_WIDTH = 290;

/** Whether a small screen or large text calls for a compact layout. */
export function useIsNarrow(): boolean {
  return useScaledWidth() < MIN_REGULAR_WIDTH;
}

/** Whether large text on a small screen leaves no room for two columns of text. */
export function useIsSingleColumn(): boolean {
  return useScaledWidth() < MIN_TWO_COLUMN_WIDTH;
}

function useScaledWidth(): number {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale;
}
