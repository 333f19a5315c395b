import type { CameraOutput } from 'react-native-vision-camera';
import {
  createFaceDetectorOutput,
  createImageFaceDetector,
  type ImageFaceDetector,
  type ImageFaceDetectorOptions,
} from 'react-native-vision-camera-face-detector';

/** Shared, so that the preview and the saved photo count the same faces. */
const DETECTOR_OPTIONS: ImageFaceDetectorOptions = {
  performanceMode: 'fast',
  minFaceSize: 0.1,
};

let imageDetector: ImageFaceDetector | undefined;

export function createFaceCountOutput(
  onFaceCount: (faceCount: number) => void,
  onError: (error: Error) => void,
): CameraOutput {
  return createFaceDetectorOutput({
    ...DETECTOR_OPTIONS,
    cameraFacing: 'front',
    onFacesDetected: faces => onFaceCount(faces.length),
    onError,
  });
}

/**
 * The detector ignores EXIF orientation on iOS, so `uri` must be a result of
 * `resizePhoto`, which applies the orientation to the pixels.
 */
export async function countFaces(uri: string): Promise<number> {
  imageDetector ??= createImageFaceDetector(DETECTOR_OPTIONS);
  return imageDetector.detectFaces({ uri }).length;
}
