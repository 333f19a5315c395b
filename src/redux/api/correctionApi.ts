import { api, type CorrectionPreview, type CorrectionRequest } from '.';

// The generator makes every POST a mutation, but a preview changes nothing.
export const { useGetCorrectionPreviewQuery } = api.injectEndpoints({
  endpoints: build => ({
    getCorrectionPreview: build.query<CorrectionPreview, CorrectionRequest>({
      query: body => ({ url: '/corrections/preview', method: 'POST', body }),
      keepUnusedDataFor: 0,
    }),
  }),
});
