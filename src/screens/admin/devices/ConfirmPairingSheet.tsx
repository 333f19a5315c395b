import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/buttons/Button';
import { Banner } from '../../../components/feedback/Banner';
import { Card } from '../../../components/layout/Card';
import { Sheet } from '../../../components/sheets/Sheet';
import { useDateFormat } from '../../../hooks/useDateFormat';
import type { Device } from '../../../redux/api';
import { spacing } from '../../../themes';
import { FactRow } from './FactRow';
import { useChangeDeviceStatus } from './useChangeDeviceStatus';

interface ConfirmPairingSheetProps {
  device: Device;
  onClose(): void;
}

/** For a phone that entered its code while codes were being guessed. */
export function ConfirmPairingSheet({
  device,
  onClose,
}: ConfirmPairingSheetProps): ReactElement {
  const { t } = useTranslation('devices');
  const { formatDateTime } = useDateFormat();
  const { changeStatus, pendingStatus, errorMessage } = useChangeDeviceStatus(
    device,
    onClose,
  );
  return (
    <Sheet
      title={t('confirm.title')}
      description={t('confirm.description')}
      onClose={onClose}
    >
      <Card>
        <FactRow label={t('fact.model')} value={device.model} />
        <FactRow label={t('nameLabel')} value={device.name} />
        <FactRow label={t('pair.site')} value={device.siteName} />
        <FactRow
          label={t('confirm.enteredAt')}
          value={formatDateTime(device.createdAt)}
        />
      </Card>
      {errorMessage ? <Banner tone="danger" message={errorMessage} /> : null}
      <View style={styles.buttons}>
        <Button
          label={t('confirm.action')}
          isBusy={pendingStatus === 'active'}
          isDisabled={pendingStatus === 'revoked'}
          onPress={() => changeStatus('confirm')}
        />
        <Button
          label={t('reject.action')}
          variant="danger"
          isBusy={pendingStatus === 'revoked'}
          isDisabled={pendingStatus === 'active'}
          onPress={() => changeStatus('reject')}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ buttons: { gap: spacing.md } });
