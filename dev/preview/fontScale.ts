import { Dimensions } from 'react-native';

let reportedFontScale = 1;

// react-native-web always reports 1. This listener runs before those of the app's components.
Dimensions.addEventListener('change', ({ window }) => {
  window.fontScale = reportedFontScale;
});

/** Changes the `fontScale` that `useWindowDimensions` returns; it resizes no text. */
export function reportFontScale(fontScale: number): void {
  reportedFontScale = fontScale;
  window.visualViewport?.dispatchEvent(new Event('resize'));
}
