import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../../components/feedback/Badge';
import { IconCircle } from '../../../components/images/IconCircle';
import { ListRow } from '../../../components/lists/ListRow';
import { Typography } from '../../../components/text/Typography';
import { useDateFormat } from '../../../hooks/useDateFormat';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import type { Alert } from '../../../redux/api';
import { spacing } from '../../../themes';
import { alertKindStyles } from './alertKinds';
import { useAlertText } from './useAlertText';

interface AlertRowProps {
  alert: Alert;
  isNew: boolean;
  onPress(): void;
}

export function AlertRow({
  alert,
  isNew,
  onPress,
}: AlertRowProps): ReactElement {
  const { t } = useTranslation('alerts');
  const { formatTime, formatShortDate, formatIsoDate } = useDateFormat();
  const { title, detail } = useAlertText().describeAlert(alert);
  const isLargeText = useIsLargeText();
  const { createdAt } = alert;
  const isToday = formatIsoDate(createdAt) === formatIsoDate();

  return (
    <ListRow
      title={title}
      subtitle={detail}
      leading={<IconCircle {...alertKindStyles[alert.kind]} size={40} />}
      status={
        <View style={isLargeText ? styles.statusRow : styles.statusColumn}>
          <Typography variant="caption" color="textSecondary">
            {isToday ? formatTime(createdAt) : formatShortDate(createdAt)}
          </Typography>
          {isNew && <Badge label={t('new')} tone="success" />}
        </View>
      }
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  statusColumn: { alignItems: 'flex-end', gap: spacing.xs },
  statusRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
