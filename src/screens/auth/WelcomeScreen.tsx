import Building from 'lucide-react-native/icons/building';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/buttons/Button';
import { Banner } from '../../components/feedback/Banner';
import { Glow } from '../../components/images/Glow';
import { Logo } from '../../components/images/Logo';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { Typography } from '../../components/text/Typography';
import { useAppSelector } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/types';
import { selectHasSessionExpired } from '../../redux/slices/sessionSlice';
import { spacing } from '../../themes';

export function WelcomeScreen({
  navigation,
}: ScreenProps<'Welcome'>): ReactElement {
  const { t } = useTranslation(['auth', 'errors']);
  const hasSessionExpired = useAppSelector(selectHasSessionExpired);

  return (
    <Screen>
      <ScrollContent contentContainerStyle={styles.content}>
        <View style={styles.brand}>
          <Glow size={440} />
          <Logo size={104} />
          <Typography role="heading" variant="display" style={styles.name}>
            {t('welcome.appName')}
          </Typography>
          {!hasSessionExpired && (
            <Typography color="textSecondary" align="center">
              {t('welcome.tagline')}
            </Typography>
          )}
        </View>
        <View style={styles.actions}>
          {hasSessionExpired && (
            <Banner tone="warning" message={t('errors:session_expired')} />
          )}
          <Button
            label={t('signIn.action')}
            onPress={() => navigation.navigate('SignIn')}
          />
          <Button
            label={t('createOrg.action')}
            variant="secondary"
            icon={Building}
            onPress={() => navigation.navigate('CreateOrg')}
          />
          <Button
            label={t('welcome.setUpStation')}
            variant="secondary"
            icon={Smartphone}
            onPress={() => navigation.navigate('StationSetup')}
          />
        </View>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.xl },
  brand: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xl,
  },
  name: { marginTop: spacing.xl },
  actions: { gap: spacing.md },
});
