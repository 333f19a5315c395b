import { useNavigation, type NavigationProp } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Users from 'lucide-react-native/icons/users';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { Button } from '../../components/buttons/Button';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { useAndroidBackButton } from '../../hooks/useAndroidBackButton';
import { useServices } from '../../hooks/useServices';
import type { StationRoutes } from '../../navigation/stationRoutes';
import type { StationProfile } from '../../services/station/station-binding';
import { useThemeColors } from '../../themes';
import { KioskExitSheet } from './KioskExitSheet';
import { StationHeader } from './StationHeader';
import { useIdleTimer } from './useIdleTimer';

const appearances = {
  pairing: { icon: ShieldCheck, tone: 'warning' },
  // An active station is here until its roster has loaded.
  active: { icon: Users, tone: 'success' },
  disabled: { icon: Ban, tone: 'danger' },
  revoked: { icon: Ban, tone: 'danger' },
} as const;

/** Says why the station cannot take marks. */
export function StationStatusScreen({
  profile: { status, siteName, deviceName },
}: {
  profile: StationProfile;
}): ReactElement {
  const { t } = useTranslation(['station', 'common']);
  const colors = useThemeColors();
  const { station } = useServices();
  const navigation = useNavigation<NavigationProp<StationRoutes>>();
  const [isExitOpen, setIsExitOpen] = useState(false);
  const closeExit = useCallback(() => setIsExitOpen(false), []);
  const restartIdleTimer = useIdleTimer(closeExit);

  useAndroidBackButton(() =>
    navigation.navigate('StationStatus', undefined, { pop: true }),
  );

  function openExit(): void {
    // An unconfirmed or revoked station cannot check a password, and has a button instead.
    if (status === 'active' || status === 'disabled') {
      restartIdleTimer();
      setIsExitOpen(true);
    }
  }

  return (
    <Screen isFullWidth>
      <StationHeader siteName={siteName} onLongPress={openExit} />
      <ScrollContent>
        <EmptyState
          {...appearances[status]}
          title={t(`status.${status}.title`)}
          description={t(`status.${status}.description`, { deviceName })}
        >
          {(status === 'pairing' || status === 'active') && (
            <ActivityIndicator
              aria-label={t('common:loading')}
              color={colors.success}
            />
          )}
          {status === 'pairing' && (
            <Button
              label={t('common:cancel')}
              variant="link"
              onPress={() => station.unbindDevice()}
            />
          )}
          {status === 'revoked' && (
            <>
              <Button
                label={t('status.setUpAgain')}
                onPress={() => navigation.navigate('StationSetupAgain')}
              />
              <Button
                label={t('exit.title')}
                variant="link"
                onPress={() => station.unbindDevice()}
              />
            </>
          )}
        </EmptyState>
      </ScrollContent>
      {isExitOpen && (
        <KioskExitSheet onActivity={restartIdleTimer} onClose={closeExit} />
      )}
    </Screen>
  );
}
