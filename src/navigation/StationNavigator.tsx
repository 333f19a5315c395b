import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, type ReactElement } from 'react';
import { useOnForeground } from '../hooks/useOnForeground';
import { useServices } from '../hooks/useServices';
import { useAppSelector } from '../hooks/useStore';
import { selectStationProfile } from '../redux/slices/stationSlice';
import { StationHomeScreen } from '../screens/station/StationHomeScreen';
import { StationSetupScreen } from '../screens/station/StationSetupScreen';
import { StationStatusScreen } from '../screens/station/StationStatusScreen';
import type { StationRoutes } from './stationRoutes';

const Stack = createNativeStackNavigator<StationRoutes>();

/** Kiosk mode. The station's status decides the screen; there is no route out. */
export function StationNavigator(): ReactElement | null {
  const { station, platform } = useServices();
  const profile = useAppSelector(selectStationProfile);
  const session = station.getSession();

  useEffect(() => {
    platform.system.setKeepAwake(true);
    return () => platform.system.setKeepAwake(false);
  }, [platform]);
  useOnForeground(() => station.synchronize());

  if (!profile) {
    return null;
  }
  const { status, org } = profile;
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {session && org && status === 'active' ? (
        <Stack.Screen name="StationHome">
          {() => (
            <StationHomeScreen session={session} profile={profile} org={org} />
          )}
        </Stack.Screen>
      ) : (
        <Stack.Screen name="StationStatus">
          {() => <StationStatusScreen profile={profile} />}
        </Stack.Screen>
      )}
      {status === 'revoked' && (
        <Stack.Screen name="StationSetupAgain" component={StationSetupScreen} />
      )}
    </Stack.Navigator>
  );
}
