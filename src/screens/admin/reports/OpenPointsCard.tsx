import Clock from 'lucide-react-native/icons/clock';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Flag from 'lucide-react-native/icons/flag';
import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconCircle } from '../../../components/images/IconCircle';
import { Card } from '../../../components/layout/Card';
import { ListRow } from '../../../components/lists/ListRow';
import { useDateFormat } from '../../../hooks/useDateFormat';
import type { ExportCheck, UnsyncedStation } from '../../../redux/api';

const counters = [
  { name: 'missingOutCount', icon: LogOut },
  { name: 'openReviewCount', icon: Flag },
  { name: 'stillInCount', icon: Clock },
] as const;

export function hasOpenPoints(check: ExportCheck): boolean {
  return (
    check.stations.length > 0 || counters.some(({ name }) => check[name] > 0)
  );
}

/** Lists what could still change the hours of a range. */
export function OpenPointsCard({
  check,
}: {
  check: ExportCheck;
}): ReactElement {
  const { t } = useTranslation('reports');
  const { formatDateTime } = useDateFormat();

  function describeStation({
    queuedMarkCount,
    lastSeenAt,
  }: UnsyncedStation): string {
    if (queuedMarkCount > 0) {
      return t('openPoints.unsentMarks', { count: queuedMarkCount });
    }
    return lastSeenAt
      ? t('openPoints.offlineSince', { time: formatDateTime(lastSeenAt) })
      : t('openPoints.offline');
  }

  return (
    <Card isList>
      {counters
        .filter(({ name }) => check[name] > 0)
        .map(({ name, icon }) => (
          <ListRow
            key={name}
            leading={<IconCircle icon={icon} size={40} tone="warning" />}
            title={t(`openPoints.${name}.title`, { count: check[name] })}
            subtitle={t(`openPoints.${name}.effect`)}
          />
        ))}
      {check.stations.map(station => (
        <ListRow
          key={station.id}
          leading={<IconCircle icon={CloudOff} size={40} tone="warning" />}
          title={station.name}
          subtitle={describeStation(station)}
        />
      ))}
    </Card>
  );
}
