import { useWindowDimensions } from 'react-native';

const MAX_REGULAR_FONT_SCALE = 1.4;

/** Whether the system's text size is so large that labels no longer fit side by side. */
export function useIsLargeText() {
  return useWindowDimensions().fontScale > MAX_REGULAR_FONT_SCALE;
}
