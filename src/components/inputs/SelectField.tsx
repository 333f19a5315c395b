import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { spacing, useThemeColors } from '../../themes';
import { Touchable } from '../buttons/Touchable';
import { Icon, type IconComponent } from '../images/Icon';
import { Typography } from '../text/Typography';
import { FieldFrame, fieldStyles, type FieldFrameProps } from './FieldFrame';

interface SelectFieldProps extends FieldFrameProps {
  label: string;
  value: string | undefined;
  placeholder?: string;
  icon?: IconComponent;
  onPress(): void;
}

/** Shows a chosen value; `onPress` opens the sheet that changes it. */
export function SelectField({
  value,
  placeholder = '',
  icon,
  onPress,
  ...frameProps
}: SelectFieldProps): ReactElement {
  const colors = useThemeColors();
  const borderColor = frameProps.error ? colors.danger : colors.input;
  return (
    <FieldFrame {...frameProps}>
      <Touchable
        aria-label={`${frameProps.label}: ${value ?? placeholder}`}
        onPress={() => {
          Keyboard.dismiss();
          onPress();
        }}
        style={[
          fieldStyles.box,
          { backgroundColor: colors.input, borderColor },
        ]}
      >
        {icon && <Icon icon={icon} color="textSecondary" />}
        <Typography
          color={value === undefined ? 'textSecondary' : 'text'}
          style={styles.value}
        >
          {value ?? placeholder}
        </Typography>
        <Icon icon={ChevronDown} color="textSecondary" />
      </Touchable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  value: { flex: 1, paddingVertical: spacing.md },
});
