import Delete from 'lucide-react-native/icons/delete';
import {
  useCallback,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/buttons/IconButton';
import { Typography } from '../../components/text/Typography';
import { fonts, radii, sizes, spacing, useThemeColors } from '../../themes';
import { Keypad, type KeypadLayoutName } from './Keypad';
import { KeypadLayout } from './KeypadLayout';
import { useKeypadEntry } from './useKeypadEntry';
import { useKeypadMetrics } from './useKeypadMetrics';

const maxCodeLength = 20;
const maxLargeCodeLength = 8;

interface CodeEntryProps {
  /** Comes from the parent, so that a key press does not render it again. */
  display: ReactNode;
  onSubmit(code: string): void;
  onActivity(): void;
}

export function CodeEntry({
  display,
  onSubmit,
  onActivity,
}: CodeEntryProps): ReactElement {
  const { t } = useTranslation('station');
  const colors = useThemeColors();
  const { keyHeight } = useKeypadMetrics();
  const [layout, setLayout] = useState<KeypadLayoutName>('digits');
  const { value: code, pressKey } = useKeypadEntry({
    maxLength: maxCodeLength,
    onSubmit,
    onActivity,
  });

  const handleKeyPress = useCallback(
    (key: string) => {
      if (key === 'letters' || key === 'digits') {
        setLayout(key);
        onActivity();
      } else {
        pressKey(key);
      }
    },
    [pressKey, onActivity],
  );

  const field = (
    <>
      <Typography color="textSecondary" align="center">
        {t('code.label')}
      </Typography>
      <View
        style={[
          styles.field,
          { backgroundColor: colors.input, minHeight: keyHeight },
        ]}
      >
        <Typography
          aria-live="polite"
          align="center"
          maxFontSizeMultiplier={1.2}
          style={[
            styles.code,
            code.length > maxLargeCodeLength && styles.longCode,
          ]}
        >
          {code}
        </Typography>
        <IconButton
          icon={Delete}
          label={t('keypad.backspace')}
          color="textSecondary"
          isDisabled={code === ''}
          onPress={() => pressKey('backspace')}
        />
      </View>
    </>
  );

  return (
    <KeypadLayout
      display={display}
      controls={field}
      keypad={
        <Keypad
          layout={layout}
          canSubmit={code !== ''}
          onKeyPress={handleKeyPress}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: sizes.touchTarget + spacing.xs,
    paddingRight: spacing.xs,
    borderRadius: radii.card,
  },
  code: {
    flex: 1,
    minWidth: 0,
    fontFamily: fonts.medium,
    fontSize: 30,
    lineHeight: 40,
    letterSpacing: 4,
  },
  longCode: { fontSize: 18, lineHeight: 24, letterSpacing: 0 },
});
