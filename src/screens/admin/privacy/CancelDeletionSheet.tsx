import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/buttons/Button';
import { Banner } from '../../../components/feedback/Banner';
import { useToast } from '../../../components/feedback/Toast';
import { Sheet } from '../../../components/sheets/Sheet';
import { useErrorMessage } from '../../../hooks/useErrorMessage';
import { useCancelOrgDeletionMutation } from '../../../redux/api';

/** Not a ConfirmSheet, whose "Cancel" would read as cancelling the deletion. */
export function CancelDeletionSheet({
  onClose,
}: {
  onClose(): void;
}): ReactElement {
  const { t } = useTranslation(['privacy', 'common']);
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const [cancelDeletion, { isLoading, error }] = useCancelOrgDeletionMutation();

  async function keepOrg(): Promise<void> {
    const result = await cancelDeletion();
    if (!result.error) {
      showToast(t('deleteOrg.undone'));
      onClose();
    }
  }

  return (
    <Sheet
      title={t('deleteOrg.undoTitle')}
      description={t('deleteOrg.undoDescription')}
      onClose={onClose}
    >
      {error && <Banner tone="danger" message={getErrorMessage(error)} />}
      <Button
        label={t('deleteOrg.keep')}
        isBusy={isLoading}
        onPress={keepOrg}
      />
      <Button label={t('common:close')} variant="secondary" onPress={onClose} />
    </Sheet>
  );
}
