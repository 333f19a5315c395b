import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../../components/sheets/ConfirmSheet';
import { useErrorMessage } from '../../../hooks/useErrorMessage';
import { useRemoveShiftMutation, type Shift } from '../../../redux/api';

interface RemoveShiftSheetProps {
  shift: Shift;
  onRemoved(): void;
  onClose(): void;
}

export function RemoveShiftSheet({
  shift,
  onRemoved,
  onClose,
}: RemoveShiftSheetProps): ReactElement {
  const { t } = useTranslation('shifts');
  const getErrorMessage = useErrorMessage();
  const [removeShift, { isLoading, error }] = useRemoveShiftMutation();

  async function confirmRemoval(): Promise<void> {
    const result = await removeShift({ id: shift.id });
    if (!result.error) {
      onRemoved();
    }
  }

  return (
    <ConfirmSheet
      title={t('remove.title', { name: shift.name })}
      description={t('remove.description', { count: shift.employeeCount })}
      confirmLabel={t('remove.confirm')}
      isDestructive
      isBusy={isLoading}
      errorMessage={error && getErrorMessage(error)}
      onConfirm={confirmRemoval}
      onClose={onClose}
    />
  );
}
