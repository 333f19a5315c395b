import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../../components/images/Icon';
import { Card } from '../../../components/layout/Card';
import { Section } from '../../../components/layout/Section';
import { ListRow } from '../../../components/lists/ListRow';
import { useAccount } from '../../../hooks/useAccount';
import { useListDevicesQuery } from '../../../redux/api';
import { OvernightRow } from '../settings/OvernightRow';
import { useOpenTab } from '../useOpenTab';

/** The first-run steps. Hidden once there are employees and a way to clock in. */
export function SetupChecklist({
  hasEmployees,
}: {
  hasEmployees: boolean;
}): ReactElement | null {
  const { t } = useTranslation('live');
  const openTab = useOpenTab();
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
  if (hasEmployees && !needsStation) {
    return null;
  }

  const steps = [
    { tab: 'Employees', key: 'employees', isDone: hasEmployees },
    { tab: 'Devices', key: 'station', isDone: hasStation },
  ] as const;

  return (
    <Section title={t('setup.title')}>
      <Card isList>
        {steps.map(({ tab, key, isDone }) => (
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
            onPress={() => openTab({ screen: tab })}
          />
        ))}
        <OvernightRow />
      </Card>
    </Section>
  );
}
