import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps, type TextStyle } from 'react-native';
import {
  textVariants,
  useThemeColors,
  type ColorName,
  type TextVariant,
} from '../../themes';

/** Text that is already large grows less, as the system's own titles do. */
const maxFontScales: Partial<Record<TextVariant, number>> = {
  display: 1.3,
  title: 1.4,
  heading: 1.7,
};

interface TypographyProps extends TextProps {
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
      maxFontSizeMultiplier={maxFontScales[variant] ?? 2}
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
