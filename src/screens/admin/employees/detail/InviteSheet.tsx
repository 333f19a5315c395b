import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../../../components/feedback/Toast';
import { ConfirmSheet } from '../../../../components/sheets/ConfirmSheet';
import { useAppLanguage } from '../../../../hooks/useAppLanguage';
import { useErrorMessage } from '../../../../hooks/useErrorMessage';
import {
  useGetMailStatusQuery,
  useInviteEmployeeMutation,
  type Employee,
} from '../../../../redux/api';
import { isApiError } from '../../../../services/http';
import { JoinCodeSheet } from '../../settings/JoinCodeSheet';

interface InviteSheetProps {
  employee: Employee;
  onClose(): void;
}

export function InviteSheet({
  employee,
  onClose,
}: InviteSheetProps): ReactElement {
  const { t } = useTranslation('accountMail');
  const getErrorMessage = useErrorMessage();
  const showToast = useToast();
  const language = useAppLanguage();
  const mailStatus = useGetMailStatusQuery();
  const [inviteEmployee, { error, isLoading }] = useInviteEmployeeMutation();
  const [isShowingJoinCode, setIsShowingJoinCode] = useState(false);
  const { id, name, email } = employee;
  const errorMessage =
    isApiError(error) && error.code === 'rate_limited'
      ? t('invite.limitReached')
      : error && getErrorMessage(error);

  async function sendInvitation(): Promise<void> {
    const result = await inviteEmployee({
      id,
      invitationRequest: { language },
    });
    if (!result.error) {
      showToast(t('invite.sent'));
      onClose();
    }
  }

  if (isShowingJoinCode) {
    return <JoinCodeSheet onClose={onClose} />;
  }
  if (mailStatus.data?.isConfigured === false) {
    return (
      <ConfirmSheet
        title={t('mailMissing')}
        description={t('invite.mailMissing', { name })}
        confirmLabel={t('invite.showJoinCode')}
        onConfirm={() => setIsShowingJoinCode(true)}
        onClose={onClose}
      />
    );
  }
  return (
    <ConfirmSheet
      title={t('invite.title')}
      description={t('invite.description', { name, email })}
      confirmLabel={t('invite.send')}
      isBusy={isLoading}
      errorMessage={errorMessage}
      onConfirm={sendInvitation}
      onClose={onClose}
    />
  );
}
