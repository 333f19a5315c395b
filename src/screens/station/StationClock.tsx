import ClockAlert from 'lucide-react-native/icons/clock-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { Badge } from '../../components/feedback/Badge';
import { Typography } from '../../components/text/Typography';
import { useDateFormat } from '../../hooks/useDateFormat';
import { usePolledValue } from '../../hooks/usePolledValue';
import { fonts, spacing } from '../../themes';
import { useKeypadMetrics } from './useKeypadMetrics';

const minuteMs = 60_000;

interface StationClockProps {
  timeZone: string;
  /** Puts a notice in place of the date. */
  isWrong: boolean;
  onLongPress(): void;
}

export function StationClock({
  timeZone,
  isWrong,
  onLongPress,
}: StationClockProps): ReactElement {
  const { t } = useTranslation('station');
  const { formatTime, formatLongDate } = useDateFormat(timeZone);
  const { clockFontSize: fontSize } = useKeypadMetrics();
  const now = usePolledValue(
    () => Math.floor(Date.now() / minuteMs) * minuteMs,
  );
  const [time, meridiem] = formatTime(now).split(' ');

  return (
    <Pressable accessible={false} focusable={false} onLongPress={onLongPress}>
      <View role="timer" accessible style={styles.time}>
        <Typography
          allowFontScaling={false}
          style={[styles.digits, { fontSize, lineHeight: fontSize * 1.2 }]}
        >
          {time}
        </Typography>
        {meridiem ? (
          <Typography variant="heading" color="textSecondary">
            {meridiem}
          </Typography>
        ) : null}
      </View>
      {isWrong ? (
        <View role="alert" style={styles.notice}>
          <Badge tone="warning" icon={ClockAlert} label={t('wrongClock')} />
        </View>
      ) : (
        <Typography color="textSecondary" align="center" style={styles.date}>
          {formatLongDate(now)}
        </Typography>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  time: {
    flexDirection: 'row',
    alignItems: 'baseline',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  digits: { fontFamily: fonts.medium, letterSpacing: -2 },
  notice: { alignSelf: 'center' },
  date: { fontSize: 18, lineHeight: 24 },
});
