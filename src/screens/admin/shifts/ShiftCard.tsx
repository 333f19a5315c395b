import { useNavigation } from '@react-navigation/native';
import Moon from 'lucide-react-native/icons/moon';
import Pencil from 'lucide-react-native/icons/pencil';
import Sun from 'lucide-react-native/icons/sun';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/images/Icon';
import { IconCircle } from '../../../components/images/IconCircle';
import { Card } from '../../../components/layout/Card';
import { ListRow } from '../../../components/lists/ListRow';
import { Typography } from '../../../components/text/Typography';
import { useShiftText } from '../../../hooks/useShiftText';
import type { Shift } from '../../../redux/api';
import { spacing, useThemeColors } from '../../../themes';

export function ShiftCard({ shift }: { shift: Shift }): ReactElement {
  const { t } = useTranslation('shifts');
  const navigation = useNavigation();
  const colors = useThemeColors();
  const { formatShiftTimes, formatWeekdays } = useShiftText();
  const { name, startTime, endTime, weekdays, employeeCount } = shift;

  return (
    <Card isList>
      <ListRow
        title={name}
        subtitle={`${formatShiftTimes(shift)}\n${formatWeekdays(weekdays)}`}
        leading={<IconCircle icon={endTime < startTime ? Moon : Sun} />}
        trailing={<Icon icon={Pencil} size={18} color="textSecondary" />}
        onPress={() => navigation.navigate('ShiftForm', { shift })}
      />
      <View style={[styles.divider, { backgroundColor: colors.border }]} />
      <ListRow
        title={t('employeeCount', { count: employeeCount })}
        icon={Users}
        color="textSecondary"
        trailing={
          <Typography variant="label" color="success">
            {t('assign.action')}
          </Typography>
        }
        onPress={() => navigation.navigate('AssignShift', { shift })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  divider: {
    height: StyleSheet.hairlineWidth,
    marginHorizontal: spacing.lg,
    marginVertical: spacing.xs,
  },
});
