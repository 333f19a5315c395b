import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps, type TextStyle } from 'react-native';
import {
  textVariants,
  useThemeColors,
  type ColorName,
  type TextVariant,
} from '../../themes';

const maxFontScale = 2;
/** A figure cannot wrap, and the system's own largest text style grows as little. */
const maxDisplayFontScale = 1.5;

export interface TypographyProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: TextStyle['textAlign'];
}

export function Typography({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...textProps
}: TypographyProps): ReactElement {
  const colors = useThemeColors();
  return (
    <Text
      maxFontSizeMultiplier={
        variant === 'display' ? maxDisplayFontScale : maxFontScale
      }
      // Both keep a single word from standing alone on the last line.
      lineBreakStrategyIOS="push-out"
      textBreakStrategy={align === 'center' ? 'balanced' : 'highQuality'}
      style={[
        styles.text,
        textVariants[variant],
        { color: colors[color], textAlign: align },
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  text: { fontVariant: ['tabular-nums'] },
});
