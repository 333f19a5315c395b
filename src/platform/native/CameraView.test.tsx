import { render } from '@testing-library/react-native';
import { createRef } from 'react';
import { Camera, usePhotoOutput } from 'react-native-vision-camera';
import { createFaceDetectorOutput } from 'react-native-vision-camera-face-detector';
import type { CameraHandle, CameraViewProps } from '../types';
import { CameraView } from './CameraView';

const mockPhotoOutput = { capturePhoto: jest.fn() };

jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(() => null),
  CommonResolutions: { HD_4_3: { width: 768, height: 1024 } },
  usePhotoOutput: jest.fn(() => mockPhotoOutput),
}));
jest.mock('react-native-vision-camera-face-detector', () => ({
  createFaceDetectorOutput: jest.fn(() => 'face output'),
}));

function createView(props: Partial<CameraViewProps> = {}) {
  return (
    <CameraView
      isActive
      onFaceCount={jest.fn()}
      onError={jest.fn()}
      {...props}
    />
  );
}

function createImage(path: string) {
  return {
    width: 768,
    height: 1024,
    saveToTemporaryFileAsync: async () => path,
  };
}

function createPhoto(isMirrored: boolean) {
  return {
    isMirrored,
    width: 1024,
    height: 768,
    dispose: jest.fn(),
    toImageAsync: async () => ({
      ...createImage('/tmp/captured.jpg'),
      mirrorHorizontallyAsync: async () => createImage('/tmp/flipped.jpg'),
    }),
  };
}

function capturePhoto(photo: object) {
  const ref = createRef<CameraHandle>();
  mockPhotoOutput.capturePhoto.mockResolvedValue(photo);
  render(createView({ ref }));
  return ref.current!.capturePhoto();
}

beforeEach(() => jest.clearAllMocks());

it('orients the outputs like the screen', () => {
  render(createView());

  expect(jest.mocked(Camera).mock.lastCall![0].orientationSource).toBe(
    'interface',
  );
});

it('attaches the photo and face outputs to the front camera', () => {
  render(createView());

  expect(jest.mocked(Camera).mock.lastCall?.[0]).toMatchObject({
    device: 'front',
    isActive: true,
    outputs: [mockPhotoOutput, 'face output'],
  });
});

it('requests JPEG instead of the native container format', () => {
  render(createView());

  expect(usePhotoOutput).toHaveBeenCalledWith(
    expect.objectContaining({ containerFormat: 'jpeg' }),
  );
});

it('keeps one face output across renders', () => {
  render(createView()).rerender(createView());

  expect(createFaceDetectorOutput).toHaveBeenCalledTimes(1);
});

it('reports the face count to the latest callback', () => {
  const onFaceCount = jest.fn();
  render(createView()).rerender(createView({ onFaceCount }));
  const [options] = jest.mocked(createFaceDetectorOutput).mock.calls[0];

  options.onFacesDetected([{}, {}] as never);

  expect(onFaceCount).toHaveBeenCalledWith(2);
});

it('returns the upright size instead of the sensor size', async () => {
  expect(await capturePhoto(createPhoto(false))).toEqual({
    uri: 'file:///tmp/captured.jpg',
    width: 768,
    height: 1024,
  });
});

it('flips a mirrored photo back', async () => {
  const { uri } = await capturePhoto(createPhoto(true));

  expect(uri).toBe('file:///tmp/flipped.jpg');
});

it('disposes of the photo when the conversion fails', async () => {
  const photo = {
    ...createPhoto(false),
    toImageAsync: () => Promise.reject(new Error('out of memory')),
  };

  await expect(capturePhoto(photo)).rejects.toThrow('out of memory');
  expect(photo.dispose).toHaveBeenCalled();
});
