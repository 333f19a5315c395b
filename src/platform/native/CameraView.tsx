import {
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import {
  Camera,
  CommonResolutions,
  usePhotoOutput,
  type CameraPhotoOutput,
} from 'react-native-vision-camera';
import type { CameraViewProps, LocalPhoto } from '../types';
import { createFaceCountOutput } from './faceDetection';
import { convertPathToUri } from './fileUri';

const JPEG_QUALITY = 90;

/**
 * A `Photo` has the sensor's orientation and is mirrored like the preview.
 * Its `Image` has the upright width and height, and can be mirrored back.
 */
async function captureUprightPhoto(
  photoOutput: CameraPhotoOutput,
): Promise<LocalPhoto> {
  const photo = await photoOutput.capturePhoto(
    { flashMode: 'off', enableShutterSound: false },
    {},
  );
  try {
    const capturedImage = await photo.toImageAsync();
    const image = photo.isMirrored
      ? await capturedImage.mirrorHorizontallyAsync()
      : capturedImage;
    const path = await image.saveToTemporaryFileAsync('jpg', JPEG_QUALITY);
    return {
      uri: convertPathToUri(path),
      width: image.width,
      height: image.height,
    };
  } finally {
    photo.dispose();
  }
}

export function CameraView({
  ref,
  style,
  isActive,
  onFaceCount,
  onError,
}: CameraViewProps): ReactElement {
  const callbacksRef = useRef({ onFaceCount, onError });
  useEffect(() => {
    callbacksRef.current = { onFaceCount, onError };
  });

  // A new output reconfigures the camera session, and the library's
  // useFaceDetectorOutput creates one on every render.
  const [faceCountOutput] = useState(() =>
    createFaceCountOutput(
      faceCount => callbacksRef.current.onFaceCount(faceCount),
      error => callbacksRef.current.onError(error),
    ),
  );
  const photoOutput = usePhotoOutput({
    containerFormat: 'jpeg',
    targetResolution: CommonResolutions.HD_4_3,
  });

  useImperativeHandle(
    ref,
    () => ({ capturePhoto: () => captureUprightPhoto(photoOutput) }),
    [photoOutput],
  );

  return (
    <Camera
      device="front"
      isActive={isActive}
      outputs={[photoOutput, faceCountOutput]}
      // The default, the accelerometer, has no answer for a phone that lies flat.
      orientationSource="interface"
      resizeMode="cover"
      // Android's default SurfaceView ignores the parent's rounded clipping.
      implementationMode="compatible"
      onError={onError}
      style={style}
    />
  );
}
