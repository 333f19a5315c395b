import { useNavigation } from '@react-navigation/native';
import type { Alert, AlertSubject } from '../../../redux/api';
import { useOpenTab } from '../useOpenTab';

/** Returns a function that opens the screen on which an alert, or one of its subjects, is dealt with. */
export function useOpenAlert(): (alert: Alert, subject?: AlertSubject) => void {
  const navigation = useNavigation();
  const openTab = useOpenTab();

  function openEnrollments(): void {
    openTab({ screen: 'Employees', params: { view: 'pending' } });
  }

  return ({ kind, digest }, subject) => {
    switch (kind) {
      case 'station_offline':
      case 'station_clock':
        return openTab({
          screen: 'Devices',
          params: { deviceId: subject?.id ?? undefined },
        });
      case 'pin_lockout':
      case 'no_show':
        // Only the lockout of an unknown code has no employee.
        return subject?.id
          ? navigation.navigate('EmployeeDetail', { employeeId: subject.id })
          : openTab({ screen: 'Devices' });
      case 'enrollment_waiting':
        return openEnrollments();
      case 'digest':
        return digest?.reviewCount
          ? openTab({ screen: 'Corrections', params: { view: 'review' } })
          : openEnrollments();
    }
  };
}
