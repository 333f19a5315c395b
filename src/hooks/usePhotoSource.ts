import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo } from 'react';
import type { ImageURISource } from 'react-native';
import { useGetPhotoDataUriQuery, type PhotoSize } from '../redux/api/photoApi';

/** The image source of a stored photo; undefined until it has loaded, or without one. */
export function usePhotoSource(
  photoRef: string | null | undefined,
  size: PhotoSize = 'thumbnail',
): ImageURISource | undefined {
  const { currentData: uri } = useGetPhotoDataUriQuery(
    photoRef ? { photoRef, size } : skipToken,
    // A photoRef always names the same bytes.
    { refetchOnMountOrArgChange: false },
  );
  return useMemo(() => (uri ? { uri } : undefined), [uri]);
}
