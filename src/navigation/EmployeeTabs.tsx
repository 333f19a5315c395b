import CalendarDays from 'lucide-react-native/icons/calendar-days';
import House from 'lucide-react-native/icons/house';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ClockButton } from '../screens/employee/ClockButton';
import { HistoryScreen } from '../screens/employee/history/HistoryScreen';
import { TodayScreen } from '../screens/employee/today/TodayScreen';
import { CurvedTabs } from './CurvedTabs';
import type { ScreenProps } from './types';

export function EmployeeTabs({
  navigation,
}: ScreenProps<'EmployeeTabs'>): ReactElement {
  const { t } = useTranslation('employee');
  return (
    <CurvedTabs
      leftTab={{
        name: 'Today',
        label: t('tabs.today'),
        icon: House,
        component: TodayScreen,
      }}
      rightTab={{
        name: 'History',
        label: t('tabs.history'),
        icon: CalendarDays,
        component: HistoryScreen,
      }}
      onSelect={screen => navigation.navigate('EmployeeTabs', { screen })}
      centerButton={<ClockButton />}
    />
  );
}
