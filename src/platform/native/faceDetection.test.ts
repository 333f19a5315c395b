import {
  createFaceDetectorOutput,
  createImageFaceDetector,
} from 'react-native-vision-camera-face-detector';
import { countFaces, createFaceCountOutput } from './faceDetection';

const mockDetectFaces = jest.fn(() => [{}, {}]);

jest.mock('react-native-vision-camera-face-detector', () => ({
  createFaceDetectorOutput: jest.fn(),
  createImageFaceDetector: jest.fn(() => ({ detectFaces: mockDetectFaces })),
}));

it('counts the faces in a saved photo', async () => {
  expect(await countFaces('file:///cache/a.jpg')).toBe(2);
  expect(mockDetectFaces).toHaveBeenCalledWith({ uri: 'file:///cache/a.jpg' });
});

it('gives the preview and the saved photo the same detector options', async () => {
  const expectedOptions = { performanceMode: 'fast', minFaceSize: 0.1 };

  createFaceCountOutput(jest.fn(), jest.fn());
  await countFaces('file:///cache/a.jpg');

  expect(createImageFaceDetector).toHaveBeenCalledWith(expectedOptions);
  expect(createFaceDetectorOutput).toHaveBeenCalledWith(
    expect.objectContaining(expectedOptions),
  );
});
