import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../../components/feedback/Badge';
import { Typography } from '../../../components/text/Typography';
import { useDateFormat } from '../../../hooks/useDateFormat';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { useNow } from '../../../hooks/useNow';
import { useShiftText } from '../../../hooks/useShiftText';
import type { LiveEntry, ShiftDay } from '../../../redux/api';
import { spacing } from '../../../themes';
import { liveStatusColors } from './liveStatuses';
import { getShiftState, shiftStateIntervalMs } from './shiftState';

/** The end of a Live row: the last mark and the status, or what the shift says instead. */
export function LiveRowStatus({ entry }: { entry: LiveEntry }): ReactElement {
  return entry.shift ? (
    <ShiftStatus entry={entry} shift={entry.shift} />
  ) : (
    <MarkStatus entry={entry} />
  );
}

function MarkStatus({
  entry: { status, lastMarkAt },
}: {
  entry: LiveEntry;
}): ReactElement {
  const { t } = useTranslation('live');
  const { formatTime } = useDateFormat();
  return (
    <View style={styles.line}>
      {lastMarkAt && (
        <Typography variant="caption" color="textSecondary">
          {formatTime(lastMarkAt)}
        </Typography>
      )}
      <Badge
        label={t(`status.${status}`)}
        tone={liveStatusColors[status].badge}
      />
    </View>
  );
}

function ShiftStatus({
  entry,
  shift,
}: {
  entry: LiveEntry;
  shift: ShiftDay;
}): ReactElement {
  const { t } = useTranslation('shifts');
  const { formatTime } = useDateFormat();
  const { formatMinutesLate } = useShiftText();
  const nowMs = useNow(shiftStateIntervalMs);
  const columnStyle = useIsLargeText() ? styles.startColumn : styles.endColumn;
  const dueText = t('live.due', { time: formatTime(shift.startsAt) });

  switch (getShiftState(entry, nowMs)) {
    case 'late':
      return (
        <View style={columnStyle}>
          <MarkStatus entry={entry} />
          <Typography variant="small" color="warning">
            {formatMinutesLate(shift.minutesLate)}
          </Typography>
        </View>
      );
    case 'notArrived':
      return (
        <View style={columnStyle}>
          <Badge label={t('live.notArrived')} tone="danger" />
          <Typography variant="small" color="textSecondary">
            {dueText}
          </Typography>
        </View>
      );
    case 'dayOff':
      return <Badge label={t('dayOff')} />;
    case 'due':
      return <Badge label={dueText} />;
    case undefined:
      return <MarkStatus entry={entry} />;
  }
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  startColumn: { alignItems: 'flex-start', gap: 2 },
  endColumn: { alignItems: 'flex-end', gap: 2 },
});
