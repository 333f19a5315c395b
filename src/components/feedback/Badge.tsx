import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  radii,
  spacing,
  toneColors,
  useThemeColors,
  type Tone,
} from '../../themes';
import { Icon, type IconComponent } from '../images/Icon';
import { Typography } from '../text/Typography';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconComponent;
}

export function Badge({
  label,
  tone = 'neutral',
  icon,
}: BadgeProps): ReactElement {
  const colors = useThemeColors();
  const { text, surface } = toneColors[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[surface] }]}>
      {icon && <Icon icon={icon} size={14} color={text} />}
      <Typography variant="small" color={text} style={styles.label}>
        {label}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.card,
  },
  label: { flexShrink: 1 },
});
