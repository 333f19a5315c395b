import { ClockScreen } from '../screens/employee/ClockScreen';
import { EnrollmentScreen } from '../screens/employee/enrollment/EnrollmentScreen';
import { ChangePinScreen } from '../screens/employee/profile/ChangePinScreen';
import { ProfileScreen } from '../screens/employee/profile/ProfileScreen';
import { UnlinkedProfileScreen } from '../screens/employee/profile/UnlinkedProfileScreen';
import { EmployeeTabs } from './EmployeeTabs';
import type { ScreenMap } from './types';

type EnrollmentParamList = {
  Enrollment: undefined;
  UnlinkedProfile: undefined;
};

type HomeParamList = {
  EmployeeTabs: { screen: string } | undefined;
  Clock: undefined;
  Profile: undefined;
  ChangePin: undefined;
};

export type EmployeeParamList = EnrollmentParamList & HomeParamList;

/** For an account that is not linked to an employee yet. */
export const enrollmentScreens: ScreenMap<EnrollmentParamList> = {
  Enrollment: EnrollmentScreen,
  UnlinkedProfile: UnlinkedProfileScreen,
};

export const homeScreens: ScreenMap<HomeParamList> = {
  EmployeeTabs,
  Clock: ClockScreen,
  Profile: ProfileScreen,
  ChangePin: ChangePinScreen,
};
