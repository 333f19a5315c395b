import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import Mail from 'lucide-react-native/icons/mail';
import Unlink from 'lucide-react-native/icons/unlink';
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
import { UnlinkAccountSheet } from './UnlinkAccountSheet';

/** "Reset password" and "Unlink account" for an employee with an account, or "Invite" for one who can be e-mailed. */
export function AccountAction({
  employee,
}: {
  employee: Employee;
}): ReactElement {
  const { t } = useTranslation('accountMail');
  const { currentData: account } = useGetEmployeeAccountQuery({
    id: employee.id,
  });
  const [openSheet, setOpenSheet] = useState<'resetPassword' | 'invite'>();
  const closeSheet = (): void => setOpenSheet(undefined);
  const [emailToUnlink, setEmailToUnlink] = useState<string>();
  const accountEmail = account?.email;
  const canInvite =
    accountEmail === null &&
    employee.email !== null &&
    employee.status === 'active';

  // The sheets are outside the cards, so the temporary PIN outlasts the account's card.
  return (
    <>
      {canInvite && (
        <Card isList>
          <ListRow
            icon={Mail}
            title={t('invite.action')}
            subtitle={t('invite.noAccount')}
            onPress={() => setOpenSheet('invite')}
          />
        </Card>
      )}
      {accountEmail && (
        <Card isList>
          <ListRow
            icon={LockKeyhole}
            title={t('resetPassword.action')}
            subtitle={accountEmail}
            onPress={() => setOpenSheet('resetPassword')}
          />
          <ListRow
            icon={Unlink}
            title={t('unlink.action')}
            subtitle={t('unlink.hint')}
            onPress={() => setEmailToUnlink(accountEmail)}
          />
        </Card>
      )}
      {openSheet === 'invite' && (
        <InviteSheet employee={employee} onClose={closeSheet} />
      )}
      {openSheet === 'resetPassword' && (
        <ResetPasswordSheet employee={employee} onClose={closeSheet} />
      )}
      {emailToUnlink && (
        <UnlinkAccountSheet
          employee={employee}
          accountEmail={emailToUnlink}
          onClose={() => setEmailToUnlink(undefined)}
        />
      )}
    </>
  );
}
