import Lock from 'lucide-react-native/icons/lock';
import TimerIcon from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconCircle } from '../../components/images/IconCircle';
import { Typography } from '../../components/text/Typography';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { radii, spacing, useThemeColors } from '../../themes';
import { moment } from '../../utils/moment';
import { useKeypadMetrics } from './useKeypadMetrics';

export const minPinLength = 4;
export const maxPinLength = 6;

interface PinPromptProps {
  title: string;
  code: string;
  digitCount: number;
  /** Zero when the code is not locked. */
  lockedSeconds: number;
  errorMessage?: string;
}

export function PinPrompt({
  title,
  code,
  digitCount,
  lockedSeconds,
  errorMessage,
}: PinPromptProps): ReactElement {
  const { t } = useTranslation('station');
  const { isShort } = useKeypadMetrics();
  const isLargeText = useIsLargeText();
  const isLocked = lockedSeconds > 0;
  return (
    <View style={styles.prompt}>
      {!isShort && (
        <IconCircle
          icon={isLocked ? TimerIcon : Lock}
          size={84}
          tone={isLocked ? 'danger' : 'success'}
        />
      )}
      <Typography
        role="heading"
        variant={isLargeText ? 'heading' : 'title'}
        align="center"
      >
        {isLocked ? t('pin.lockedTitle') : title}
      </Typography>
      <Typography color="textSecondary" align="center">
        {t('pin.code', { code })}
      </Typography>
      {isLocked ? (
        <Typography
          role="timer"
          variant="heading"
          color="danger"
          align="center"
        >
          {t('pin.lockedTime', {
            time: moment.utc(lockedSeconds * 1000).format('m:ss'),
          })}
        </Typography>
      ) : (
        <PinDots digitCount={digitCount} />
      )}
      <Typography
        role="alert"
        color="danger"
        align="center"
        style={styles.error}
      >
        {isLocked ? '' : errorMessage}
      </Typography>
    </View>
  );
}

function PinDots({ digitCount }: { digitCount: number }): ReactElement {
  const { t } = useTranslation('station');
  const colors = useThemeColors();
  const filled = { borderColor: colors.text, backgroundColor: colors.text };
  const empty = { borderColor: colors.statusOut };
  const length = Math.max(minPinLength, digitCount);
  return (
    <View
      accessible
      role="img"
      aria-label={t('pin.digitCount', { count: digitCount })}
      style={styles.dots}
    >
      {Array.from({ length }, (_, index) => (
        <View
          key={index}
          style={[styles.dot, index < digitCount ? filled : empty]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  prompt: { alignItems: 'center', gap: spacing.sm },
  dots: { flexDirection: 'row', gap: spacing.lg, paddingVertical: spacing.md },
  dot: { width: 18, height: 18, borderWidth: 2, borderRadius: radii.pill },
  error: { minHeight: 22 },
});
