import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';
import { sizes, spacing } from '../../themes';

/** A screen's scrolling body, with gutters and a gap between its children. */
export function ScrollContent({
  contentContainerStyle,
  ...scrollViewProps
}: ScrollViewProps): ReactElement {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, contentContainerStyle]}
      {...scrollViewProps}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.lg,
    paddingHorizontal: sizes.gutter,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xl,
  },
});
