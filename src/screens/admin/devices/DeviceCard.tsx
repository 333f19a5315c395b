import BatteryLow from 'lucide-react-native/icons/battery-low';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Lock from 'lucide-react-native/icons/lock';
import Smartphone from 'lucide-react-native/icons/smartphone';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '../../../components/buttons/Touchable';
import { Icon } from '../../../components/images/Icon';
import { IconCircle } from '../../../components/images/IconCircle';
import { RowTitle } from '../../../components/text/RowTitle';
import { Typography } from '../../../components/text/Typography';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import type { Device } from '../../../redux/api';
import { radii, spacing, useThemeColors } from '../../../themes';
import { getDeviceState, listDeviceWarnings } from './deviceState';
import { DeviceStateBadge } from './DeviceStateBadge';
import { useFormatLastSeen } from './useFormatLastSeen';

const warningIcons = {
  setAside: TriangleAlert,
  wrongClock: ClockAlert,
  queued: CloudUpload,
  lowBattery: BatteryLow,
  lockout: Lock,
};

interface DeviceCardProps {
  device: Device;
  nowMs: number;
  onPress(): void;
}

export function DeviceCard({
  device,
  nowMs,
  onPress,
}: DeviceCardProps): ReactElement {
  const { t } = useTranslation('devices');
  const colors = useThemeColors();
  const formatLastSeen = useFormatLastSeen();
  const isLargeText = useIsLargeText();
  const warningTexts = {
    setAside: t('warning.setAside', { count: device.setAsideMarkCount }),
    wrongClock: t('warning.wrongClock'),
    queued: t('warning.queued', { count: device.queuedMarkCount }),
    lowBattery: t('warning.lowBattery', { percent: device.batteryPercent }),
    lockout: t('warning.lockout'),
  };
  const warnings = listDeviceWarnings(device, nowMs);

  return (
    <Touchable
      onPress={onPress}
      style={[styles.card, { backgroundColor: colors.card }]}
    >
      <View style={styles.summary}>
        <IconCircle icon={Smartphone} size={44} />
        <View style={styles.texts}>
          <View style={isLargeText ? styles.titleColumn : styles.titleLine}>
            <RowTitle
              style={styles.name}
              color={device.status === 'revoked' ? 'textSecondary' : 'text'}
            >
              {device.name}
            </RowTitle>
            <DeviceStateBadge state={getDeviceState(device, nowMs)} />
          </View>
          <Typography variant="caption" color="textSecondary">
            {device.siteName} · {formatLastSeen(device, nowMs)}
          </Typography>
        </View>
      </View>
      {warnings.length > 0 && (
        <View style={[styles.warnings, { borderColor: colors.border }]}>
          {warnings.map(warning => (
            <View key={warning} style={styles.warning}>
              <Icon icon={warningIcons[warning]} size={16} color="warning" />
              <Typography variant="caption" color="warning">
                {warningTexts[warning]}
              </Typography>
            </View>
          ))}
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    marginBottom: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
  },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: 2 },
  titleLine: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  titleColumn: { alignItems: 'flex-start', gap: spacing.xs },
  name: { flexShrink: 1 },
  warnings: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.lg,
    rowGap: spacing.sm,
    paddingTop: spacing.md,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  warning: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
