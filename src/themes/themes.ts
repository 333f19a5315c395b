import { useTheme, type Theme } from '@react-navigation/native';
import { darkColors, lightColors, type ThemeColors } from './colors';
import { fonts } from './typography';

export type AppTheme = Theme & { colors: ThemeColors };

function createTheme(dark: boolean, colors: ThemeColors): AppTheme {
  // Each weight is its own font file, so `fontWeight` stays normal.
  return {
    dark,
    colors: { ...colors, notification: colors.danger },
    fonts: {
      regular: { fontFamily: fonts.regular, fontWeight: 'normal' },
      medium: { fontFamily: fonts.medium, fontWeight: 'normal' },
      bold: { fontFamily: fonts.bold, fontWeight: 'normal' },
      heavy: { fontFamily: fonts.bold, fontWeight: 'normal' },
    },
  };
}

function createSheetTheme({ dark, colors }: AppTheme): AppTheme {
  return createTheme(dark, {
    ...colors,
    background: colors.sheet,
    card: colors.sheetControl,
    input: colors.sheetControl,
  });
}

/** The fill of inputs, secondary buttons and neutral badges is too close to a card's. */
export function createCardTheme(theme: Theme): AppTheme {
  const { dark, colors } = theme as AppTheme;
  return createTheme(dark, { ...colors, input: colors.avatar });
}

export const darkTheme = createTheme(true, darkColors);
export const lightTheme = createTheme(false, lightColors);

/** A sheet has the colour of a card, so its cards and inputs differ from it. */
export const darkSheetTheme = createSheetTheme(darkTheme);
export const lightSheetTheme = createSheetTheme(lightTheme);

export function useThemeColors(): ThemeColors {
  return (useTheme() as AppTheme).colors;
}
