import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Delete from 'lucide-react-native/icons/delete';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '../../components/buttons/Touchable';
import { Icon } from '../../components/images/Icon';
import { Typography } from '../../components/text/Typography';
import { fonts, radii, sizes, spacing, useThemeColors } from '../../themes';
import { useKeypadMetrics } from './useKeypadMetrics';

const digitRows = ['123', '456', '789'].map(row => [...row]);
const letterRows = ['ABCDEF', 'GHIJKL', 'MNOPQR', 'STUVWX'].map(row => [
  ...row,
]);

const layouts = {
  digits: [...digitRows, ['letters', '0', 'submit']],
  letters: [...letterRows, ['digits', 'Y', 'Z', 'submit']],
  pin: [...digitRows, ['backspace', '0', 'submit']],
};

export type KeypadLayoutName = keyof typeof layouts;

const digitGap = 10;
const letterGap = spacing.xs;

interface KeypadProps {
  layout: KeypadLayoutName;
  canSubmit: boolean;
  isDisabled?: boolean;
  /** Receives a character, `backspace`, `submit`, or the name of another layout. */
  onKeyPress(key: string): void;
}

export const Keypad = memo(function KeypadRows({
  layout,
  canSubmit,
  isDisabled = false,
  onKeyPress,
}: KeypadProps): ReactElement {
  const { keyHeight } = useKeypadMetrics();
  const isLetters = layout === 'letters';
  const gap = isLetters ? letterGap : digitGap;
  // The five rows of letters take the height of the four rows of digits.
  const letterHeight = (4 * keyHeight + 3 * digitGap - 4 * letterGap) / 5;
  const height = isLetters
    ? Math.max(letterHeight, sizes.touchTarget)
    : keyHeight;

  return (
    <View style={[{ gap }, isLetters && styles.letters]}>
      {layouts[layout].map(row => (
        <View key={row[0]} style={[styles.row, { gap, height }]}>
          {row.map(name => (
            <Key
              key={name}
              name={name}
              isWide={isLetters && name.length > 1}
              isDisabled={isDisabled || (name === 'submit' && !canSubmit)}
              onPress={onKeyPress}
            />
          ))}
        </View>
      ))}
    </View>
  );
});

interface KeyProps {
  name: string;
  isWide: boolean;
  isDisabled: boolean;
  onPress(key: string): void;
}

const Key = memo(function KeyButton({
  name,
  isWide,
  isDisabled,
  onPress,
}: KeyProps): ReactElement {
  const { t } = useTranslation('station');
  const colors = useThemeColors();

  function getAppearance(): {
    label: string;
    content: ReactElement;
    fill?: string;
  } {
    switch (name) {
      case 'submit':
        return {
          label: t('keypad.submit'),
          fill: isDisabled ? colors.input : colors.primary,
          content: (
            <Icon
              icon={ArrowRight}
              size={28}
              color={isDisabled ? 'text' : 'onPrimary'}
            />
          ),
        };
      case 'backspace':
        return {
          label: t('keypad.backspace'),
          content: <Icon icon={Delete} size={26} />,
        };
      case 'letters':
      case 'digits':
        return {
          label: t(`keypad.${name}`),
          content: (
            <Typography variant="button" maxFontSizeMultiplier={1.4}>
              {name === 'letters' ? 'ABC' : '123'}
            </Typography>
          ),
        };
      default:
        return {
          label: name,
          fill: colors.input,
          content: (
            <Typography
              maxFontSizeMultiplier={1.2}
              style={/\d/.test(name) ? styles.digit : styles.letter}
            >
              {name}
            </Typography>
          ),
        };
    }
  }
  const { label, content, fill } = getAppearance();

  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress(name)}
      style={[styles.key, isWide && styles.wide, { backgroundColor: fill }]}
    >
      {content}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  // On a narrow phone, six keys of full size reach into the gutters.
  letters: {
    alignSelf: 'center',
    width: '100%',
    minWidth: 6 * sizes.touchTarget + 5 * letterGap,
  },
  row: { flexDirection: 'row' },
  key: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  wide: { flexGrow: 2, flexBasis: letterGap },
  digit: { fontFamily: fonts.medium, fontSize: 28, lineHeight: 38 },
  letter: { fontFamily: fonts.medium, fontSize: 20, lineHeight: 28 },
});
