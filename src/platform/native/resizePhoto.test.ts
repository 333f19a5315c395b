import ImageResizer from '@bam.tech/react-native-image-resizer';
import { resizePhoto } from './resizePhoto';

jest.mock('@bam.tech/react-native-image-resizer', () => ({
  createResizedImage: jest.fn(async () => ({
    path: '/cache/b.jpg',
    uri: 'file:///cache/b.jpg',
    width: 480,
    height: 640,
  })),
}));

it('resizes to a JPEG within the bounding box', async () => {
  const photo = await resizePhoto('file:///cache/a.jpg', 480, 640);

  expect(ImageResizer.createResizedImage).toHaveBeenCalledWith(
    'file:///cache/a.jpg',
    480,
    640,
    'JPEG',
    80,
  );
  expect(photo).toEqual({
    uri: 'file:///cache/b.jpg',
    width: 480,
    height: 640,
  });
});
