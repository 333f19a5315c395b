import type { NavigatorScreenParams } from '@react-navigation/native';
import {
  alertsScreens,
  type AlertsParamList,
} from '../screens/admin/alerts/routes';
import {
  apiKeysScreens,
  type ApiKeysParamList,
} from '../screens/admin/apiKeys/routes';
import {
  correctionsScreens,
  correctionsTab,
  type CorrectionsParamList,
} from '../screens/admin/corrections/routes';
import { devicesTab } from '../screens/admin/devices/routes';
import {
  employeesScreens,
  employeesTab,
  type EmployeesParamList,
} from '../screens/admin/employees/routes';
import { liveTab } from '../screens/admin/live/routes';
import {
  reportsScreens,
  reportsTab,
  type ReportsParamList,
} from '../screens/admin/reports/routes';
import {
  rollCallScreens,
  type RollCallParamList,
} from '../screens/admin/rollCall/routes';
import {
  settingsScreens,
  type SettingsParamList,
} from '../screens/admin/settings/routes';
import {
  payPeriodsScreens,
  type PayPeriodsParamList,
} from '../screens/admin/payPeriods/routes';
import {
  shiftsScreens,
  type ShiftsParamList,
} from '../screens/admin/shifts/routes';
import {
  webhooksScreens,
  type WebhooksParamList,
} from '../screens/admin/webhooks/routes';
import type { AdminTab, AdminTabParamList, ScreenMap } from './types';

/** In display order. */
export const adminTabs: AdminTab[] = [
  liveTab,
  employeesTab,
  devicesTab,
  reportsTab,
  correctionsTab,
];

/** The screens that open above the tabs. */
type AreaParamList = AlertsParamList &
  ApiKeysParamList &
  RollCallParamList &
  WebhooksParamList &
  CorrectionsParamList &
  EmployeesParamList &
  PayPeriodsParamList &
  ShiftsParamList &
  ReportsParamList &
  SettingsParamList;

export const adminScreens: ScreenMap<AreaParamList> = {
  ...alertsScreens,
  ...apiKeysScreens,
  ...rollCallScreens,
  ...webhooksScreens,
  ...correctionsScreens,
  ...employeesScreens,
  ...payPeriodsScreens,
  ...shiftsScreens,
  ...reportsScreens,
  ...settingsScreens,
};

export type AdminParamList = AreaParamList & {
  AdminTabs: NavigatorScreenParams<AdminTabParamList> | undefined;
};
