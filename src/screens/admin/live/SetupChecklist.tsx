import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../../components/feedback/Toast';
import { Icon } from '../../../components/images/Icon';
import { Card } from '../../../components/layout/Card';
import { Section } from '../../../components/layout/Section';
import { ListRow } from '../../../components/lists/ListRow';
import { useAccount } from '../../../hooks/useAccount';
import { useListDevicesQuery, type Device } from '../../../redux/api';
import { PairStationSheet } from '../devices/PairStationSheet';
import { OvernightRow } from '../settings/OvernightRow';
import { useOpenTab } from '../useOpenTab';

/** The first-run steps. Hidden once there are employees and a way to clock in. */
export function SetupChecklist({
  hasEmployees,
}: {
  hasEmployees: boolean;
}): ReactElement {
  const { t } = useTranslation(['live', 'devices']);
  const openTab = useOpenTab();
  const showToast = useToast();
  const [isPairing, setIsPairing] = useState(false);
  const { employeeModeAllowed } = useAccount().org;
  const { hasStation } = useListDevicesQuery(
    {},
    {
      selectFromResult: ({ data }) => ({
        hasStation: data && data.items.length > 0,
      }),
    },
  );
  const needsStation = hasStation === false && !employeeModeAllowed;

  function handlePaired({ id, name, status }: Device): void {
    setIsPairing(false);
    if (status === 'pairing') {
      openTab({ screen: 'Devices', params: { deviceId: id } });
    } else {
      showToast(t('devices:pair.paired', { name }));
    }
  }

  const steps = [
    {
      key: 'employees',
      isDone: hasEmployees,
      onPress: () => openTab({ screen: 'Employees' }),
    },
    { key: 'station', isDone: hasStation, onPress: () => setIsPairing(true) },
  ] as const;

  // The sheet is outside the condition, because the pairing that it awaits hides the steps.
  return (
    <>
      {(!hasEmployees || needsStation) && (
        <Section title={t('setup.title')}>
          <Card isList>
            {steps.map(({ key, isDone, onPress }) => (
              <ListRow
                key={key}
                title={t(`setup.${key}.title`)}
                subtitle={isDone ? t('setup.done') : t(`setup.${key}.subtitle`)}
                leading={
                  <Icon
                    icon={isDone ? CircleCheck : Circle}
                    color={isDone ? 'success' : 'textSecondary'}
                  />
                }
                onPress={onPress}
              />
            ))}
            <OvernightRow />
          </Card>
        </Section>
      )}
      {isPairing && (
        <PairStationSheet
          onPaired={handlePaired}
          onClose={() => setIsPairing(false)}
        />
      )}
    </>
  );
}
