import { useNavigation } from '@react-navigation/native';
import type { Mark } from '../../../redux/api';

/** Returns a function that opens the day to which a mark belongs. */
export function useOpenWorkDay(): (mark: Mark) => void {
  const navigation = useNavigation();
  return ({ employeeId, employeeName, workDate }) =>
    navigation.navigate('WorkDay', { employeeId, employeeName, workDate });
}
