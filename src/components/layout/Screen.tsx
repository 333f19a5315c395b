import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, spacing, useThemeColors } from '../../themes';

interface ScreenProps {
  children: ReactNode;
  /** Stays above the keyboard and the home indicator, e.g. the main button. */
  footer?: ReactNode;
  /** Lifts the tablet width limit. */
  isFullWidth?: boolean;
}

/** The root of every screen: background, safe areas and keyboard avoidance. */
export function Screen({
  children,
  footer,
  isFullWidth = false,
}: ScreenProps): ReactElement {
  const colors = useThemeColors();
  const insets = useSafeAreaInsets();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = hasTabBar ? 0 : insets.bottom;
  const safeArea = {
    paddingTop: insets.top,
    paddingRight: insets.right,
    paddingBottom: bottomInset,
    paddingLeft: insets.left,
  };
  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the bottom inset.
      keyboardVerticalOffset={-bottomInset}
      style={[styles.root, { backgroundColor: colors.background }]}
    >
      <View style={[styles.content, safeArea, !isFullWidth && styles.column]}>
        <View style={styles.content}>{children}</View>
        {footer && <View style={styles.footer}>{footer}</View>}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, overflow: 'hidden' },
  content: { flex: 1 },
  column: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.maxContentWidth,
  },
  footer: {
    gap: spacing.md,
    paddingHorizontal: sizes.gutter,
    paddingVertical: spacing.md,
  },
});
