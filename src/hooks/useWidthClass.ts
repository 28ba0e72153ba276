import { useWindowDimensions } from 'react-native';

const MIN_COMPACT_WIDTH = 350;
const MIN_REGULAR_WIDTH = 380;

/** Classifies the room for text: the window width, divided by the scale of enlarged text. */
export function useWidthClass(): 'narrow' | 'compact' | 'regular' {
  const { width, fontScale } = useWindowDimensions();
  const effectiveWidth = width / Math.max(1, fontScale);
  if (effectiveWidth >= MIN_REGULAR_WIDTH) return 'regular';
  return effectiveWidth >= MIN_COMPACT_WIDTH ? 'compact' : 'narrow';
}
