import Share from 'lucide-react-native/icons/share';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/buttons/Button';
import { Banner } from '../../../components/feedback/Banner';
import { useCsvDownload } from '../../../hooks/useCsvDownload';
import { useErrorMessage } from '../../../hooks/useErrorMessage';
import type { ExportCheck } from '../../../redux/api';
import type { ReportFilter } from '../../../redux/api/pagedApi';
import { useCheckExportMutation } from '../../../redux/api/reportApi';
import { useOpenTab } from '../useOpenTab';
import { ExportCheckSheet } from './ExportCheckSheet';
import { hasOpenPoints } from './OpenPointsCard';

const files = {
  report: { url: '/reports/export', namePrefix: 'daymark' },
  payPeriod: { url: '/pay-periods/export', namePrefix: 'daymark-pay-period' },
};

interface ExportButtonProps {
  file: keyof typeof files;
  filter: ReportFilter;
  /** A locked range cannot change, so it is exported without the warning. */
  isLocked?: boolean;
}

/** Exports a range as CSV, after a warning if its hours could still change. */
export function ExportButton({
  file,
  filter,
  isLocked,
}: ExportButtonProps): ReactElement {
  const { t } = useTranslation('reports');
  const openTab = useOpenTab();
  const getErrorMessage = useErrorMessage();
  const [checkExport, checkState] = useCheckExportMutation();
  const download = useCsvDownload();
  const [openCheck, setOpenCheck] = useState<ExportCheck>();
  const errorMessage = checkState.error
    ? getErrorMessage(checkState.error)
    : download.errorMessage;

  function exportReport(): Promise<void> {
    setOpenCheck(undefined);
    return download.downloadCsv({
      url: files[file].url,
      params: filter,
      fileName: `${files[file].namePrefix}-${filter.from}-${filter.to}.csv`,
    });
  }

  async function checkAndExport(): Promise<void> {
    const result = await checkExport(filter);
    if (!result.data) {
      return;
    }
    if (hasOpenPoints(result.data)) {
      setOpenCheck(result.data);
    } else {
      await exportReport();
    }
  }

  function openReview(): void {
    setOpenCheck(undefined);
    openTab({
      screen: 'Corrections',
      params: { view: 'review' },
    });
  }

  return (
    <>
      {errorMessage && <Banner tone="danger" message={errorMessage} />}
      <Button
        label={t('export.action')}
        icon={Share}
        isBusy={checkState.isLoading || download.isDownloading}
        onPress={isLocked ? exportReport : checkAndExport}
      />
      {openCheck && (
        <ExportCheckSheet
          check={openCheck}
          onExport={exportReport}
          onReview={openReview}
          onClose={() => setOpenCheck(undefined)}
        />
      )}
    </>
  );
}
