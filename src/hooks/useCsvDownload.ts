import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isApiError } from '../services/http';
import {
  shareCsvDownload,
  type CsvDownload,
} from '../services/reports/csv-download';
import { useErrorMessage } from './useErrorMessage';
import { useServices } from './useServices';

interface CsvDownloadState {
  downloadCsv(download: CsvDownload): Promise<void>;
  isDownloading: boolean;
  /** Why the last download failed. */
  errorMessage: string | undefined;
}

/** Downloads a CSV file from the server and opens the share sheet on it. */
export function useCsvDownload(): CsvDownloadState {
  const { t } = useTranslation('reports');
  const { http, platform } = useServices();
  const getErrorMessage = useErrorMessage();
  const [isDownloading, setIsDownloading] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();

  async function downloadCsv(download: CsvDownload): Promise<void> {
    setErrorMessage(undefined);
    setIsDownloading(true);
    try {
      await shareCsvDownload(http, platform, download);
    } catch (error) {
      if (isApiError(error)) {
        setErrorMessage(getErrorMessage(error));
      } else {
        platform.crashReporter.captureError(error);
        setErrorMessage(t('export.fileFailed'));
      }
    } finally {
      setIsDownloading(false);
    }
  }

  return { downloadCsv, isDownloading, errorMessage };
}
