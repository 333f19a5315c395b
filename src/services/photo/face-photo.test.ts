import { createFakeAdapters } from '../../testing/fakeAdapters';
import { captureFacePhoto } from './face-photo';

const original = {
  uri: 'file:///cache/original.jpg',
  width: 3024,
  height: 4032,
};
const cameraHandle = { capturePhoto: async () => original };

function createAdapters(faceCount) {
  const adapters = createFakeAdapters();
  adapters.camera.countFaces.mockResolvedValue(faceCount);
  jest.spyOn(adapters.files, 'deleteFile');
  return adapters;
}

it('resizes the photo to 480 px wide in proportion', async () => {
  expect(await captureFacePhoto(cameraHandle, createAdapters(1))).toMatchObject(
    {
      faceStatus: 'one',
      photo: { width: 480, height: 640 },
    },
  );
});

it('deletes only the full-size photo of one face', async () => {
  const adapters = createAdapters(1);

  await captureFacePhoto(cameraHandle, adapters);

  expect(adapters.files.deleteFile.mock.calls).toEqual([[original.uri]]);
});

it.each([
  [0, 'none'],
  [2, 'several'],
])('discards a photo with %d faces', async (faceCount, faceStatus) => {
  const adapters = createAdapters(faceCount);

  expect(await captureFacePhoto(cameraHandle, adapters)).toEqual({
    faceStatus,
  });
  expect(adapters.files.deleteFile).toHaveBeenCalledTimes(2);
});
