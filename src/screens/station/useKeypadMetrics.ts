import { useWindowDimensions } from 'react-native';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { sizes } from '../../themes';

/** The extra height that the texts above the keypad take with large text. */
const largeTextHeight = 180;

interface KeypadMetrics {
  isLandscape: boolean;
  /** There is no room for decoration. */
  isShort: boolean;
  keyHeight: number;
  columnWidth: number;
  clockFontSize: number;
}

function clampValue(value: number, min: number, max: number): number {
  return Math.round(Math.min(Math.max(value, min), max));
}

/** The sizes of the keypad screens, from a small phone to a tablet. */
export function useKeypadMetrics(): KeypadMetrics {
  const { width, height: windowHeight } = useWindowDimensions();
  const isLargeText = useIsLargeText();
  const isLandscape = width > windowHeight;
  const isTablet = Math.min(width, windowHeight) >= 600;
  const height = windowHeight - (isLargeText ? largeTextHeight : 0);
  const keyHeight = isLandscape ? height / 6.5 : (height - 300) / 7;
  const clockFontSize = Math.min(
    width / (isLandscape ? 9 : 4.3),
    isLandscape ? height / 5 : (height - 400) / 4,
  );
  return {
    isLandscape,
    isShort: height < 700,
    keyHeight: clampValue(keyHeight, sizes.touchTarget, isTablet ? 92 : 68),
    columnWidth: isTablet ? 440 : 400,
    clockFontSize: clampValue(clockFontSize, 56, 140),
  };
}
