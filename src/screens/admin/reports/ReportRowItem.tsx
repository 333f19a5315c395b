import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '../../../components/buttons/Touchable';
import { IntervalTimeline } from '../../../components/charts/IntervalTimeline';
import { Avatar } from '../../../components/images/Avatar';
import { RowTitle } from '../../../components/text/RowTitle';
import { Typography } from '../../../components/text/Typography';
import type { ReportRow } from '../../../redux/api';
import { spacing } from '../../../themes';
import { DaySpan } from './DaySpan';

interface ReportRowItemProps {
  row: ReportRow;
  onPress(row: ReportRow): void;
}

export function ReportRowItem({
  row,
  onPress,
}: ReportRowItemProps): ReactElement {
  const { t } = useTranslation('reports');
  return (
    <Touchable onPress={() => onPress(row)} style={styles.row}>
      <Avatar name={row.name} />
      <View style={styles.body}>
        <View>
          <View style={styles.titles}>
            <RowTitle style={styles.name}>{row.name}</RowTitle>
            <Typography variant="bodyStrong">
              {t('hoursValue', { hours: row.workedHours })}
            </Typography>
          </View>
          <DaySpan day={row} />
        </View>
        <IntervalTimeline
          workDate={row.workDate}
          intervals={row.intervals}
          isStillIn={row.stillIn}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.sm },
  body: { flex: 1, gap: 6 },
  titles: { flexDirection: 'row', gap: spacing.md },
  name: { flex: 1 },
});
