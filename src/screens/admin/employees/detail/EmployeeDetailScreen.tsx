import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../../components/buttons/IconButton';
import { ErrorState } from '../../../../components/feedback/ErrorState';
import { Skeleton } from '../../../../components/feedback/Skeleton';
import { Screen } from '../../../../components/layout/Screen';
import { TitleBar } from '../../../../components/layout/TitleBar';
import { useErrorMessage } from '../../../../hooks/useErrorMessage';
import type { ScreenProps } from '../../../../navigation/types';
import { useGetEmployeeQuery } from '../../../../redux/api';
import { EmployeeShiftRow } from '../../shifts/EmployeeShiftRow';
import { AccountAction } from './AccountAction';
import { EmployeeActions } from './EmployeeActions';
import { EmployeeSummary } from './EmployeeSummary';
import { MarkHistory } from './MarkHistory';

export function EmployeeDetailScreen({
  navigation,
  route,
}: ScreenProps<'EmployeeDetail'>): ReactElement {
  const { t } = useTranslation('common');
  const getErrorMessage = useErrorMessage();
  const {
    currentData: employee,
    error,
    refetch,
  } = useGetEmployeeQuery({ id: route.params.employeeId });

  if (!employee) {
    return (
      <Screen>
        <TitleBar onBack={navigation.goBack} />
        {error ? (
          <ErrorState message={getErrorMessage(error)} onRetry={refetch} />
        ) : (
          <Skeleton cardHeights={[180, 64]} rowCount={4} />
        )}
      </Screen>
    );
  }
  return (
    <Screen>
      <TitleBar
        onBack={navigation.goBack}
        actions={
          <IconButton
            icon={Pencil}
            label={t('edit')}
            onPress={() => navigation.navigate('EmployeeForm', { employee })}
          />
        }
      />
      <MarkHistory employeeId={employee.id}>
        <EmployeeSummary employee={employee} />
        <EmployeeActions employee={employee} />
        <EmployeeShiftRow employeeId={employee.id} />
        <AccountAction employee={employee} />
      </MarkHistory>
    </Screen>
  );
}
