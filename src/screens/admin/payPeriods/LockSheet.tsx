import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RetryBanner } from '../../../components/feedback/RetryBanner';
import { ConfirmSheet } from '../../../components/sheets/ConfirmSheet';
import { useDateFormat } from '../../../hooks/useDateFormat';
import { useErrorMessage } from '../../../hooks/useErrorMessage';
import {
  useGetExportCheckQuery,
  useLockPeriodMutation,
} from '../../../redux/api';
import type { DateRange } from '../../../utils/dateRange';
import { hasOpenPoints, OpenPointsCard } from '../reports/OpenPointsCard';

interface LockSheetProps {
  range: DateRange;
  onClose(): void;
}

/** Confirms a lock, after showing what is unresolved in the range. */
export function LockSheet({ range, onClose }: LockSheetProps): ReactElement {
  const { t } = useTranslation('payPeriods');
  const { formatDateRange } = useDateFormat();
  const getErrorMessage = useErrorMessage();
  const checkQuery = useGetExportCheckQuery(range, {
    refetchOnMountOrArgChange: true,
  });
  const [lockPeriod, { isLoading, error }] = useLockPeriodMutation();
  const check = checkQuery.isFetching ? undefined : checkQuery.currentData;
  const isUnresolved = check !== undefined && hasOpenPoints(check);

  async function lockAndClose(): Promise<void> {
    const result = await lockPeriod({ lockPeriodRequest: range });
    if (!result.error) {
      onClose();
    }
  }

  return (
    <ConfirmSheet
      title={t('lock.title', { range: formatDateRange(range.from, range.to) })}
      description={t('lock.description')}
      confirmLabel={t(isUnresolved ? 'lock.confirmAnyway' : 'lock.confirm')}
      isBusy={isLoading || checkQuery.isFetching}
      errorMessage={error && getErrorMessage(error)}
      onConfirm={lockAndClose}
      onClose={onClose}
    >
      {checkQuery.isError && (
        <RetryBanner
          message={t('lock.checkFailed')}
          onRetry={checkQuery.refetch}
        />
      )}
      {isUnresolved && <OpenPointsCard check={check} />}
    </ConfirmSheet>
  );
}
