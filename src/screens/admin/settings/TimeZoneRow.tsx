import Globe from 'lucide-react-native/icons/globe';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/lists/ListRow';
import { TimeZoneSheet } from '../../../components/sheets/TimeZoneSheet';
import { useAccount } from '../../../hooks/useAccount';
import { describeTimeZone } from '../../../utils/timeZones';
import { WorkdayChangeSheet } from './WorkdayChangeSheet';

export function TimeZoneRow(): ReactElement {
  const { t } = useTranslation(['settings', 'app']);
  const { timeZone } = useAccount().org;
  const [isPicking, setIsPicking] = useState(false);
  const [pickedTimeZone, setPickedTimeZone] = useState<string>();

  return (
    <>
      <ListRow
        title={t('app:timeZone.label')}
        icon={Globe}
        value={describeTimeZone(timeZone).city}
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <TimeZoneSheet
          selectedName={timeZone}
          onSelect={name =>
            setPickedTimeZone(name === timeZone ? undefined : name)
          }
          onClose={() => setIsPicking(false)}
        />
      )}
      {pickedTimeZone && (
        <WorkdayChangeSheet
          title={t('timeZone.confirmTitle', {
            city: describeTimeZone(pickedTimeZone).city,
          })}
          description={t('timeZone.confirmDescription')}
          confirmLabel={t('timeZone.confirm')}
          change={{ timeZone: pickedTimeZone }}
          onClose={() => setPickedTimeZone(undefined)}
        />
      )}
    </>
  );
}
