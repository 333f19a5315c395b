import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../../../components/feedback/Toast';
import { usePlatform } from '../../../../platform/PlatformContext';
import type { ImportRow } from '../../../../redux/api';
import {
  pickImportFile,
  type PickedImport,
} from '../../../../services/employees/import-files';
import { ImportPreview } from './ImportPreview';
import { ImportStart } from './ImportStart';
import { IssuedPins } from './IssuedPins';

/** The steps of an import: choose a file, check its rows, hand out the PINs. */
export function ImportScreen(): ReactElement {
  const { t } = useTranslation('import');
  const platform = usePlatform();
  const showToast = useToast();
  const [pickedImport, setPickedImport] = useState<PickedImport>();
  // Held here and not in a route parameter, so that the PINs go when the screen does.
  const [issuedRows, setIssuedRows] = useState<ImportRow[]>();

  async function pickFile(): Promise<void> {
    try {
      setPickedImport((await pickImportFile(platform)) ?? pickedImport);
    } catch {
      showToast(t('pickFailed'));
    }
  }

  if (issuedRows) {
    return <IssuedPins rows={issuedRows} />;
  }
  if (pickedImport) {
    return (
      <ImportPreview
        key={pickedImport.batchId}
        pickedImport={pickedImport}
        onPickFile={pickFile}
        onPinsIssued={setIssuedRows}
      />
    );
  }
  return <ImportStart onPickFile={pickFile} onPinsIssued={setIssuedRows} />;
}
