import { createFrame, loadFrame, type Frame } from './frames';
import type { CameraSource } from './types';

export interface CameraFeed {
  element: HTMLElement;
  getFrame(): Frame;
  close(): void;
}

const framesByPictureUrl = new Map<string, Frame>();

export async function openCameraFeed(
  source: CameraSource,
): Promise<CameraFeed> {
  switch (source.kind) {
    case 'webcam':
      return openWebcamFeed();
    case 'picture':
      return openPictureFeed(source.url);
    case 'none':
      return openEmptyFeed();
  }
}

async function openWebcamFeed(): Promise<CameraFeed> {
  const stream = await navigator.mediaDevices.getUserMedia({
    video: { facingMode: 'user' },
  });
  const video = Object.assign(document.createElement('video'), {
    srcObject: stream,
    muted: true,
  });
  await video.play();
  return {
    element: video,
    getFrame: () => createFrame(video, video.videoWidth, video.videoHeight),
    close: () => stream.getTracks().forEach(track => track.stop()),
  };
}

async function openPictureFeed(url: string): Promise<CameraFeed> {
  const frame = framesByPictureUrl.get(url) ?? (await loadFrame(url));
  framesByPictureUrl.set(url, frame);
  return { element: frame.canvas, getFrame: () => frame, close() {} };
}

function openEmptyFeed(): CameraFeed {
  const frame = {
    canvas: document.createElement('canvas'),
    countFaces: async () => 0,
  };
  return { element: frame.canvas, getFrame: () => frame, close() {} };
}
