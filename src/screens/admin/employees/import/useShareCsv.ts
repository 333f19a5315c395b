import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../../../components/feedback/Toast';
import { usePlatform } from '../../../../platform/PlatformContext';

/**
 * Returns a function that opens the share sheet on a CSV file and resolves to
 * whether it opened. The file can hold PINs, so it is deleted on unmount.
 */
export function useShareCsv(
  fileName: string,
): (text: string) => Promise<boolean> {
  const { t } = useTranslation('employees');
  const { files, share, crashReporter } = usePlatform();
  const showToast = useToast();
  const uriRef = useRef<string>(undefined);

  useEffect(
    () => () => {
      if (uriRef.current) {
        files.deleteFile(uriRef.current).catch(crashReporter.captureError);
      }
    },
    [files, crashReporter],
  );

  return async text => {
    try {
      uriRef.current = await files.writeCacheFile(fileName, text);
      await share.shareFile({
        uri: uriRef.current,
        name: fileName,
        type: 'text/csv',
      });
      return true;
    } catch {
      showToast(t('shareFailed'));
      return false;
    }
  };
}
