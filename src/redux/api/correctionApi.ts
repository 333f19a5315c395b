import {
  api,
  type CorrectionPreview,
  type CorrectionRequest,
  type VoidsPreview,
  type VoidsPreviewRequest,
} from '.';

// The generator makes every POST a mutation, but a preview changes nothing.
export const { useGetCorrectionPreviewQuery, useGetVoidsPreviewQuery } =
  api.injectEndpoints({
    endpoints: build => ({
      getCorrectionPreview: build.query<CorrectionPreview, CorrectionRequest>({
        query: body => ({ url: '/corrections/preview', method: 'POST', body }),
        keepUnusedDataFor: 0,
      }),
      getVoidsPreview: build.query<VoidsPreview, VoidsPreviewRequest>({
        query: body => ({
          url: '/corrections/preview-voids',
          method: 'POST',
          body,
        }),
        keepUnusedDataFor: 0,
      }),
    }),
  });
