import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { radii, spacing, useThemeColors } from '../../themes';
import { Icon, type IconComponent } from '../images/Icon';
import { Typography } from '../text/Typography';
import { Touchable } from './Touchable';

interface ActionTileProps {
  icon: IconComponent;
  label: string;
  onPress(): void;
}

/** One of several equal-width actions in an `ActionTileRow`. */
export function ActionTile({
  icon,
  label,
  onPress,
}: ActionTileProps): ReactElement {
  const colors = useThemeColors();
  const isLargeText = useIsLargeText();
  return (
    <Touchable
      onPress={() => onPress()}
      style={[
        styles.tile,
        isLargeText ? styles.wideTile : styles.narrowTile,
        { backgroundColor: colors.card },
      ]}
    >
      <Icon icon={icon} />
      <Typography
        variant="caption"
        align={isLargeText ? 'left' : 'center'}
        style={styles.label}
      >
        {label}
      </Typography>
    </Touchable>
  );
}

/** Lays tiles out side by side, or one below the other with large text. */
export function ActionTileRow({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <View style={isLargeText ? styles.column : styles.row}>{children}</View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  column: { gap: spacing.sm },
  tile: {
    alignItems: 'center',
    paddingVertical: spacing.md,
    borderRadius: radii.card,
  },
  narrowTile: { flex: 1, gap: spacing.xs, paddingHorizontal: spacing.xs },
  wideTile: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  label: { flexShrink: 1 },
});
