import ChartColumn from 'lucide-react-native/icons/chart-column';
import type { AdminTab, ScreenMap } from '../../../navigation/types';
import { ReportsScreen } from './ReportsScreen';
import { WorkDayScreen } from './WorkDayScreen';

export type ReportsParamList = {
  WorkDay: { employeeId: string; employeeName: string; workDate: string };
};

export const reportsScreens: ScreenMap<ReportsParamList> = {
  WorkDay: WorkDayScreen,
};

export const reportsTab: AdminTab = {
  name: 'Reports',
  component: ReportsScreen,
  icon: ChartColumn,
};
