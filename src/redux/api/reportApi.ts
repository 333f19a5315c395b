import { api, type ExportCheck } from '.';
import type { ReportFilter } from './pagedApi';

// A mutation, so that the check runs on each export and is never cached or refetched.
export const { useCheckExportMutation } = api.injectEndpoints({
  endpoints: build => ({
    checkExport: build.mutation<ExportCheck, ReportFilter>({
      query: params => ({ url: '/reports/export-check', params }),
    }),
  }),
});
