import { ThemeProvider, useTheme } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { createCardTheme, radii, spacing } from '../../themes';

interface CardProps extends ViewProps {
  /** For a card of `ListRow`s, which bring their own padding. */
  isList?: boolean;
}

export function Card({ isList, style, ...viewProps }: CardProps): ReactElement {
  const theme = useTheme();
  const cardTheme = useMemo(() => createCardTheme(theme), [theme]);
  return (
    <ThemeProvider value={cardTheme}>
      <View
        style={[
          styles.card,
          isList ? styles.list : styles.padded,
          { backgroundColor: theme.colors.card },
          style,
        ]}
        {...viewProps}
      />
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.card, overflow: 'hidden' },
  list: { paddingVertical: spacing.xs },
  padded: { gap: spacing.md, padding: spacing.lg },
});
