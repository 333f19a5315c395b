import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '../../../components/buttons/Touchable';
import { IconCircle } from '../../../components/images/IconCircle';
import { Typography } from '../../../components/text/Typography';
import type { Device } from '../../../redux/api';
import { radii, spacing, useThemeColors } from '../../../themes';
import { getDeviceState, listDeviceWarnings } from './deviceState';
import { DeviceStateBadge } from './DeviceStateBadge';
import { useFormatLastSeen } from './useFormatLastSeen';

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
      <IconCircle icon={Smartphone} size={44} />
      <View style={styles.texts}>
        <Typography
          variant="bodyStrong"
          color={device.status === 'revoked' ? 'textSecondary' : 'text'}
          numberOfLines={2}
        >
          {device.name}
        </Typography>
        <Typography variant="caption" color="textSecondary">
          {device.siteName} · {formatLastSeen(device, nowMs)}
        </Typography>
        {warnings.length > 0 && (
          <Typography variant="caption" color="warning">
            {warnings.map(warning => warningTexts[warning]).join(' · ')}
          </Typography>
        )}
      </View>
      <DeviceStateBadge state={getDeviceState(device, nowMs)} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginBottom: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
  },
  texts: { flex: 1 },
});
