import { createNetworkError } from '../../testing/mockApi';
import {
  createRosterEmployee,
  launchStation,
  pairAndLoadRoster,
  reconnectNetwork,
  startStation,
  startStationWithQueuedMark,
  testPin,
} from '../../testing/station';
import { restoreRetryDelayMs } from './station-service';
import { pollIntervalMs } from './station-sync';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('pairing', () => {
  it('loads every page of the roster', async () => {
    const { station, api } = await launchStation();
    const { org, device } = api.state;
    api.routes['GET /devices/roster'] = ({ params: { cursor } }) => ({
      org,
      device,
      items: cursor ? [createRosterEmployee()] : [],
      nextCursor: 'cursor-1',
      hasMore: !cursor,
    });

    await pairAndLoadRoster(station);

    expect(
      await station.getSession().clocking.verifyPin('1042', testPin),
    ).toMatchObject({ kind: 'accepted' });
  });

  it('fetches the PIN key once an administrator confirms the phone', async () => {
    const { station, api } = await launchStation();
    api.state.device.status = 'pairing';
    await pairAndLoadRoster(station);

    api.state.device.status = 'active';
    await jest.advanceTimersByTimeAsync(pollIntervalMs);

    expect(
      await station.getSession().clocking.verifyPin('1042', testPin),
    ).toMatchObject({ kind: 'accepted' });
  });

  it('requests no roster until the PIN key has arrived', async () => {
    const context = await launchStation();
    const { station, api } = context;
    api.state.device.status = 'pairing';
    await pairAndLoadRoster(station);
    api.routes['POST /devices/complete-pairing'] = createNetworkError();
    api.state.device.status = 'active';
    await jest.advanceTimersByTimeAsync(pollIntervalMs);

    api.emitEvent('employee:changed');
    await jest.advanceTimersByTimeAsync(0);

    expect(api.getRequests('GET /devices/roster')).toEqual([]);
  });

  it("sends no mark to another organisation when the app ends during that organisation's pairing", async () => {
    const { station, api, adapters } = await startStationWithQueuedMark();
    const { setItem } = adapters.secureStorage;
    adapters.secureStorage.setItem = async (key, value) => {
      await setItem(key, value);
      throw new Error('process ended');
    };
    Object.assign(api.state.device, { id: 'device-2', orgId: 'org-2' });
    await expect(station.pairDevice('123456')).rejects.toThrow();

    await launchStation({ api, adapters });
    await reconnectNetwork({ adapters });

    expect(api.getRequests('POST /marks')).toEqual([]);
  });
});

describe('an unreadable keychain', () => {
  async function restartWithFailedRead() {
    const { adapters } = await startStation();
    jest
      .spyOn(adapters.secureStorage, 'getItem')
      .mockRejectedValueOnce(new Error('keystore'));
    return launchStation({ adapters });
  }

  it('is read again unattended', async () => {
    const { station } = await restartWithFailedRead();

    await jest.advanceTimersByTimeAsync(restoreRetryDelayMs);

    expect(station.profile.getValue().status).toBe('active');
  });

  it('does not make any password valid for leaving kiosk mode', async () => {
    const { station } = await restartWithFailedRead();

    await expect(station.exitKiosk('any')).rejects.toThrow();

    expect(station.profile.getValue().isKioskActive).toBe(true);
  });
});

describe('kiosk mode', () => {
  it("is not left on a captive portal's 200", async () => {
    const { station, api } = await startStation();
    api.routes['POST /devices/verify-admin'] = {};

    await expect(station.exitKiosk('any')).rejects.toMatchObject({
      code: 'no_connection',
    });

    expect(station.profile.getValue().isKioskActive).toBe(true);
  });

  it('releases the socket when it is left', async () => {
    const { station, api } = await startStation();

    await station.exitKiosk('password');

    expect(api.sockets.at(-1).isClosed).toBe(true);
  });

  it('keeps sending the queue after it is left', async () => {
    const context = await startStationWithQueuedMark();
    await context.station.exitKiosk('password');

    await reconnectNetwork(context);

    expect(context.api.listStoredMarks()).toHaveLength(1);
  });
});
