import type { NavigatorScreenParams } from '@react-navigation/native';
import {
  apiKeysScreens,
  type ApiKeysParamList,
} from '../screens/admin/apiKeys/routes';
import { devicesTab } from '../screens/admin/devices/routes';
import {
  settingsScreens,
  type SettingsParamList,
} from '../screens/admin/settings/routes';
import type { AdminTab, AdminTabParamList, ScreenMap } from './types';

/** In display order. */
export const adminTabs: AdminTab[] = [devicesTab];

/** The screens that open above the tabs. */
type AreaParamList = ApiKeysParamList & SettingsParamList;

export const adminScreens: ScreenMap<AreaParamList> = {
  ...apiKeysScreens,
  ...settingsScreens,
};

export type AdminParamList = AreaParamList & {
  AdminTabs: NavigatorScreenParams<AdminTabParamList> | undefined;
};
