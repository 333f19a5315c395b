import type { PlatformAdapters } from '../../platform/types';
import type { HttpClient } from '../http';

export interface CsvDownload {
  url: string;
  params?: Record<string, unknown>;
  fileName: string;
}

/** A month of a large organisation is tens of megabytes. */
const downloadTimeoutMs = 120_000;

/** Downloads a CSV file to the cache directory and opens the share sheet on it. */
export async function shareCsvDownload(
  http: HttpClient,
  { files, share }: Pick<PlatformAdapters, 'files' | 'share'>,
  { url, params, fileName }: CsvDownload,
): Promise<void> {
  const text = await http.request<string>({
    url,
    params,
    responseType: 'text',
    timeoutMs: downloadTimeoutMs,
  });
  // Decoding a response can drop its byte-order mark, without which Excel garbles accents.
  const uri = await files.writeCacheFile(
    fileName,
    text.replace(/^\uFEFF?/, '\uFEFF'),
  );
  await share.shareFile({ uri, name: fileName, type: 'text/csv' });
}
