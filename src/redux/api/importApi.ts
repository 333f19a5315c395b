import type { HttpRequest } from '../../services/http';
import { api, type ImportResult } from '.';
import type { PickedImport } from '../../services/employees/import-files';

/** Long enough to upload 5 MB over a slow mobile connection. */
const uploadTimeoutMs = 60_000;

export const { useGetImportPreviewQuery, useCommitImportFileMutation } =
  api.injectEndpoints({
    endpoints: build => ({
      getImportPreview: build.query<ImportResult, PickedImport>({
        query: ({ file }) => ({
          url: '/employees/import/preview',
          method: 'POST',
          form: { files: { file } },
          timeoutMs: uploadTimeoutMs,
        }),
        // Creating a site changes the outcome of its rows.
        providesTags: ['org'],
        keepUnusedDataFor: 0,
      }),
      commitImportFile: build.mutation<
        ImportResult,
        PickedImport & Pick<HttpRequest, 'onUploadProgress'>
      >({
        query: ({ batchId, file, onUploadProgress }) => ({
          url: '/employees/import/commit',
          method: 'POST',
          form: { fields: { batchId }, files: { file } },
          onUploadProgress,
          timeoutMs: uploadTimeoutMs,
        }),
        invalidatesTags: ['employees', 'employeeDirectory', 'imports'],
      }),
    }),
  });
