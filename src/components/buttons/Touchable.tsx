import type { ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useThemeColors } from '../../themes';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a role, a pressed state and Android's ripple. */
export function Touchable({
  style,
  ...pressableProps
}: TouchableProps): ReactElement {
  const colors = useThemeColors();
  return (
    <Pressable
      role="button"
      android_ripple={{ color: colors.ripple, foreground: true }}
      style={({ pressed }) => [
        styles.base,
        style,
        pressed && styles.pressed,
        // A busy control ignores presses, but its label has to stay readable.
        pressableProps.disabled &&
          !pressableProps['aria-busy'] &&
          styles.disabled,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  base: { overflow: 'hidden' },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.5 },
});
