import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Typography } from '../../components/text/Typography';
import { useDateFormat } from '../../hooks/useDateFormat';
import { usePolledValue } from '../../hooks/usePolledValue';
import { fonts, spacing } from '../../themes';
import { useKeypadMetrics } from './useKeypadMetrics';

const minuteMs = 60_000;

interface StationClockProps {
  timeZone: string;
  onLongPress(): void;
}

export function StationClock({
  timeZone,
  onLongPress,
}: StationClockProps): ReactElement {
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
      <Typography color="textSecondary" align="center" style={styles.date}>
        {formatLongDate(now)}
      </Typography>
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
  date: { fontSize: 18, lineHeight: 24 },
});
