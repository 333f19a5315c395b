import type { ReactElement } from 'react';
import {
  ActivityIndicator,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { radii, sizes, spacing, useThemeColors } from '../../themes';
import { Icon, type IconComponent } from '../images/Icon';
import { Typography } from '../text/Typography';
import { Touchable } from './Touchable';

const variants = {
  primary: { fill: 'primary', text: 'onPrimary' },
  secondary: { fill: 'input', text: 'text' },
  danger: { fill: 'dangerSurface', text: 'danger' },
  link: { fill: undefined, text: 'success' },
} as const;

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof variants;
  icon?: IconComponent;
  /** For actions inside a row or a card. */
  isCompact?: boolean;
  isBusy?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact = variant === 'link',
  isBusy = false,
  isDisabled = false,
  style,
}: ButtonProps): ReactElement {
  const colors = useThemeColors();
  // A large label needs the room of the icon and of some padding.
  const isLargeText = useIsLargeText();
  const { fill, text } = variants[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[
        styles.button,
        isCompact && styles.compact,
        (isCompact || isLargeText) && styles.narrowPadding,
        fill && { backgroundColor: colors[fill] },
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[text]} />}
      {icon && !isBusy && !isLargeText && <Icon icon={icon} color={text} />}
      <Typography
        variant={isCompact ? 'label' : 'button'}
        color={text}
        align="center"
        style={styles.label}
      >
        {label}
      </Typography>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.button,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
  },
  compact: { minHeight: sizes.touchTarget },
  narrowPadding: { paddingHorizontal: spacing.lg },
  label: { flexShrink: 1 },
});
