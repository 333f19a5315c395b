import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../components/feedback/Toast';
import { useAccount } from '../hooks/useAccount';
import { useUserConnection } from '../hooks/useUserConnection';
import { AttendanceProvider } from '../screens/employee/AttendanceProvider';
import { enrollmentScreens, homeScreens } from './employeeRoutes';
import { ScreenStack } from './ScreenStack';

/** Enrollment until the account is linked to an employee, then that employee's home. */
export function EmployeeNavigator(): ReactElement {
  const { t } = useTranslation('enrollment');
  const showToast = useToast();
  const { employee } = useAccount();
  const isApprovalAnnounced = useRef(employee !== null);
  useUserConnection();

  useEffect(() => {
    if (employee && !isApprovalAnnounced.current) {
      isApprovalAnnounced.current = true;
      showToast(t('approved'));
    }
  }, [employee, showToast, t]);

  if (!employee) {
    return <ScreenStack screens={enrollmentScreens} />;
  }
  return (
    <AttendanceProvider employee={employee}>
      <ScreenStack screens={homeScreens} />
    </AttendanceProvider>
  );
}
