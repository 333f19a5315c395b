import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../../../components/feedback/Badge';
import { Avatar } from '../../../../components/images/Avatar';
import { EmployeeStatusBadge } from '../../../../components/lists/EmployeeRow';
import { Typography } from '../../../../components/text/Typography';
import { useDateFormat } from '../../../../hooks/useDateFormat';
import { usePhotoSource } from '../../../../hooks/usePhotoSource';
import { useSiteName } from '../../../../hooks/useSiteName';
import type { Employee } from '../../../../redux/api';
import { useGetLiveBoardQuery } from '../../../../redux/api/liveApi';
import { radii, spacing, useThemeColors } from '../../../../themes';
import { joinDetails } from '../../../../utils/joinDetails';

export function EmployeeSummary({
  employee,
}: {
  employee: Employee;
}): ReactElement {
  const { t } = useTranslation(['employees', 'shifts']);
  const colors = useThemeColors();
  const { formatTime } = useDateFormat();
  const photo = usePhotoSource(employee.photoRef, 'full');
  const siteName = useSiteName(employee.siteId);
  const { presence } = useGetLiveBoardQuery(undefined, {
    selectFromResult: ({ data }) => ({
      presence: data?.entries[data.indexByEmployeeId[employee.id]],
    }),
  });
  const isIn = employee.status === 'active' && presence?.status === 'in';

  function renderStatus(): ReactElement {
    if (employee.status !== 'active' || !presence) {
      return <EmployeeStatusBadge status={employee.status} />;
    }
    if (presence.status === 'absent' && presence.shift?.isDayOff) {
      return <Badge label={t('shifts:dayOff')} />;
    }
    if (presence.status === 'absent' || !presence.lastMarkAt) {
      return <Badge label={t('presence.absent')} tone="danger" />;
    }
    return (
      <Badge
        label={t(`presence.${presence.status}`, {
          time: formatTime(presence.lastMarkAt),
        })}
        tone={isIn ? 'success' : 'neutral'}
      />
    );
  }

  return (
    <View style={styles.summary}>
      <View
        style={[
          styles.ring,
          { borderColor: isIn ? colors.statusIn : colors.border },
        ]}
      >
        <Avatar name={employee.name} size={96} photo={photo} />
      </View>
      <Typography
        role="heading"
        variant="title"
        align="center"
        style={styles.text}
      >
        {employee.name}
      </Typography>
      <Typography color="textSecondary" align="center" style={styles.text}>
        {joinDetails(employee.code, siteName)}
      </Typography>
      {employee.email && (
        <Typography
          selectable
          variant="caption"
          color="textSecondary"
          align="center"
          style={styles.text}
        >
          {employee.email}
        </Typography>
      )}
      <View style={styles.status}>{renderStatus()}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center' },
  ring: {
    marginBottom: spacing.sm,
    padding: spacing.xs,
    borderWidth: 2,
    borderRadius: radii.pill,
  },
  text: { alignSelf: 'stretch' },
  status: { marginTop: spacing.sm },
});
