import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  createAccount,
  createNetworkError,
  mockApi,
  renderScreen,
  pressButton,
} from '../../../testing';
import { createDevice } from '../../../testing/devices';
import { DevicesScreen } from './DevicesScreen';

const pairingCode = { id: 'code-1', code: '481907', expiresInSeconds: 600 };
let realtime;

afterEach(() => act(() => realtime.disconnect()));

function renderDevices(
  devices,
  { routes = {}, account = createAccount() } = {},
) {
  const api = mockApi({
    'GET /devices': { items: devices, nextCursor: null },
    'POST /devices/pairing-codes': pairingCode,
    'PATCH /devices/device-1': {},
    ...routes,
  });
  ({ realtime } = renderScreen(DevicesScreen, { api, account }).services);
  act(() => realtime.connect(async () => 'token'));
  act(() => api.emitEvent('ready'));
  return api;
}

async function requestPairingCode() {
  await pressButton('Pair station');
  fireEvent.changeText(screen.getByLabelText('Station name'), 'Till');
  await pressButton('Show code');
}

describe('the list', () => {
  it('says when no station is paired', async () => {
    renderDevices([]);

    expect(await screen.findByText('No stations paired')).toBeVisible();
  });

  it('shows a station not seen for over 15 minutes as offline', async () => {
    const lastSeenAt = new Date(Date.now() - 2 * 3_600_000).toISOString();
    renderDevices([createDevice({ lastSeenAt })]);

    expect(await screen.findByText('Offline')).toBeVisible();
    expect(screen.getByText('Main site · 2 hours ago')).toBeVisible();
  });

  it('applies a status event without another request', async () => {
    const api = renderDevices([createDevice()]);
    await screen.findByText('Active');

    act(() =>
      api.emitEvent('device:status', createDevice({ queuedMarkCount: 3 })),
    );

    expect(await screen.findByText('3 marks unsent')).toBeVisible();
    expect(api.getRequests('GET /devices')).toHaveLength(1);
  });

  it('loads again after an event that arrives during a request', async () => {
    let resolveFirstAnswer;
    const firstAnswer = new Promise(resolve => (resolveFirstAnswer = resolve));
    const api = renderDevices([], {
      routes: { 'GET /devices': () => firstAnswer },
    });
    await waitFor(() =>
      expect(api.getRequests('GET /devices')).toHaveLength(1),
    );
    api.routes['GET /devices'] = { items: [createDevice()], nextCursor: null };

    act(() => api.emitEvent('device:status', createDevice()));
    resolveFirstAnswer({ items: [], nextCursor: null });

    expect(await screen.findByText('Front gate')).toBeVisible();
  });

  it('offers to try again after a failed load', async () => {
    const api = renderDevices([], {
      routes: { 'GET /devices': createNetworkError() },
    });
    await screen.findByText('No connection');
    api.routes['GET /devices'] = { items: [createDevice()], nextCursor: null };

    await pressButton('Try again');

    expect(await screen.findByText('Front gate')).toBeVisible();
  });
});

describe('pairing', () => {
  it('shows the code for the only site with a countdown', async () => {
    const api = renderDevices([]);

    await requestPairingCode();

    expect(
      await screen.findByLabelText('Pairing code 4 8 1 9 0 7'),
    ).toBeVisible();
    expect(screen.getByText(/^Valid for \d+:\d\d/)).toBeVisible();
    expect(api.getRequests('POST /devices/pairing-codes')[0].body).toEqual({
      name: 'Till',
      siteId: 'site-1',
    });
  });

  it('asks for a site when there are several', async () => {
    const sites = [
      { id: 'site-1', name: 'Main site' },
      { id: 'site-2', name: 'Harbour Shop' },
    ];
    renderDevices([], { account: createAccount({ sites }) });

    await requestPairingCode();

    expect(
      await screen.findByText('Choose where this station is'),
    ).toBeVisible();
  });

  it('closes when a phone uses the code', async () => {
    const api = renderDevices([]);
    await requestPairingCode();
    await screen.findByLabelText(/^Pairing code/);

    act(() =>
      api.emitEvent('device:status', createDevice({ pairingCodeId: 'code-1' })),
    );

    expect(await screen.findByText('Front gate is paired')).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^Pairing code/)).toBeNull();
  });

  it('asks for confirmation of a phone that awaits it', async () => {
    const api = renderDevices([]);
    await requestPairingCode();
    await screen.findByLabelText(/^Pairing code/);
    const device = createDevice({ pairingCodeId: 'code-1', status: 'pairing' });
    act(() => api.emitEvent('device:status', device));

    await pressButton('Yes, pair it');

    await screen.findByText('Front gate is paired');
    expect(api.getRequests('PATCH /devices/device-1')[0].body).toEqual({
      status: 'active',
    });
  });

  it('replaces an expired code', async () => {
    const expiredCode = { id: 'code-0', code: '111111', expiresInSeconds: 0 };
    const api = renderDevices([], {
      routes: { 'POST /devices/pairing-codes': expiredCode },
    });
    await requestPairingCode();
    await screen.findByText('This code has expired');
    api.routes['POST /devices/pairing-codes'] = pairingCode;

    await pressButton('Get a new code');

    expect(
      await screen.findByLabelText('Pairing code 4 8 1 9 0 7'),
    ).toBeVisible();
  });

  it('invalidates the code on Cancel', async () => {
    const api = renderDevices([]);
    await requestPairingCode();
    await screen.findByLabelText(/^Pairing code/);

    await pressButton('Cancel');

    await waitFor(() =>
      expect(
        api.getRequests('DELETE /devices/pairing-codes/code-1'),
      ).toHaveLength(1),
    );
  });
});

describe('the detail sheet', () => {
  it('says how far a wrong clock is off', async () => {
    renderDevices([createDevice({ clockSkewSeconds: -420 })]);

    await pressButton(/Front gate/);

    expect(screen.getByText('7 minutes slow')).toBeVisible();
  });

  it('lists set-aside marks and lockouts', async () => {
    const at = '2027-01-14T09:05:00Z';
    const device = createDevice({ setAsideMarkCount: 1, lastLockoutAt: at });
    const detail = {
      device,
      setAsideMarks: [{ employeeName: 'Mei Tanaka', at, errorCode: 'invalid' }],
      lockouts: [{ id: 'lockout-1', employeeName: null, lockedAt: at }],
    };
    renderDevices([device], { routes: { 'GET /devices/device-1': detail } });

    await pressButton(/Front gate/);

    expect(await screen.findByText('Mei Tanaka')).toBeVisible();
    expect(screen.getByText('Unknown code')).toBeVisible();
  });

  it('renames a station', async () => {
    const api = renderDevices([createDevice()]);
    await pressButton(/Front gate/);
    await pressButton('Rename');

    fireEvent.changeText(screen.getByLabelText('Station name'), ' Side door ');
    await pressButton('Save');

    await waitFor(() =>
      expect(screen.queryByText('Rename station')).toBeNull(),
    );
    expect(api.getRequests('PATCH /devices/device-1')[0].body).toEqual({
      name: 'Side door',
    });
  });

  it.each([
    ['active', 'Disable', 'disabled'],
    ['disabled', 'Enable', 'active'],
    ['active', 'Revoke', 'revoked'],
  ] as const)('changes %s with %s to %s', async (status, action, expected) => {
    const api = renderDevices([createDevice({ status })]);
    await pressButton(/Front gate/);
    await pressButton(action);

    await pressButton(`${action} station`);

    await screen.findByText(/^Front gate is /);
    expect(api.getRequests('PATCH /devices/device-1')[0].body).toEqual({
      status: expected,
    });
  });

  it('warns of unsent marks before revoking', async () => {
    renderDevices([createDevice({ queuedMarkCount: 4 })]);
    await pressButton(/Front gate/);

    await pressButton('Revoke');

    expect(screen.getByText(/It has 4 unsent marks/)).toBeVisible();
  });

  it('stays open and shows a failed change', async () => {
    renderDevices([createDevice()], {
      routes: { 'PATCH /devices/device-1': createNetworkError() },
    });
    await pressButton(/Front gate/);
    await pressButton('Disable');

    await pressButton('Disable station');

    expect(await screen.findByText('No connection')).toBeVisible();
    expect(screen.getByText('Disable Front gate?')).toBeVisible();
  });
});
