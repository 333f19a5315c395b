import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../../components/layout/Screen';
import { ScrollContent } from '../../../components/layout/ScrollContent';
import { TitleBar } from '../../../components/layout/TitleBar';
import type { ScreenProps } from '../../../navigation/types';
import { AccountSection } from '../../account/AccountSection';
import { PreferencesSection } from '../../account/PreferencesSection';
import { PrivacySection } from '../../account/PrivacySection';
import { DeleteOrgRow } from '../privacy/DeleteOrgRow';
import { OrgDeletionBanner } from '../privacy/OrgDeletionBanner';
import { PhotoRetentionRow } from '../privacy/PhotoRetentionRow';
import { ClockingSection } from './ClockingSection';
import { OrgSection } from './OrgSection';
import { ShiftsAndPaySection } from './ShiftsAndPaySection';

export function SettingsScreen({
  navigation,
}: ScreenProps<'Settings'>): ReactElement {
  const { t } = useTranslation('app');
  return (
    <Screen>
      <TitleBar title={t('settings')} onBack={navigation.goBack} />
      <OrgDeletionBanner />
      <ScrollContent>
        <OrgSection />
        <ClockingSection />
        <ShiftsAndPaySection />
        <PreferencesSection />
        <AccountSection />
        <PrivacySection>
          <PhotoRetentionRow />
          <DeleteOrgRow />
        </PrivacySection>
      </ScrollContent>
    </Screen>
  );
}
