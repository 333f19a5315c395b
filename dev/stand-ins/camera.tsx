import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useSyncExternalStore,
} from 'react';
import { View } from 'react-native';
import type {
  CameraAdapter,
  CameraViewProps,
  LocalPhoto,
} from '../../src/platform/types';
import { openCameraFeed, type CameraFeed } from './cameraFeed';
import { drawCanvas, loadFrame, saveAsJpeg, type Frame } from './frames';
import type { Observable } from './observable';
import type { CameraSource, PhoneSettings } from './types';

const FRAME_INTERVAL_MS = 120;

// A photo keeps the face count of the frame that it was taken from.
const framesByPhotoUri = new Map<string, Frame>();

async function saveFrame(frame: Frame): Promise<LocalPhoto> {
  const photo = await saveAsJpeg(frame.canvas);
  framesByPhotoUri.set(photo.uri, frame);
  return photo;
}

async function getPhotoFrame(uri: string): Promise<Frame> {
  return framesByPhotoUri.get(uri) ?? loadFrame(uri);
}

export function createCamera(
  cameraSource: Observable<CameraSource>,
  settings: Observable<PhoneSettings>,
): CameraAdapter {
  function CameraView({
    ref,
    style,
    isActive,
    onFaceCount,
    onError,
  }: CameraViewProps) {
    const source = useSyncExternalStore(
      cameraSource.subscribe,
      cameraSource.get,
    );
    const containerRef = useRef<HTMLDivElement>(null);
    const feedRef = useRef<CameraFeed>(undefined);
    const reportFaceCount = useEffectEvent(onFaceCount);
    const reportError = useEffectEvent(onError);

    useImperativeHandle(ref, () => ({
      async capturePhoto() {
        if (feedRef.current === undefined) {
          throw new Error('capturePhoto called before the camera started');
        }
        return saveFrame(feedRef.current.getFrame());
      },
    }));

    useEffect(() => {
      let isRunning = isActive;

      async function analyzeFrames(): Promise<void> {
        const feed = await openCameraFeed(source);
        if (isRunning) {
          feedRef.current = feed;
          containerRef.current?.replaceChildren(feed.element);
        }
        while (isRunning) {
          const faceCount = await feed.getFrame().countFaces();
          if (isRunning) {
            reportFaceCount(faceCount);
          }
          await new Promise(resolve => setTimeout(resolve, FRAME_INTERVAL_MS));
        }
        feed.close();
      }

      if (isActive) {
        analyzeFrames().catch(error => reportError(error));
      }
      return () => {
        isRunning = false;
      };
    }, [source, isActive]);

    return (
      <View style={style}>
        <div ref={containerRef} className="camera-feed" aria-hidden />
      </View>
    );
  }

  return {
    CameraView,
    getPermission: async () => settings.get().cameraPermission,
    async requestPermission() {
      if (settings.get().cameraPermission === 'requestable') {
        settings.set({ ...settings.get(), cameraPermission: 'granted' });
      }
      return settings.get().cameraPermission;
    },
    async resizePhoto(uri, width, height) {
      const { canvas, countFaces } = await getPhotoFrame(uri);
      const scale = Math.min(width / canvas.width, height / canvas.height);
      return saveFrame({
        canvas: drawCanvas(
          canvas,
          Math.round(canvas.width * scale),
          Math.round(canvas.height * scale),
        ),
        countFaces,
      });
    },
    countFaces: async uri => (await getPhotoFrame(uri)).countFaces(),
  };
}
