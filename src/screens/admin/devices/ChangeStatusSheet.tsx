import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/feedback/Banner';
import { ConfirmSheet } from '../../../components/sheets/ConfirmSheet';
import type { Device } from '../../../redux/api';
import { useChangeDeviceStatus } from './useChangeDeviceStatus';

export type StatusAction = 'enable' | 'disable' | 'revoke';

interface ChangeStatusSheetProps {
  device: Device;
  action: StatusAction;
  onClose(): void;
}

export function ChangeStatusSheet({
  device,
  action,
  onClose,
}: ChangeStatusSheetProps): ReactElement {
  const { t } = useTranslation('devices');
  const { changeStatus, pendingStatus, errorMessage } = useChangeDeviceStatus(
    device,
    onClose,
  );
  return (
    <ConfirmSheet
      title={t(`${action}.title`, { name: device.name })}
      description={t(`${action}.description`)}
      confirmLabel={t(`${action}.confirm`)}
      isDestructive={action !== 'enable'}
      isBusy={pendingStatus !== undefined}
      errorMessage={errorMessage}
      onConfirm={() => changeStatus(action)}
      onClose={onClose}
    >
      {action === 'revoke' && device.queuedMarkCount > 0 && (
        <Banner
          tone="warning"
          message={t('revoke.unsentMarks', { count: device.queuedMarkCount })}
        />
      )}
    </ConfirmSheet>
  );
}
