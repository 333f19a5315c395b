import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import Mail from 'lucide-react-native/icons/mail';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../../components/layout/Card';
import { ListRow } from '../../../../components/lists/ListRow';
import {
  useGetEmployeeAccountQuery,
  type Employee,
} from '../../../../redux/api';
import { InviteSheet } from './InviteSheet';
import { ResetPasswordSheet } from './ResetPasswordSheet';

/** "Reset password" for an employee with an account, or "Invite" for one who can be e-mailed. */
export function AccountAction({
  employee,
}: {
  employee: Employee;
}): ReactElement | null {
  const { t } = useTranslation('accountMail');
  const { currentData: account } = useGetEmployeeAccountQuery({
    id: employee.id,
  });
  const [openSheet, setOpenSheet] = useState<'resetPassword' | 'invite'>();
  const closeSheet = (): void => setOpenSheet(undefined);
  const canInvite = employee.email !== null && employee.status === 'active';

  if (!account || (account.email === null && !canInvite)) {
    return null;
  }
  const action = account.email === null ? 'invite' : 'resetPassword';
  return (
    <Card isList>
      <ListRow
        icon={action === 'invite' ? Mail : LockKeyhole}
        title={t(`${action}.action`)}
        subtitle={account.email ?? t('invite.noAccount')}
        onPress={() => setOpenSheet(action)}
      />
      {openSheet === 'invite' && (
        <InviteSheet employee={employee} onClose={closeSheet} />
      )}
      {openSheet === 'resetPassword' && (
        <ResetPasswordSheet employee={employee} onClose={closeSheet} />
      )}
    </Card>
  );
}
