import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement, ReactNode } from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import {
  radii,
  sizes,
  spacing,
  useThemeColors,
  type ColorName,
} from '../../themes';
import { Icon, type IconComponent } from '../images/Icon';
import { Typography } from '../text/Typography';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress(): void;
  isSelected?: boolean;
  /** Marks a chip that opens a sheet instead of toggling. */
  hasMenu?: boolean;
  /** For a row of short labels that has to fit on one line. */
  isCompact?: boolean;
  icon?: IconComponent;
  color?: ColorName;
}

export function Chip({
  label,
  onPress,
  isSelected = false,
  hasMenu = false,
  isCompact = false,
  icon,
  color = 'text',
}: ChipProps): ReactElement {
  const colors = useThemeColors();
  const isLargeText = useIsLargeText();
  const maxWidth = useWindowDimensions().width - 2 * sizes.gutter;
  const contentColor = isSelected ? 'background' : color;
  const backgroundColor = isSelected ? colors.text : colors.input;
  return (
    <Touchable
      role={hasMenu ? 'button' : 'checkbox'}
      aria-checked={hasMenu ? undefined : isSelected}
      android_ripple={null}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View
        style={[
          styles.chip,
          isCompact && styles.compact,
          { maxWidth, backgroundColor },
        ]}
      >
        {icon && <Icon icon={icon} size={16} color={contentColor} />}
        <Typography
          variant="label"
          color={contentColor}
          numberOfLines={isLargeText ? 2 : 1}
          style={styles.label}
        >
          {label}
        </Typography>
        {hasMenu && !icon && (
          <Icon icon={ChevronDown} size={16} color={contentColor} />
        )}
      </View>
    </Touchable>
  );
}

/** Scrolls from edge to edge, so it belongs outside the screen's gutters. */
export function ChipRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  target: {
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.xs,
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minWidth: sizes.touchTarget,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderRadius: radii.sheet,
  },
  compact: { paddingHorizontal: 9, paddingVertical: 6 },
  label: { flexShrink: 1 },
  row: { flexGrow: 0, flexShrink: 0 },
  rowContent: { gap: spacing.sm, paddingHorizontal: sizes.gutter },
});
