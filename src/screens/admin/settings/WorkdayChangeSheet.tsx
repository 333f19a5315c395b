import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/feedback/Banner';
import { ConfirmSheet } from '../../../components/sheets/ConfirmSheet';
import { useErrorMessage } from '../../../hooks/useErrorMessage';
import {
  useUpdateOrgMutation,
  type UpdateOrgRequest,
} from '../../../redux/api';
import { isApiError } from '../../../services/http';

interface WorkdayChangeSheetProps {
  title: string;
  description: string;
  confirmLabel: string;
  change: Pick<UpdateOrgRequest, 'timeZone' | 'overnightEnabled'>;
  onClose(): void;
}

/** The server finishes the change even when its answer never arrives, or a proxy gives up first. */
function isOutcomeUnknown(error: unknown): boolean {
  return (
    isApiError(error) &&
    (error.kind !== 'refused' || error.code === 'unexpected_response')
  );
}

/** Confirms and saves a setting that makes the server resolve recent marks again. */
export function WorkdayChangeSheet({
  change,
  ...sheetProps
}: WorkdayChangeSheetProps): ReactElement {
  const { t } = useTranslation('settings');
  const getErrorMessage = useErrorMessage();
  const [updateOrg, { isLoading, error }] = useUpdateOrgMutation();
  const mayBeRunning = isOutcomeUnknown(error);

  async function saveChange(): Promise<void> {
    const result = await updateOrg({ updateOrgRequest: change });
    if (!result.error) {
      sheetProps.onClose();
    }
  }

  return (
    <ConfirmSheet
      {...sheetProps}
      isBusy={isLoading}
      errorMessage={error && !mayBeRunning ? getErrorMessage(error) : undefined}
      onConfirm={saveChange}
    >
      <Banner
        tone="warning"
        message={t(
          mayBeRunning ? 'recalculationUnanswered' : 'recalculationWarning',
        )}
      />
    </ConfirmSheet>
  );
}
