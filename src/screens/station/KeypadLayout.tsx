import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { spacing } from '../../themes';
import { useKeypadMetrics } from './useKeypadMetrics';

interface KeypadLayoutProps {
  display: ReactNode;
  /** Stays next to the keypad. */
  controls: ReactNode;
  keypad: ReactNode;
}

/** One column in portrait. In landscape the keypad has a column of its own. */
export function KeypadLayout({
  display,
  controls,
  keypad,
}: KeypadLayoutProps): ReactElement {
  const { isLandscape, isShort, columnWidth } = useKeypadMetrics();
  const column = [styles.column, { maxWidth: columnWidth }];
  return (
    <ScrollContent
      alwaysBounceVertical={false}
      contentContainerStyle={[
        styles.content,
        isShort && styles.short,
        isLandscape && styles.row,
      ]}
    >
      <View style={[column, isLandscape ? styles.half : styles.grow]}>
        <View
          style={[
            styles.display,
            !isLandscape && styles.grow,
            isLandscape && !isShort && styles.spaced,
          ]}
        >
          {display}
        </View>
        {controls}
      </View>
      <View style={[column, isLandscape && styles.half]}>{keypad}</View>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', paddingTop: 0, paddingHorizontal: 20 },
  short: { gap: spacing.sm, paddingBottom: spacing.xs },
  row: {
    flexDirection: 'row',
    justifyContent: 'space-evenly',
    gap: spacing.xl,
  },
  column: { width: '100%', gap: spacing.sm },
  half: { flex: 1 },
  grow: { flexGrow: 1 },
  spaced: { marginBottom: spacing.xl },
  display: { alignItems: 'center', justifyContent: 'center' },
});
