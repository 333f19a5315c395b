import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '../../../components/buttons/Touchable';
import { Avatar } from '../../../components/images/Avatar';
import { RowTitle } from '../../../components/text/RowTitle';
import { Typography } from '../../../components/text/Typography';
import type { PayPeriodRow } from '../../../redux/api';
import { spacing } from '../../../themes';
import { joinDetails } from '../../../utils/joinDetails';

export function PayPeriodRowItem({ row }: { row: PayPeriodRow }): ReactElement {
  const { t } = useTranslation(['payPeriods', 'reports']);
  const navigation = useNavigation();
  const {
    employeeId,
    name,
    dayCount,
    regularHours,
    overtimeHours,
    incompleteDayCount,
  } = row;
  return (
    <Touchable
      onPress={() => navigation.navigate('EmployeeDetail', { employeeId })}
      style={styles.row}
    >
      <Avatar name={name} />
      <View style={styles.body}>
        <View style={styles.titles}>
          <RowTitle style={styles.name}>{name}</RowTitle>
          <Typography variant="bodyStrong">
            {t('reports:hoursValue', { hours: row.totalHours })}
          </Typography>
        </View>
        <Typography variant="caption" color="textSecondary">
          {joinDetails(
            t('dayCount', { count: dayCount }),
            overtimeHours > 0
              ? t('split', { regularHours, overtimeHours })
              : undefined,
          )}
        </Typography>
        {incompleteDayCount > 0 && (
          <Typography variant="caption" color="warning">
            {t('incompleteDayCount', { count: incompleteDayCount })}
          </Typography>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  body: { flex: 1 },
  titles: { flexDirection: 'row', gap: spacing.md },
  name: { flex: 1 },
});
