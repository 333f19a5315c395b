import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { radii, spacing, useThemeColors } from '../../themes';
import { Icon, type IconComponent } from '../images/Icon';
import { Typography } from '../text/Typography';
import { Touchable } from './Touchable';

interface ActionTileProps {
  icon: IconComponent;
  label: string;
  onPress(): void;
}

/** One of several equal-width actions in a row. */
export function ActionTile({
  icon,
  label,
  onPress,
}: ActionTileProps): ReactElement {
  const colors = useThemeColors();
  return (
    <Touchable
      onPress={() => onPress()}
      style={[styles.tile, { backgroundColor: colors.card }]}
    >
      <Icon icon={icon} />
      <Typography variant="caption" align="center" maxFontSizeMultiplier={1.5}>
        {label}
      </Typography>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
  },
});
