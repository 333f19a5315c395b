import { useState } from 'react';
import {
  useReissueImportPinsMutation,
  type ImportRow,
} from '../../../../redux/api';
import { useCommitImportFileMutation } from '../../../../redux/api/importApi';
import type { PickedImport } from '../../../../services/employees/import-files';
import { isApiError } from '../../../../services/http';

interface ImportCommit {
  commitImport(): Promise<void>;
  isCommitting: boolean;
  uploadedFraction: number;
  error: unknown;
}

/** Commits a file. After a lost answer, committing it again issues the batch's PINs again. */
export function useImportCommit(
  pickedImport: PickedImport,
  onPinsIssued: (rows: ImportRow[]) => void,
): ImportCommit {
  const [commitFile] = useCommitImportFileMutation();
  const [reissuePins] = useReissueImportPinsMutation();
  const [isCommitting, setIsCommitting] = useState(false);
  const [uploadedFraction, setUploadedFraction] = useState(0);
  const [error, setError] = useState<unknown>();

  async function requestRows(): Promise<ImportRow[]> {
    try {
      const request = {
        ...pickedImport,
        onUploadProgress: setUploadedFraction,
      };
      return (await commitFile(request).unwrap()).rows;
    } catch (commitError) {
      if (
        isApiError(commitError) &&
        commitError.code === 'import_already_committed'
      ) {
        return (await reissuePins({ id: pickedImport.batchId }).unwrap()).rows;
      }
      throw commitError;
    }
  }

  async function commitImport(): Promise<void> {
    setUploadedFraction(0);
    setIsCommitting(true);
    try {
      onPinsIssued(await requestRows());
    } catch (requestError) {
      setError(requestError);
    } finally {
      setIsCommitting(false);
    }
  }

  return { commitImport, isCommitting, uploadedFraction, error };
}
