import type {
  CameraHandle,
  LocalPhoto,
  PlatformAdapters,
} from '../../platform/types';

const photoWidth = 480;
/** How long the camera must show exactly one face before the photo is taken. */
export const steadyFaceDurationMs = 300;

export type FaceStatus = 'none' | 'one' | 'several';

export function getFaceStatus(faceCount: number): FaceStatus {
  if (faceCount === 0) {
    return 'none';
  }
  return faceCount === 1 ? 'one' : 'several';
}

export type FacePhotoResult =
  | { faceStatus: 'one'; photo: LocalPhoto }
  | { faceStatus: 'none' | 'several' };

/**
 * Takes a photo, resizes it to `photoWidth` and counts the faces in the resized
 * file. Only a photo with exactly one face is kept; the caller owns that file.
 */
export async function captureFacePhoto(
  cameraHandle: CameraHandle,
  { camera, files }: Pick<PlatformAdapters, 'camera' | 'files'>,
): Promise<FacePhotoResult> {
  const original = await cameraHandle.capturePhoto();
  const height = Math.ceil((original.height * photoWidth) / original.width);
  const photo = await camera
    .resizePhoto(original.uri, photoWidth, height)
    .finally(() => files.deleteFile(original.uri));

  let faceStatus: FaceStatus = 'none';
  try {
    faceStatus = getFaceStatus(await camera.countFaces(photo.uri));
    return faceStatus === 'one' ? { faceStatus, photo } : { faceStatus };
  } finally {
    if (faceStatus !== 'one') {
      await files.deleteFile(photo.uri);
    }
  }
}
