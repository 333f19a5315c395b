import Users from 'lucide-react-native/icons/users';
import type { AdminTab, ScreenMap } from '../../../navigation/types';
import type { Employee } from '../../../redux/api';
import { EmployeeDetailScreen } from './detail/EmployeeDetailScreen';
import { EmployeeFormScreen } from './EmployeeFormScreen';
import { EmployeesScreen } from './EmployeesScreen';
import { ImportScreen } from './import/ImportScreen';

export type EmployeesParamList = {
  EmployeeDetail: { employeeId: string };
  /** Edits `employee`, or adds one without it. */
  EmployeeForm: { employee: Employee } | undefined;
  ImportEmployees: undefined;
};

export const employeesScreens: ScreenMap<EmployeesParamList> = {
  EmployeeDetail: EmployeeDetailScreen,
  EmployeeForm: EmployeeFormScreen,
  ImportEmployees: ImportScreen,
};

export const employeesTab: AdminTab = {
  name: 'Employees',
  component: EmployeesScreen,
  icon: Users,
};
