import { api } from '.';

export type PhotoSize = 'thumbnail' | 'full';

const photoCacheSeconds = 300;

function readAsDataUri(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result as string);
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

// Photos go through the HTTP client because an Image cannot renew an expired token.
export const { useGetPhotoDataUriQuery } = api.injectEndpoints({
  endpoints: build => ({
    getPhotoDataUri: build.query<string, { photoRef: string; size: PhotoSize }>(
      {
        query: ({ photoRef, size }) => ({
          url: `/photos/${photoRef}`,
          params: { size },
          responseType: 'blob',
        }),
        transformResponse: readAsDataUri,
        keepUnusedDataFor: photoCacheSeconds,
      },
    ),
  }),
});
