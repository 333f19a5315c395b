import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  fonts,
  radii,
  spacing,
  useThemeColors,
  type ColorName,
} from '../../themes';
import { Typography } from './Typography';

interface DigitTilesProps {
  digits: string;
  /** Names the digits for a screen reader, which then reads them one by one. */
  label: string;
  color?: ColorName;
}

/** A code or a PIN to read out, one tile for each digit. */
export function DigitTiles({
  digits,
  label,
  color,
}: DigitTilesProps): ReactElement {
  const backgroundColor = useThemeColors().input;
  return (
    <View
      accessible
      role="img"
      aria-label={`${label} ${[...digits].join(' ')}`}
      style={styles.row}
    >
      {[...digits].map((digit, index) => (
        <View key={index} style={[styles.tile, { backgroundColor }]}>
          <Typography
            variant="display"
            color={color}
            maxFontSizeMultiplier={1.3}
            style={styles.digit}
          >
            {digit}
          </Typography>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: spacing.sm,
    marginVertical: spacing.sm,
  },
  tile: {
    flex: 1,
    alignItems: 'center',
    maxWidth: 56,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
  },
  digit: { fontFamily: fonts.medium },
});
