import Ban from 'lucide-react-native/icons/ban';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  ActionTile,
  ActionTileRow,
} from '../../../components/buttons/ActionTile';
import { Button } from '../../../components/buttons/Button';
import { Banner } from '../../../components/feedback/Banner';
import { Sheet } from '../../../components/sheets/Sheet';
import type { Device } from '../../../redux/api';
import { spacing } from '../../../themes';
import { ChangeStatusSheet, type StatusAction } from './ChangeStatusSheet';
import { ConfirmPairingSheet } from './ConfirmPairingSheet';
import { DeviceFacts } from './DeviceFacts';
import { DeviceIncidents } from './DeviceIncidents';
import { getDeviceState } from './deviceState';
import { DeviceStateBadge } from './DeviceStateBadge';
import { RenameDeviceSheet } from './RenameDeviceSheet';

interface DeviceSheetProps {
  device: Device;
  nowMs: number;
  onClose(): void;
}

/** A station's details, or the sheet of the action chosen from them. */
export function DeviceSheet({
  device,
  nowMs,
  onClose,
}: DeviceSheetProps): ReactElement {
  const { t } = useTranslation(['devices', 'common']);
  const [action, setAction] = useState<StatusAction | 'rename'>();
  const state = getDeviceState(device, nowMs);

  if (state === 'pairing') {
    return <ConfirmPairingSheet device={device} onClose={onClose} />;
  }
  if (action === 'rename') {
    return <RenameDeviceSheet device={device} onClose={onClose} />;
  }
  if (action) {
    return (
      <ChangeStatusSheet device={device} action={action} onClose={onClose} />
    );
  }

  const toggleAction = state === 'disabled' ? 'enable' : 'disable';
  return (
    <Sheet title={device.name} description={device.siteName} onClose={onClose}>
      <View style={styles.badge}>
        <DeviceStateBadge state={state} />
      </View>
      {state !== 'revoked' && (
        <ActionTileRow>
          <ActionTile
            icon={Pencil}
            label={t('rename.action')}
            onPress={() => setAction('rename')}
          />
          <ActionTile
            icon={toggleAction === 'enable' ? CirclePlay : CirclePause}
            label={t(`${toggleAction}.action`)}
            onPress={() => setAction(toggleAction)}
          />
          <ActionTile
            icon={Ban}
            label={t('revoke.action')}
            onPress={() => setAction('revoke')}
          />
        </ActionTileRow>
      )}
      {state !== 'active' && (
        <Banner
          tone={state === 'offline' ? 'warning' : 'neutral'}
          message={t(`explanation.${state}`)}
        />
      )}
      <DeviceFacts device={device} nowMs={nowMs} />
      <DeviceIncidents device={device} />
      <Button label={t('common:close')} variant="secondary" onPress={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', marginTop: -spacing.sm },
});
