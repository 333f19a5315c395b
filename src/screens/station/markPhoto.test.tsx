import { screen } from '@testing-library/react-native';
import { typeSwitchDelayMs } from '../../components/marks/MarkPhotoStep';
import { createApiError } from '../../testing';
import { mockStationApi } from '../../testing/station';
import {
  advanceTime,
  enterCodeAndPin,
  pressButton,
  renderStation,
  showFaces,
} from '../../testing/stationScreen';

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-14T08:58:00Z') }));
afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

it('confirms the name, type and time after one face', async () => {
  await renderStation();
  await enterCodeAndPin();

  await showFaces(1);

  for (const text of ['IN', 'Amara Okafor', '08:58']) {
    expect(screen.getByText(text)).toBeVisible();
  }
});

it.each([
  [0, 'No face found'],
  [2, 'Only one person please'],
])('takes no photo of %d faces', async (faceCount, message) => {
  const { adapters } = await renderStation();
  await enterCodeAndPin();

  await showFaces(faceCount);

  expect(screen.getByText(message)).toBeVisible();
  expect(adapters.camera.resizePhoto).not.toHaveBeenCalled();
});

it('takes no photo of a face that only passes by', async () => {
  const { adapters } = await renderStation();
  await enterCodeAndPin();

  await showFaces(1, 200);
  await showFaces(0);

  expect(adapters.camera.resizePhoto).not.toHaveBeenCalled();
});

it('saves nothing when the photo itself has a second face', async () => {
  const { adapters, api } = await renderStation();
  adapters.camera.countFaces.mockResolvedValue(2);
  await enterCodeAndPin();

  await showFaces(1);

  expect(screen.getByText('Only one person please')).toBeVisible();
  expect(api.listStoredMarks()).toEqual([]);
});

it('links to the settings when the camera is blocked', async () => {
  const { adapters } = await renderStation();
  adapters.camera.getPermission.mockResolvedValue('blocked');
  await enterCodeAndPin();

  pressButton('Open settings');

  expect(adapters.system.openAppSettings).toHaveBeenCalled();
  expect(screen.queryByTestId('camera')).toBeNull();
});

it('offers no type switch without overnight shifts', async () => {
  await renderStation();

  await enterCodeAndPin();

  expect(screen.queryByText('Clock out instead')).toBeNull();
});

it('leaves time to switch the type with overnight shifts', async () => {
  const api = mockStationApi();
  api.state.org.overnightEnabled = true;
  await renderStation({ api });
  await enterCodeAndPin();
  await showFaces(1, typeSwitchDelayMs - 1);

  pressButton('Clock out instead');
  await advanceTime(1);
  await showFaces(1);

  expect(api.listStoredMarks()).toMatchObject([
    { type: 'out', typeOverridden: true },
  ]);
});

it("shows the server's refusal", async () => {
  const { api } = await renderStation();
  api.routes['POST /marks'] = createApiError(409, 'already_marked');
  await enterCodeAndPin();

  await showFaces(1);

  expect(screen.getByText('Already marked')).toBeVisible();
});

it('says that the storage is full', async () => {
  const { adapters } = await renderStation();
  jest
    .spyOn(adapters.files, 'moveToDocuments')
    .mockRejectedValue(new Error('ENOSPC'));
  await enterCodeAndPin();

  await showFaces(1);

  expect(screen.getByText('This phone’s storage is full')).toBeVisible();
});
