import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/layout/Card';
import { Typography } from '../../../components/text/Typography';
import { useDateFormat } from '../../../hooks/useDateFormat';
import { spacing } from '../../../themes';
import { useAttendance } from '../AttendanceProvider';

export function TodayMarks(): ReactElement {
  const { t } = useTranslation('employee');
  const { formatTime } = useDateFormat();
  const { workday, restriction } = useAttendance();

  return (
    <Card style={styles.card}>
      {workday.marks.length === 0 && (
        <Typography color="textSecondary" align="center">
          {t(restriction ? 'today.noMarks' : 'today.firstMarkHint')}
        </Typography>
      )}
      {workday.marks.map(({ id, at, type, siteId }) => (
        <View key={id} accessible style={styles.mark}>
          <Typography variant="button">{formatTime(at)}</Typography>
          <Typography
            variant="caption"
            color={siteId ? 'textSecondary' : 'warning'}
          >
            {siteId
              ? t(`types.${type}`)
              : t('today.unsentMark', { type: t(`types.${type}`) })}
          </Typography>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-evenly',
    columnGap: spacing.xs,
  },
  mark: { alignItems: 'center', minWidth: 60 },
});
