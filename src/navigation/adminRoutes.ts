import type { NavigatorScreenParams } from '@react-navigation/native';
import { devicesTab } from '../screens/admin/devices/routes';
import {
  settingsScreens,
  type SettingsParamList,
} from '../screens/admin/settings/routes';
import type { AdminTab, AdminTabParamList, ScreenMap } from './types';

/** In display order. */
export const adminTabs: AdminTab[] = [devicesTab];

/** The screens that open above the tabs. */
type AreaParamList = SettingsParamList;

export const adminScreens: ScreenMap<AreaParamList> = {
  ...settingsScreens,
};

export type AdminParamList = AreaParamList & {
  AdminTabs: NavigatorScreenParams<AdminTabParamList> | undefined;
};
