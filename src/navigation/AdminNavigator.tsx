import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useUserConnection } from '../hooks/useUserConnection';
import { useRollCallSync } from '../screens/admin/rollCall/useRollCallSync';
import { adminScreens, adminTabs } from './adminRoutes';
import { AdminTabBar } from './AdminTabBar';
import { ScreenStack } from './ScreenStack';
import type { AdminTabParamList } from './types';

const Tabs = createBottomTabNavigator<AdminTabParamList>();
const screens = { AdminTabs, ...adminScreens };

export function AdminNavigator(): ReactElement {
  useUserConnection();
  useRollCallSync();
  return <ScreenStack screens={screens} />;
}

function AdminTabs(): ReactElement {
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={renderTabBar}
    >
      {adminTabs.map(({ name, component }) => (
        <Tabs.Screen key={name} name={name} component={component} />
      ))}
    </Tabs.Navigator>
  );
}

function renderTabBar(props: BottomTabBarProps): ReactElement {
  return <AdminTabBar {...props} />;
}
