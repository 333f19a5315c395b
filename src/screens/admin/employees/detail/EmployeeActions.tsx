import { useNavigation } from '@react-navigation/native';
import KeyRound from 'lucide-react-native/icons/key-round';
import Plus from 'lucide-react-native/icons/plus';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserX from 'lucide-react-native/icons/user-x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ActionTile,
  ActionTileRow,
} from '../../../../components/buttons/ActionTile';
import { ConfirmSheet } from '../../../../components/sheets/ConfirmSheet';
import { useErrorMessage } from '../../../../hooks/useErrorMessage';
import {
  useResetEmployeePinMutation,
  useUpdateEmployeeMutation,
  type Employee,
} from '../../../../redux/api';
import { TemporaryPinSheet } from '../TemporaryPinSheet';

type StatusAction = 'deactivate' | 'reactivate';

interface ActionSheetProps {
  employee: Employee;
  onClose(): void;
}

/** The actions on an approved employee. */
export function EmployeeActions({
  employee,
}: {
  employee: Employee;
}): ReactElement | null {
  const { t } = useTranslation(['employees', 'corrections']);
  const navigation = useNavigation();
  const [openAction, setOpenAction] = useState<StatusAction | 'resetPin'>();
  const closeSheet = (): void => setOpenAction(undefined);
  const isActive = employee.status === 'active';
  const statusAction = isActive ? 'deactivate' : 'reactivate';

  if (!isActive && employee.status !== 'inactive') {
    return null;
  }
  return (
    <ActionTileRow>
      <ActionTile
        icon={KeyRound}
        label={t('resetPin.action')}
        onPress={() => setOpenAction('resetPin')}
      />
      <ActionTile
        icon={Plus}
        label={t('corrections:actions.add')}
        onPress={() =>
          navigation.navigate('CorrectMark', {
            action: 'add',
            employee: { id: employee.id, name: employee.name },
          })
        }
      />
      <ActionTile
        icon={isActive ? UserX : UserCheck}
        label={t(`${statusAction}.action`)}
        onPress={() => setOpenAction(statusAction)}
      />
      {openAction === 'resetPin' && (
        <ResetPinSheet employee={employee} onClose={closeSheet} />
      )}
      {(openAction === 'deactivate' || openAction === 'reactivate') && (
        <StatusSheet
          employee={employee}
          action={openAction}
          onClose={closeSheet}
        />
      )}
    </ActionTileRow>
  );
}

function ResetPinSheet({ employee, onClose }: ActionSheetProps): ReactElement {
  const { t } = useTranslation('employees');
  const getErrorMessage = useErrorMessage();
  const [resetPin, { data, error, isLoading }] = useResetEmployeePinMutation();

  if (data) {
    return (
      <TemporaryPinSheet
        issuedPin={{ ...employee, ...data }}
        onClose={onClose}
      />
    );
  }
  return (
    <ConfirmSheet
      title={t('resetPin.title')}
      description={t('resetPin.description', { name: employee.name })}
      confirmLabel={t('resetPin.action')}
      isBusy={isLoading}
      errorMessage={error && getErrorMessage(error)}
      onConfirm={() => resetPin({ id: employee.id })}
      onClose={onClose}
    />
  );
}

function StatusSheet({
  employee,
  action,
  onClose,
}: ActionSheetProps & { action: StatusAction }): ReactElement {
  const { t } = useTranslation('employees');
  const getErrorMessage = useErrorMessage();
  const [updateEmployee, { error, isLoading }] = useUpdateEmployeeMutation();

  async function changeStatus(): Promise<void> {
    const status = action === 'deactivate' ? 'inactive' : 'active';
    const result = await updateEmployee({
      id: employee.id,
      updateEmployeeRequest: { status },
    });
    if (!result.error) {
      onClose();
    }
  }

  return (
    <ConfirmSheet
      title={t(`${action}.title`)}
      description={t(`${action}.description`, { name: employee.name })}
      confirmLabel={t(`${action}.action`)}
      isDestructive={action === 'deactivate'}
      isBusy={isLoading}
      errorMessage={error && getErrorMessage(error)}
      onConfirm={changeStatus}
      onClose={onClose}
    />
  );
}
