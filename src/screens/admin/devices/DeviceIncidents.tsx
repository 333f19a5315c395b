import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RetryBanner } from '../../../components/feedback/RetryBanner';
import { Card } from '../../../components/layout/Card';
import { Section } from '../../../components/layout/Section';
import { ListRow } from '../../../components/lists/ListRow';
import { Typography } from '../../../components/text/Typography';
import { useDateFormat } from '../../../hooks/useDateFormat';
import { useRealtimeEvent } from '../../../hooks/useRealtimeEvent';
import { useGetDeviceQuery, type Device } from '../../../redux/api';

/** The station's set-aside marks and recent lockouts, if it has any. */
export function DeviceIncidents({
  device,
}: {
  device: Device;
}): ReactElement | null {
  const { t } = useTranslation('devices');
  const { formatDateTime } = useDateFormat();
  const hasIncidents =
    device.setAsideMarkCount > 0 || device.lastLockoutAt !== null;
  const { data, error, refetch, isUninitialized } = useGetDeviceQuery(
    { id: device.id },
    { skip: !hasIncidents, refetchOnMountOrArgChange: true },
  );
  useRealtimeEvent('device:status', ({ id }) => {
    if (id === device.id && !isUninitialized) {
      refetch();
    }
  });

  if (!data) {
    return error ? (
      <RetryBanner message={t('incidents.loadFailed')} onRetry={refetch} />
    ) : null;
  }

  return (
    <>
      {device.setAsideMarkCount > 0 && (
        <Section
          title={t('warning.setAside', { count: device.setAsideMarkCount })}
        >
          <Typography variant="caption" color="textSecondary">
            {t('incidents.setAsideDescription')}
          </Typography>
          {data.setAsideMarks.length > 0 && (
            <Card isList>
              {data.setAsideMarks.map(({ employeeName, at }, index) => (
                <ListRow
                  key={index}
                  title={employeeName}
                  value={formatDateTime(at)}
                />
              ))}
            </Card>
          )}
        </Section>
      )}
      {data.lockouts.length > 0 && (
        <Section
          title={t('incidents.lockoutsTitle')}
          detail={t('incidents.lockoutsPeriod')}
        >
          <Typography variant="caption" color="textSecondary">
            {t('incidents.lockoutsDescription')}
          </Typography>
          <Card isList>
            {data.lockouts.map(({ id, employeeName, lockedAt }) => (
              <ListRow
                key={id}
                title={employeeName ?? t('incidents.unknownCode')}
                value={formatDateTime(lockedAt)}
              />
            ))}
          </Card>
        </Section>
      )}
    </>
  );
}
