import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 380;

/** True on a narrow phone, and when large text leaves as little room. */
export function useIsCompactLayout(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / Math.max(1, fontScale) < MIN_REGULAR_WIDTH;
}
