import { useWindowDimensions } from 'react-native';

const maxRegularFontScale = 1.3;

/** True when the system's text size leaves no room for texts side by side. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale > maxRegularFontScale;
}
