import { useWindowDimensions } from 'react-native';

/** In points at a font scale of 1. A 390-point window falls below it from a scale of 1.5. */
const MIN_REGULAR_LAYOUT_WIDTH = 270;

/** True when the system font scale leaves no room for art or a second column beside text. */
export function useIsTextLarge(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_LAYOUT_WIDTH;
}
