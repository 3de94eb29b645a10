import { useWindowDimensions } from 'react-native';

// In points at font scale 1.
const NARROW_WIDTH = 340;

/** Whether the screen is too narrow, for its text size, to put a control beside a line of text. */
export function useIsNarrow() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < NARROW_WIDTH;
}
