import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../../components/feedback/Toast';
import { ConfirmSheet } from '../../../components/sheets/ConfirmSheet';
import { useErrorMessage } from '../../../hooks/useErrorMessage';
import { useRevokeApiKeyMutation, type ApiKey } from '../../../redux/api';

interface RevokeApiKeySheetProps {
  apiKey: ApiKey;
  onClose(): void;
}

export function RevokeApiKeySheet({
  apiKey: { id, label },
  onClose,
}: RevokeApiKeySheetProps): ReactElement {
  const { t } = useTranslation('apiKeys');
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const [revokeApiKey, { isLoading, error }] = useRevokeApiKeyMutation();

  async function confirmRevocation(): Promise<void> {
    const result = await revokeApiKey({ id });
    if (!result.error) {
      showToast(t('revoke.done'));
      onClose();
    }
  }

  return (
    <ConfirmSheet
      title={t('revoke.title', { label })}
      description={t('revoke.description')}
      confirmLabel={t('revoke.confirm')}
      isDestructive
      isBusy={isLoading}
      errorMessage={error && getErrorMessage(error)}
      onConfirm={confirmRevocation}
      onClose={onClose}
    />
  );
}
