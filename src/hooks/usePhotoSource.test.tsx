import { screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { mockApi, renderScreen } from '../testing';
import { usePhotoSource } from './usePhotoSource';

function Photo() {
  return <Text>{usePhotoSource('photo-1')?.uri}</Text>;
}

beforeEach(() => {
  global.FileReader = class {
    readAsDataURL(blob) {
      this.result = `data:${blob}`;
      this.onload();
    }
  };
});

it('loads the thumbnail once for a row that scrolls out of view and back', async () => {
  const api = mockApi({ 'GET /photos/photo-1': 'thumbnail' });
  const { unmount, store, services } = renderScreen(Photo, { api });
  await screen.findByText('data:thumbnail');
  unmount();

  renderScreen(Photo, { context: { store, services } });

  expect(await screen.findByText('data:thumbnail')).toBeVisible();
  expect(api.getRequests('GET /photos/photo-1')).toMatchObject([
    { params: { size: 'thumbnail' } },
  ]);
});
