import ImageResizer from '@bam.tech/react-native-image-resizer';
import type { LocalPhoto } from '../types';

const JPEG_QUALITY = 80;

export async function resizePhoto(
  uri: string,
  width: number,
  height: number,
): Promise<LocalPhoto> {
  const image = await ImageResizer.createResizedImage(
    uri,
    width,
    height,
    'JPEG',
    JPEG_QUALITY,
  );
  return { uri: image.uri, width: image.width, height: image.height };
}
