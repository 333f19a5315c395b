import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { fonts, spacing, useThemeColors } from '../../themes';
import { IconButton } from '../buttons/IconButton';
import { Icon, type IconComponent } from '../images/Icon';
import { FieldFrame, fieldStyles, type FieldFrameProps } from './FieldFrame';
import { useSheetKeyboard } from './useSheetKeyboard';

export interface TextFieldProps
  extends FieldFrameProps,
    Omit<TextInputProps, 'style'> {
  ref?: Ref<TextInput>;
  icon?: IconComponent;
  /** An `IconButton` at the end of the field. */
  action?: ReactNode;
}

export function TextField({
  label,
  hint,
  error,
  icon,
  action,
  secureTextEntry,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { t } = useTranslation('common');
  const colors = useThemeColors();
  const sheetKeyboard = useSheetKeyboard();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const validBorderColor = isFocused ? colors.success : colors.input;
  const trailingAction = secureTextEntry ? (
    <IconButton
      icon={isRevealed ? EyeOff : Eye}
      label={t(isRevealed ? 'hideText' : 'showText')}
      color="textSecondary"
      onPress={() => setIsRevealed(!isRevealed)}
    />
  ) : (
    action
  );

  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <View
        style={[
          fieldStyles.box,
          {
            backgroundColor: colors.input,
            borderColor: error ? colors.danger : validBorderColor,
          },
        ]}
      >
        {icon && <Icon icon={icon} color="textSecondary" />}
        <TextInput
          aria-label={label}
          autoCorrect={false}
          maxFontSizeMultiplier={2}
          placeholderTextColor={colors.textSecondary}
          selectionColor={colors.primary}
          secureTextEntry={secureTextEntry && !isRevealed}
          onFocus={event => {
            setIsFocused(true);
            sheetKeyboard.onFocus(event);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            sheetKeyboard.onBlur(event);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            inputProps.multiline && styles.multiline,
            { color: colors.text },
          ]}
          {...inputProps}
        />
        {trailingAction && <View style={styles.action}>{trailingAction}</View>}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
    fontFamily: fonts.regular,
    fontSize: 16,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 72, verticalAlign: 'top' },
  action: { marginHorizontal: -spacing.md },
});
