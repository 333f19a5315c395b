import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../../../components/sheets/ConfirmSheet';
import { useErrorMessage } from '../../../../hooks/useErrorMessage';
import {
  useUnlinkEmployeeAccountMutation,
  type Employee,
} from '../../../../redux/api';
import { TemporaryPinSheet } from '../TemporaryPinSheet';

interface UnlinkAccountSheetProps {
  employee: Employee;
  accountEmail: string;
  onClose(): void;
}

export function UnlinkAccountSheet({
  employee,
  accountEmail,
  onClose,
}: UnlinkAccountSheetProps): ReactElement {
  const { t } = useTranslation('accountMail');
  const getErrorMessage = useErrorMessage();
  const [unlinkAccount, { data: issued, error, isLoading }] =
    useUnlinkEmployeeAccountMutation();

  if (issued) {
    return (
      <TemporaryPinSheet
        issuedPin={{ ...employee, ...issued }}
        onClose={onClose}
      />
    );
  }
  return (
    <ConfirmSheet
      title={t('unlink.title')}
      description={t('unlink.description', {
        name: employee.name,
        email: accountEmail,
      })}
      confirmLabel={t('unlink.action')}
      isDestructive
      isBusy={isLoading}
      errorMessage={error && getErrorMessage(error)}
      onConfirm={() => unlinkAccount({ id: employee.id })}
      onClose={onClose}
    />
  );
}
