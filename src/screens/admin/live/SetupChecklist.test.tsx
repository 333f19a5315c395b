import { act, screen } from '@testing-library/react-native';
import { mockApi, pressButton, renderScreen } from '../../../testing';
import { createDevice } from '../../../testing/devices';
import { SetupChecklist } from './SetupChecklist';

const pairingCode = { id: 'code-1', code: '481907', expiresInSeconds: 600 };
let realtime;

afterEach(() => act(() => realtime.disconnect()));

async function renderPairingCode() {
  const api = mockApi({
    'GET /devices': { items: [], nextCursor: null },
    'POST /devices/pairing-codes': pairingCode,
  });
  ({ realtime } = renderScreen(() => <SetupChecklist hasEmployees />, {
    api,
  }).services);
  act(() => realtime.connect(async () => 'token'));
  act(() => api.emitEvent('ready'));
  await pressButton(/^Pair a station/);
  await pressButton('Show code');
  await screen.findByLabelText(/^Pairing code/);
  return api;
}

it('requests a pairing code under a default station name', async () => {
  const api = await renderPairingCode();

  expect(api.getRequests('POST /devices/pairing-codes')[0].body).toEqual({
    name: 'Station 1',
    siteId: 'site-1',
  });
});

it('reports the pairing that completes the checklist', async () => {
  const api = await renderPairingCode();

  act(() =>
    api.emitEvent('device:status', createDevice({ pairingCodeId: 'code-1' })),
  );

  expect(await screen.findByText('Front gate is paired')).toBeOnTheScreen();
  expect(screen.queryByText('Pair a station')).toBeNull();
});
