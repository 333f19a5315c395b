import type { ReactElement } from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { sizes, spacing, useThemeColors } from '../../themes';
import { Badge } from '../feedback/Badge';
import { Typography } from '../text/Typography';
import { Touchable } from './Touchable';

interface TopTabsProps<Value extends string> {
  /** `count` is the number of items that wait in a tab. */
  tabs: readonly { value: Value; label: string; count?: number }[];
  selectedValue: Value;
  onSelect(value: Value): void;
}

/** Underlined tabs below a title bar; they scroll when their labels do not fit. */
export function TopTabs<Value extends string>({
  tabs,
  selectedValue,
  onSelect,
}: TopTabsProps<Value>): ReactElement {
  const colors = useThemeColors();
  // A longer label wraps, so that its count stays on screen.
  const maxWidth = useWindowDimensions().width * 0.56;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scroll}
      contentContainerStyle={styles.scrollContent}
    >
      <View role="tablist" style={[styles.row, { borderColor: colors.border }]}>
        {tabs.map(({ value, label, count }) => {
          const isSelected = value === selectedValue;
          return (
            <Touchable
              key={value}
              role="tab"
              aria-selected={isSelected}
              onPress={() => onSelect(value)}
              style={[styles.tab, { maxWidth }]}
            >
              <Typography
                variant="label"
                color={isSelected ? 'text' : 'textSecondary'}
                align="center"
                style={styles.label}
              >
                {label}
              </Typography>
              {count ? <Badge label={String(count)} tone="warning" /> : null}
              {isSelected && (
                <View
                  style={[
                    styles.underline,
                    { backgroundColor: colors.primary },
                  ]}
                />
              )}
            </Touchable>
          );
        })}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroll: { flexGrow: 0, flexShrink: 0, marginBottom: spacing.sm },
  scrollContent: { flexGrow: 1, paddingHorizontal: sizes.gutter },
  row: { flexGrow: 1, flexDirection: 'row', borderBottomWidth: 1 },
  tab: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    padding: spacing.sm,
  },
  label: { flexShrink: 1 },
  underline: { position: 'absolute', right: 0, bottom: 0, left: 0, height: 2 },
});
