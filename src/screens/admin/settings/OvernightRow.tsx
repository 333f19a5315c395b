import Moon from 'lucide-react-native/icons/moon';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SwitchRow } from '../../../components/lists/SwitchRow';
import { useAccount } from '../../../hooks/useAccount';
import { WorkdayChangeSheet } from './WorkdayChangeSheet';

/** The switch "Shifts can run past midnight", with its confirmation. */
export function OvernightRow(): ReactElement {
  const { t } = useTranslation('settings');
  const { overnightEnabled } = useAccount().org;
  const [action, setAction] = useState<'enable' | 'disable'>();

  return (
    <>
      <SwitchRow
        title={t('overnight.title')}
        subtitle={t('overnight.subtitle')}
        icon={Moon}
        isOn={overnightEnabled}
        onChange={isOn => setAction(isOn ? 'enable' : 'disable')}
      />
      {action && (
        <WorkdayChangeSheet
          title={t(`overnight.${action}.title`)}
          description={t(`overnight.${action}.description`)}
          confirmLabel={t(`overnight.${action}.confirm`)}
          change={{ overnightEnabled: action === 'enable' }}
          onClose={() => setAction(undefined)}
        />
      )}
    </>
  );
}
