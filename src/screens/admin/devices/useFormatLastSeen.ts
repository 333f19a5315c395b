import { useTranslation } from 'react-i18next';
import { useDateFormat } from '../../../hooks/useDateFormat';
import type { Device } from '../../../redux/api';

const justNowMs = 60_000;

/** Returns a function that words how long ago a device last reported. */
export function useFormatLastSeen(): (device: Device, nowMs: number) => string {
  const { t } = useTranslation('devices');
  const { formatRelativeTime } = useDateFormat();
  return (device, nowMs) => {
    const lastSeenAt = device.lastSeenAt ?? device.createdAt;
    return nowMs - Date.parse(lastSeenAt) < justNowMs
      ? t('justNow')
      : formatRelativeTime(lastSeenAt, nowMs);
  };
}
