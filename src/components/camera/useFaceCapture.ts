import {
  useCallback,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type RefObject,
} from 'react';
import { usePlatform } from '../../platform/PlatformContext';
import type { CameraHandle, LocalPhoto } from '../../platform/types';
import {
  captureFacePhoto,
  getFaceStatus,
  steadyFaceDurationMs,
  type FaceStatus,
} from '../../services/photo/face-photo';

/** How long the reason for a discarded photo is shown before the next attempt. */
const rejectionDurationMs = 1_500;

type Phase =
  | { name: 'watching' | 'capturing' | 'captured' }
  | { name: 'rejected'; faceStatus: FaceStatus };

export type CaptureStatus = FaceStatus | 'starting' | 'captured';

interface FaceCapture {
  cameraRef: RefObject<CameraHandle | null>;
  status: CaptureStatus;
  handleFaceCount(faceCount: number): void;
}

/** Takes one photo, once the camera has steadily shown exactly one face. */
export function useFaceCapture(
  captureDelayMs: number,
  onCaptured: (photo: LocalPhoto) => void,
  onError: (error: unknown) => void,
): FaceCapture {
  const platform = usePlatform();
  const cameraRef = useRef<CameraHandle>(null);
  const [liveStatus, setLiveStatus] = useState<FaceStatus>();
  const [hasDelayElapsed, setHasDelayElapsed] = useState(false);
  const [phase, setPhase] = useState<Phase>({ name: 'watching' });

  // An effect event, so that a choice made during the capture still counts.
  const reportPhoto = useEffectEvent(onCaptured);
  const capturePhoto = useEffectEvent(async () => {
    if (!cameraRef.current) {
      return;
    }
    setPhase({ name: 'capturing' });
    try {
      const result = await captureFacePhoto(cameraRef.current, platform);
      if (result.faceStatus !== 'one') {
        setPhase({ name: 'rejected', faceStatus: result.faceStatus });
      } else if (cameraRef.current) {
        setPhase({ name: 'captured' });
        reportPhoto(result.photo);
      } else {
        // The person left the step during the capture.
        await platform.files.deleteFile(result.photo.uri);
      }
    } catch (error) {
      if (cameraRef.current) {
        onError(error);
      }
    }
  });

  useEffect(() => {
    const timer = setTimeout(() => setHasDelayElapsed(true), captureDelayMs);
    return () => clearTimeout(timer);
  }, [captureDelayMs]);

  const isSteady =
    hasDelayElapsed && phase.name === 'watching' && liveStatus === 'one';
  useEffect(() => {
    if (isSteady) {
      const timer = setTimeout(() => capturePhoto(), steadyFaceDurationMs);
      return () => clearTimeout(timer);
    }
  }, [isSteady]);

  useEffect(() => {
    if (phase.name === 'rejected') {
      const resume = (): void => setPhase({ name: 'watching' });
      const timer = setTimeout(resume, rejectionDurationMs);
      return () => clearTimeout(timer);
    }
  }, [phase]);

  const handleFaceCount = useCallback(
    (faceCount: number) => setLiveStatus(getFaceStatus(faceCount)),
    [],
  );

  return { cameraRef, status: getStatus(phase, liveStatus), handleFaceCount };
}

function getStatus(phase: Phase, liveStatus?: FaceStatus): CaptureStatus {
  switch (phase.name) {
    case 'watching':
      return liveStatus ?? 'starting';
    case 'capturing':
      return 'one';
    case 'rejected':
      return phase.faceStatus;
    case 'captured':
      return 'captured';
  }
}
