import Smartphone from 'lucide-react-native/icons/smartphone';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/feedback/Banner';
import { Card } from '../../../components/layout/Card';
import { Section } from '../../../components/layout/Section';
import { ListRow } from '../../../components/lists/ListRow';
import { SwitchRow } from '../../../components/lists/SwitchRow';
import { useAccount } from '../../../hooks/useAccount';
import { useErrorMessage } from '../../../hooks/useErrorMessage';
import { useUpdateOrgMutation } from '../../../redux/api';
import { JoinCodeSheet } from './JoinCodeSheet';
import { OvernightRow } from './OvernightRow';

export function ClockingSection(): ReactElement {
  const { t } = useTranslation('settings');
  const getErrorMessage = useErrorMessage();
  const { org } = useAccount();
  const [updateOrg, { isLoading, error }] = useUpdateOrgMutation();
  const [isJoinCodeOpen, setIsJoinCodeOpen] = useState(false);

  return (
    <Section title={t('clocking')}>
      <Card isList>
        <OvernightRow />
        <SwitchRow
          title={t('employeeMode.title')}
          subtitle={t('employeeMode.subtitle')}
          icon={Smartphone}
          isOn={org.employeeModeAllowed}
          disabled={isLoading}
          onChange={employeeModeAllowed =>
            updateOrg({ updateOrgRequest: { employeeModeAllowed } })
          }
        />
        <ListRow
          title={t('joinCode.title')}
          subtitle={t('joinCode.subtitle')}
          icon={UserPlus}
          onPress={() => setIsJoinCodeOpen(true)}
        />
      </Card>
      {error && (
        <Banner
          tone="danger"
          message={t('employeeMode.failed', { reason: getErrorMessage(error) })}
        />
      )}
      {isJoinCodeOpen && (
        <JoinCodeSheet onClose={() => setIsJoinCodeOpen(false)} />
      )}
    </Section>
  );
}
