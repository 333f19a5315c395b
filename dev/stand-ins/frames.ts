import type { LocalPhoto } from '../../src/platform/types';
import { detectFaceCount } from './faceDetector';
import { registerFile } from './fileRegistry';

/** One image with its face count, which is detected at most once. */
export interface Frame {
  canvas: HTMLCanvasElement;
  countFaces(): Promise<number>;
}

export function drawCanvas(
  image: CanvasImageSource,
  width: number,
  height: number,
): HTMLCanvasElement {
  const canvas = Object.assign(document.createElement('canvas'), {
    width,
    height,
  });
  canvas
    .getContext('2d', { willReadFrequently: true })
    ?.drawImage(image, 0, 0, width, height);
  return canvas;
}

export function createFrame(
  image: CanvasImageSource,
  width: number,
  height: number,
): Frame {
  const canvas = drawCanvas(image, width, height);
  let faceCount: Promise<number> | undefined;
  return { canvas, countFaces: () => (faceCount ??= detectFaceCount(canvas)) };
}

export async function loadFrame(url: string): Promise<Frame> {
  const image = new Image();
  image.src = url;
  await image.decode();
  return createFrame(image, image.naturalWidth, image.naturalHeight);
}

export async function saveAsJpeg(
  canvas: HTMLCanvasElement,
): Promise<LocalPhoto> {
  // `toBlob` waits for idle time, which a busy page may not have for seconds.
  const response = await fetch(canvas.toDataURL('image/jpeg', 0.85));
  return {
    uri: registerFile(await response.blob()),
    width: canvas.width,
    height: canvas.height,
  };
}
