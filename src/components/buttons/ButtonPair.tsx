import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { spacing } from '../../themes';

/** Two buttons of equal width, side by side, or one below the other with large text. */
export function ButtonPair({
  children: [firstButton, secondButton],
}: {
  children: [ReactElement, ReactElement];
}): ReactElement {
  const buttonStyle = useIsLargeText() ? styles.fullWidth : styles.halfWidth;
  return (
    <View style={styles.pair}>
      <View style={buttonStyle}>{firstButton}</View>
      <View style={buttonStyle}>{secondButton}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  halfWidth: { flex: 1 },
  fullWidth: { width: '100%' },
});
