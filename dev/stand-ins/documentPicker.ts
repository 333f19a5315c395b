import type { DocumentPicker } from '../../src/platform/types';
import { registerFile } from './fileRegistry';

export const documentPicker: DocumentPicker = {
  async pickCsvFile() {
    const input = document.createElement('input');
    input.type = 'file';
    await new Promise(resolve => {
      input.addEventListener('change', resolve);
      input.addEventListener('cancel', resolve);
      input.click();
    });
    const file = input.files?.[0];
    if (file === undefined) {
      return null;
    }
    return {
      uri: registerFile(file),
      name: file.name,
      type: file.type || 'text/csv',
      sizeBytes: file.size,
    };
  },
};
