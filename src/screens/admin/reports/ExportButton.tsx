import { useNavigation } from '@react-navigation/native';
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
import { ExportCheckSheet } from './ExportCheckSheet';
import { hasOpenPoints } from './OpenPointsCard';

/** Exports the report, after a warning if its hours could still change. */
export function ExportButton({
  filter,
}: {
  filter: ReportFilter;
}): ReactElement {
  const { t } = useTranslation('reports');
  const navigation = useNavigation();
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
      url: '/reports/export',
      params: filter,
      fileName: `daymark-${filter.from}-${filter.to}.csv`,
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
    navigation.navigate('AdminTabs', {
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
        onPress={checkAndExport}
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
