import { useTranslation } from 'react-i18next';
import { useToast } from '../../../components/feedback/Toast';
import { useErrorMessage } from '../../../hooks/useErrorMessage';
import {
  useUpdateDeviceMutation,
  type Device,
  type DeviceStatus,
} from '../../../redux/api';

const statusByAction = {
  confirm: 'active',
  reject: 'revoked',
  enable: 'active',
  disable: 'disabled',
  revoke: 'revoked',
} as const satisfies Record<string, DeviceStatus>;

type Action = keyof typeof statusByAction;

interface DeviceStatusChange {
  changeStatus(action: Action): Promise<void>;
  /** The status being saved, while the request is in flight. */
  pendingStatus: DeviceStatus | undefined;
  errorMessage: string | undefined;
}

/** Saves a change of status, then confirms it with a toast and calls `onChanged`. */
export function useChangeDeviceStatus(
  device: Device,
  onChanged: () => void,
): DeviceStatusChange {
  const { t } = useTranslation('devices');
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const [updateDevice, { isLoading, originalArgs, error }] =
    useUpdateDeviceMutation();

  async function changeStatus(action: Action): Promise<void> {
    const result = await updateDevice({
      id: device.id,
      updateDeviceRequest: { status: statusByAction[action] },
    });
    if (!result.error) {
      showToast(t(`${action}.done`, { name: device.name }));
      onChanged();
    }
  }

  return {
    changeStatus,
    pendingStatus: isLoading
      ? originalArgs?.updateDeviceRequest.status
      : undefined,
    errorMessage: error && getErrorMessage(error),
  };
}
