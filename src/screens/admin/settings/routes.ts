import type { ScreenMap } from '../../../navigation/types';
import { AdminsScreen } from './AdminsScreen';
import { SettingsScreen } from './SettingsScreen';
import { SitesScreen } from './SitesScreen';

export type SettingsParamList = {
  Settings: undefined;
  Sites: undefined;
  Admins: undefined;
};

export const settingsScreens: ScreenMap<SettingsParamList> = {
  Settings: SettingsScreen,
  Sites: SitesScreen,
  Admins: AdminsScreen,
};
