import { countFaces } from './faceDetection';

const mockDetectFaces = jest.fn(() => [{}, {}]);

jest.mock('react-native-vision-camera-face-detector', () => ({
  createImageFaceDetector: () => ({ detectFaces: mockDetectFaces }),
}));

it('counts the faces in a saved photo', async () => {
  expect(await countFaces('file:///cache/a.jpg')).toBe(2);
  expect(mockDetectFaces).toHaveBeenCalledWith({ uri: 'file:///cache/a.jpg' });
});
