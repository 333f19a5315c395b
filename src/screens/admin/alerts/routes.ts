import type { ScreenMap } from '../../../navigation/types';
import { AlertSettingsScreen } from './AlertSettingsScreen';
import { AlertsScreen } from './AlertsScreen';

export type AlertsParamList = {
  Alerts: undefined;
  AlertSettings: undefined;
};

export const alertsScreens: ScreenMap<AlertsParamList> = {
  Alerts: AlertsScreen,
  AlertSettings: AlertSettingsScreen,
};
