import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import type { IconComponent } from '../components/images/Icon';
import type { CorrectionsView } from '../screens/admin/corrections/CorrectionsScreen';
import type { EmployeesView } from '../screens/admin/employees/EmployeesScreen';
import type { AdminParamList } from './adminRoutes';
import type { AuthParamList } from './authRoutes';
import type { EmployeeParamList } from './employeeRoutes';

/** Every stack route. Names are unique across navigators, of which one is mounted. */
export type AppParamList = AuthParamList & AdminParamList & EmployeeParamList;

export type ScreenProps<Name extends keyof AppParamList> =
  NativeStackScreenProps<AppParamList, Name>;

/** The screen of each route in an area's `ParamList`. */
export type ScreenMap<ParamList> = {
  [Name in keyof ParamList & keyof AppParamList]: ComponentType<
    ScreenProps<Name>
  >;
};

export type AdminTabParamList = {
  Live: undefined;
  Employees: { view: EmployeesView } | undefined;
  /** `deviceId` opens that station's sheet. */
  Devices: { deviceId: string | undefined } | undefined;
  Reports: undefined;
  Corrections: { view: CorrectionsView } | undefined;
};

export interface AdminTab {
  name: keyof AdminTabParamList;
  component: ComponentType;
  icon: IconComponent;
  /** Drawn over the icon's corner. */
  badge?: ComponentType;
}

// Types `useNavigation()` everywhere.
declare global {
  namespace ReactNavigation {
    interface RootParamList extends AppParamList {}
  }
}
