import Papa from 'papaparse';
import type { LocalFile, PlatformAdapters } from '../../platform/types';
import type { ImportRow } from '../../redux/api';

const maxImportBytes = 5 * 1024 * 1024;

export interface PickedImport {
  /** Generated for each picked file, so that the server recognises a repeated commit. */
  batchId: string;
  file: LocalFile;
  isTooLarge: boolean;
  estimatedRowCount: number | undefined;
}

/** Makes Excel read the file as UTF-8. */
const byteOrderMark = '\uFEFF';

function formatCsv(rows: string[][]): string {
  const text = Papa.unparse(rows, { escapeFormulae: /^[=+\-@\t\r]/ });
  return `${byteOrderMark}${text}\r\n`;
}

/** The non-empty rows after the first. The server's preview has the exact count. */
export function estimateRowCount(text: string): number {
  const { data } = Papa.parse(text, { skipEmptyLines: 'greedy' });
  return Math.max(0, data.length - 1);
}

/** Resolves to null when the user cancels. */
export async function pickImportFile({
  documentPicker,
  files,
  random,
}: PlatformAdapters): Promise<PickedImport | null> {
  const pickedFile = await documentPicker.pickCsvFile();
  if (pickedFile === null) {
    return null;
  }
  const { sizeBytes, ...file } = pickedFile;
  const isTooLarge = (sizeBytes ?? 0) > maxImportBytes;
  // The server names the cause of a file that cannot be read as text.
  const estimatedRowCount = isTooLarge
    ? undefined
    : await files.readText(file.uri).then(estimateRowCount, () => undefined);
  return { batchId: random.createUuid(), file, isTooLarge, estimatedRowCount };
}

export function formatTemplate(exampleName: string, siteName: string): string {
  return formatCsv([
    ['code', 'name', 'email', 'site'],
    ['1001', exampleName, 'name@example.com', siteName],
  ]);
}

export function formatPinSheet(rows: readonly ImportRow[]): string {
  return formatCsv([
    ['code', 'name', 'email', 'site', 'pin'],
    ...rows.map(({ code, name, email, site, temporaryPin = '' }) => [
      code,
      name,
      email,
      site,
      temporaryPin,
    ]),
  ]);
}
