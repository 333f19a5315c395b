import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BarChart } from '../../../components/charts/BarChart';
import { Card } from '../../../components/layout/Card';
import { Typography } from '../../../components/text/Typography';
import { useAccount } from '../../../hooks/useAccount';
import { useDateFormat } from '../../../hooks/useDateFormat';
import {
  convertToMinutes,
  useDurationFormat,
} from '../../../hooks/useDurationFormat';
import type { ReportRow } from '../../../redux/api';
import { spacing } from '../../../themes';
import { useAttendance } from '../AttendanceProvider';
import { getWeek } from '../week';

/** The server's hours for each day, with the running timer for the current workday. */
export function WeekChart({ days }: { days: ReportRow[] }): ReactElement {
  const { t } = useTranslation('employee');
  const { formatWeekday } = useDateFormat();
  const { formatLongDuration } = useDurationFormat();
  const { workday } = useAttendance();
  const { weekStartDay } = useAccount().org;
  const bars = getWeek(workday.workDate, weekStartDay).dates.map(date => ({
    label: formatWeekday(date),
    value: convertToMinutes(
      date === workday.workDate
        ? workday.elapsedSeconds
        : days.find(day => day.workDate === date)?.workedSeconds ?? 0,
    ),
  }));
  const totalMinutes = bars.reduce((sum, bar) => sum + bar.value, 0);

  return (
    <Card>
      <View style={styles.heading}>
        <Typography role="heading" variant="bodyStrong">
          {t('today.thisWeek')}
        </Typography>
        <Typography variant="bodyStrong">
          {formatLongDuration(totalMinutes)}
        </Typography>
      </View>
      <BarChart
        bars={bars}
        summary={bars
          .map(({ label, value }) => `${label} ${formatLongDuration(value)}`)
          .join(', ')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
