import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/feedback/Banner';
import { Card } from '../../../components/layout/Card';
import { useDateFormat } from '../../../hooks/useDateFormat';
import type { Device } from '../../../redux/api';
import { getDeviceState, listDeviceWarnings } from './deviceState';
import { FactRow } from './FactRow';
import { useFormatLastSeen } from './useFormatLastSeen';

interface DeviceFactsProps {
  device: Device;
  nowMs: number;
}

/** What the station said about itself in its last heartbeat. */
export function DeviceFacts({ device, nowMs }: DeviceFactsProps): ReactElement {
  const { t } = useTranslation('devices');
  const { formatDate, toMoment } = useDateFormat();
  const formatLastSeen = useFormatLastSeen();
  const warnings = listDeviceWarnings(device, nowMs);
  const hasWrongClock = warnings.includes('wrongClock');
  const { clockSkewSeconds, batteryPercent } = device;

  function formatClockSkew(skewSeconds: number): string {
    const duration = toMoment(0).to(toMoment(skewSeconds * 1_000), true);
    return t(skewSeconds > 0 ? 'fact.clockFast' : 'fact.clockSlow', {
      duration,
    });
  }

  return (
    <>
      {hasWrongClock && (
        <Banner tone="warning" message={t('explanation.wrongClock')} />
      )}
      <Card>
        <FactRow
          label={t('fact.lastSeen')}
          value={formatLastSeen(device, nowMs)}
          isWarning={getDeviceState(device, nowMs) === 'offline'}
        />
        <FactRow
          label={t('fact.queue')}
          value={
            device.queuedMarkCount > 0
              ? t('fact.markCount', { count: device.queuedMarkCount })
              : t('fact.queueEmpty')
          }
          isWarning={warnings.includes('queued')}
        />
        {clockSkewSeconds !== null && device.status !== 'revoked' && (
          <FactRow
            label={t('fact.clock')}
            value={
              hasWrongClock
                ? formatClockSkew(clockSkewSeconds)
                : t('fact.clockCorrect')
            }
            isWarning={hasWrongClock}
          />
        )}
        {batteryPercent !== null && (
          <FactRow
            label={t('fact.battery')}
            value={t('fact.percent', { percent: batteryPercent })}
            isWarning={warnings.includes('lowBattery')}
          />
        )}
        <FactRow label={t('fact.model')} value={device.model} />
        {device.appVersion ? (
          <FactRow label={t('fact.appVersion')} value={device.appVersion} />
        ) : null}
        <FactRow
          label={t('fact.paired')}
          value={formatDate(device.createdAt)}
        />
      </Card>
    </>
  );
}
