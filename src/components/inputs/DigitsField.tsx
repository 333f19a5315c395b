import type { ReactElement, Ref } from 'react';
import { StyleSheet } from 'react-native';
import { OtpInput, type OtpInputRef } from 'react-native-otp-entry';
import { fonts, radii, spacing, useThemeColors } from '../../themes';
import { FieldFrame, type FieldFrameProps } from './FieldFrame';

interface DigitsFieldProps extends FieldFrameProps {
  ref?: Ref<OtpInputRef>;
  label: string;
  isSecret?: boolean;
  isDisabled?: boolean;
  autoFocus?: boolean;
  onChangeText(digits: string): void;
  onFilled?(digits: string): void;
}

/** Six boxes for a pairing code or a new PIN. For screens, not sheets. */
export function DigitsField({
  ref,
  isSecret = false,
  isDisabled = false,
  autoFocus = false,
  onChangeText,
  onFilled,
  ...frameProps
}: DigitsFieldProps): ReactElement {
  const colors = useThemeColors();
  return (
    <FieldFrame {...frameProps}>
      <OtpInput
        ref={ref}
        autoFocus={autoFocus}
        disabled={isDisabled}
        secureTextEntry={isSecret}
        focusColor={frameProps.error ? colors.danger : colors.success}
        onTextChange={onChangeText}
        onFilled={onFilled}
        textProps={{ maxFontSizeMultiplier: 1.4 }}
        textInputProps={{
          'aria-label': frameProps.label,
        }}
        theme={{
          containerStyle: styles.row,
          pinCodeContainerStyle: {
            ...styles.box,
            backgroundColor: colors.input,
            borderColor: frameProps.error ? colors.danger : colors.input,
          },
          pinCodeTextStyle: { ...styles.digit, color: colors.text },
        }}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm },
  box: { flex: 1, height: 62, borderRadius: radii.control },
  digit: { fontFamily: fonts.medium, fontSize: 28 },
});
