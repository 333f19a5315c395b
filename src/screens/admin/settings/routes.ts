import type { ScreenMap } from '../../../navigation/types';
import { SettingsScreen } from './SettingsScreen';

export type SettingsParamList = {
  Settings: undefined;
};

export const settingsScreens: ScreenMap<SettingsParamList> = {
  Settings: SettingsScreen,
};
