import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import type { DocumentPicker } from '../types';

const COPY_FILE_NAME = 'import.csv';

async function pickDocument(): Promise<DocumentPickerResponse | null> {
  try {
    // Document providers label CSV files with many types, so a type filter
    // would disable valid files. The server validates the content.
    const [document] = await pick({ mode: 'import', type: types.allFiles });
    return document;
  } catch (error) {
    if (
      isErrorWithCode(error) &&
      error.code === errorCodes.OPERATION_CANCELED
    ) {
      return null;
    }
    throw error;
  }
}

export const documentPicker: DocumentPicker = {
  async pickCsvFile() {
    const document = await pickDocument();
    if (!document) {
      return null;
    }
    const [copy] = await keepLocalCopy({
      files: [{ uri: document.uri, fileName: COPY_FILE_NAME }],
      destination: 'cachesDirectory',
    });
    if (copy.status === 'error') {
      throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
    }
    return {
      uri: copy.localUri,
      name: document.name ?? COPY_FILE_NAME,
      type: 'text/csv',
      sizeBytes: document.size,
    };
  },
};
