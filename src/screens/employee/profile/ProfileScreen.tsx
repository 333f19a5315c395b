import Building from 'lucide-react-native/icons/building-2';
import Hash from 'lucide-react-native/icons/hash';
import KeyRound from 'lucide-react-native/icons/key-round';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../../components/feedback/Badge';
import { Avatar } from '../../../components/images/Avatar';
import { Card } from '../../../components/layout/Card';
import { Screen } from '../../../components/layout/Screen';
import { ScrollContent } from '../../../components/layout/ScrollContent';
import { TitleBar } from '../../../components/layout/TitleBar';
import { ListRow } from '../../../components/lists/ListRow';
import { Typography } from '../../../components/text/Typography';
import { useAccount } from '../../../hooks/useAccount';
import { usePhotoSource } from '../../../hooks/usePhotoSource';
import { useSiteName } from '../../../hooks/useSiteName';
import type { ScreenProps } from '../../../navigation/types';
import { spacing } from '../../../themes';
import { AccountSection } from '../../account/AccountSection';
import { PreferencesSection } from '../../account/PreferencesSection';
import { PrivacySection } from '../../account/PrivacySection';
import { useAttendance } from '../AttendanceProvider';
import { DeleteAccountRow } from './DeleteAccountRow';

export function ProfileScreen({
  navigation,
}: ScreenProps<'Profile'>): ReactElement {
  const { t } = useTranslation(['employee', 'employees']);
  const { org } = useAccount();
  const { employee, unsentMarks } = useAttendance();
  const thumbnail = usePhotoSource(employee.photoRef);
  const photo = usePhotoSource(employee.photoRef, 'full') ?? thumbnail;
  const siteName = useSiteName(employee.siteId);
  const isActive = employee.status === 'active';

  return (
    <Screen>
      <TitleBar title={t('profile.title')} onBack={navigation.goBack} />
      <ScrollContent>
        <View style={styles.identity}>
          <Avatar name={employee.name} photo={photo} size={88} />
          <Typography variant="heading" align="center">
            {employee.name}
          </Typography>
          {!isActive && (
            <Badge
              label={t(`employees:status.${employee.status}`)}
              tone="warning"
            />
          )}
        </View>
        <Card isList>
          <ListRow
            icon={Hash}
            title={t('employees:fields.code')}
            value={employee.code}
          />
          <ListRow
            icon={MapPin}
            title={t('employees:fields.site')}
            value={siteName}
          />
          <ListRow icon={Building} title={t('profile.org')} value={org.name} />
        </Card>
        <PreferencesSection />
        <AccountSection
          signOutWarning={
            unsentMarks.length > 0
              ? t('profile.unsentWarning', { count: unsentMarks.length })
              : undefined
          }
        >
          {isActive && (
            <ListRow
              icon={KeyRound}
              title={t('pin.change')}
              onPress={() => navigation.navigate('ChangePin')}
            />
          )}
        </AccountSection>
        <PrivacySection>
          <DeleteAccountRow unsentMarkCount={unsentMarks.length} />
        </PrivacySection>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: spacing.sm },
});
