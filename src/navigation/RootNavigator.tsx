import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { NavigationContainer, useTheme } from '@react-navigation/native';
import type { ComponentType, ReactElement } from 'react';
import { useAppSelector } from '../hooks/useStore';
import { usePlatform } from '../platform/PlatformContext';
import type { RootState } from '../redux/rootReducer';
import { selectRole } from '../redux/slices/sessionSlice';
import { selectIsStationMode } from '../redux/slices/stationSlice';
import { AdminNavigator } from './AdminNavigator';
import { authScreens } from './authRoutes';
import { EmployeeNavigator } from './EmployeeNavigator';
import { ScreenStack } from './ScreenStack';
import { StationNavigator } from './StationNavigator';

const navigators = {
  auth: AuthNavigator,
  admin: AdminNavigator,
  employee: EmployeeNavigator,
  station: StationNavigator,
} satisfies Record<string, ComponentType>;

function selectNavigatorName(state: RootState): keyof typeof navigators {
  if (selectIsStationMode(state)) {
    return 'station';
  }
  return selectRole(state) ?? 'auth';
}

function AuthNavigator(): ReactElement {
  return <ScreenStack screens={authScreens} />;
}

export function RootNavigator(): ReactElement {
  const navigatorName = useAppSelector(selectNavigatorName);
  const Navigator = navigators[navigatorName];
  const theme = useTheme();
  const { system } = usePlatform();

  // The key drops the previous role's history and open sheets along with its screens.
  return (
    <BottomSheetModalProvider key={navigatorName}>
      <NavigationContainer
        theme={theme}
        onReady={() => system.hideSplashScreen()}
      >
        <Navigator />
      </NavigationContainer>
    </BottomSheetModalProvider>
  );
}
