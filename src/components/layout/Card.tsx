import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { radii, spacing, useThemeColors } from '../../themes';

interface CardProps extends ViewProps {
  /** For a card of `ListRow`s, which bring their own padding. */
  isList?: boolean;
}

export function Card({ isList, style, ...viewProps }: CardProps): ReactElement {
  const colors = useThemeColors();
  return (
    <View
      style={[
        styles.card,
        isList ? styles.list : styles.padded,
        { backgroundColor: colors.card },
        style,
      ]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.card, overflow: 'hidden' },
  list: { paddingVertical: spacing.xs },
  padded: { gap: spacing.md, padding: spacing.lg },
});
