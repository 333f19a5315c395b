import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUpdateDeviceMutation, type Device } from '../../../redux/api';
import { NameSheet } from '../../../components/sheets/NameSheet';

interface RenameDeviceSheetProps {
  device: Device;
  onClose(): void;
}

export function RenameDeviceSheet({
  device,
  onClose,
}: RenameDeviceSheetProps): ReactElement {
  const { t } = useTranslation('devices');
  const [updateDevice] = useUpdateDeviceMutation();
  return (
    <NameSheet
      title={t('rename.title')}
      label={t('nameLabel')}
      initialName={device.name}
      onSave={name =>
        updateDevice({ id: device.id, updateDeviceRequest: { name } }).unwrap()
      }
      onClose={onClose}
    />
  );
}
