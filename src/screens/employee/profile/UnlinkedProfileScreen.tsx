import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../../components/layout/Screen';
import { ScrollContent } from '../../../components/layout/ScrollContent';
import { TitleBar } from '../../../components/layout/TitleBar';
import type { ScreenProps } from '../../../navigation/types';
import { AccountSection } from '../../account/AccountSection';
import { PreferencesSection } from '../../account/PreferencesSection';
import { PrivacySection } from '../../account/PrivacySection';
import { DeleteAccountRow } from './DeleteAccountRow';

/** The settings of an account whose enrollment has not been approved. */
export function UnlinkedProfileScreen({
  navigation,
}: ScreenProps<'UnlinkedProfile'>): ReactElement {
  const { t } = useTranslation('app');
  return (
    <Screen>
      <TitleBar title={t('settings')} onBack={navigation.goBack} />
      <ScrollContent>
        <PreferencesSection />
        <AccountSection />
        <PrivacySection>
          <DeleteAccountRow />
        </PrivacySection>
      </ScrollContent>
    </Screen>
  );
}
