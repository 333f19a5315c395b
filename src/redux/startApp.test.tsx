import { render, screen } from '@testing-library/react-native';
import { createApp } from '../../App';
import { createTestStore } from '../testing/createTestStore';
import { createFakeAdapters } from '../testing/fakeAdapters';
import {
  launchStation,
  mockStationApi,
  pairAndLoadRoster,
} from '../testing/station';
import { advanceTime } from '../testing/stationScreen';
import { selectAccount } from './slices/sessionSlice';
import { selectIsStationMode } from './slices/stationSlice';
import { startApp } from './startApp';

async function createPairedAdapters() {
  const { station, adapters } = await launchStation();
  await pairAndLoadRoster(station);
  station.getSession().stop();
  return adapters;
}

function failKeychainReads({ secureStorage }) {
  jest.spyOn(secureStorage, 'getItem').mockRejectedValue(new Error('keystore'));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('stays in kiosk mode when the keychain cannot be read', async () => {
  const adapters = await createPairedAdapters();
  failKeychainReads(adapters);
  const { store } = createTestStore({ adapters, account: null });

  await store.dispatch(startApp());

  expect(selectIsStationMode(store.getState())).toBe(true);
});

it('asks a user to sign in when the keychain cannot be read', async () => {
  const adapters = createFakeAdapters();
  failKeychainReads(adapters);
  const { store } = createTestStore({ adapters });

  await store.dispatch(startApp());

  expect(selectAccount(store.getState())).toBeNull();
});

it('runs one station when the root is mounted again', async () => {
  const api = mockStationApi();
  const App = createApp(await createPairedAdapters(), api);
  render(<App />);
  await advanceTime();

  screen.unmount();
  render(<App />);
  await advanceTime();

  expect(screen.getByText('Employee code')).toBeOnTheScreen();
  expect(api.sockets).toHaveLength(1);
});
