import { createApiError, createNetworkError } from '../../testing/mockApi';
import {
  createRosterEmployee,
  launchStation,
  pairAndLoadRoster,
  testPin,
} from '../../testing/station';
import { restoreRetryDelayMs } from './station-service';
import { heartbeatIntervalMs, pollIntervalMs } from './station-sync';

async function startStation() {
  const context = await launchStation();
  await pairAndLoadRoster(context.station);
  await jest.advanceTimersByTimeAsync(0);
  return context;
}

async function startStationWithQueuedMark() {
  const context = await startStation();
  context.adapters.network.setConnected(false);
  const { clocking } = context.station.getSession();
  const { employee } = await clocking.verifyPin('1042', testPin);
  const choice = { type: 'in', typeOverridden: false };
  await clocking.recordMark(employee, choice, 'file:///cache/photo.jpg');
  return context;
}

async function changeStatus({ api }, status) {
  api.state.device.status = status;
  api.emitEvent('device:status', api.state.device);
  await jest.advanceTimersByTimeAsync(0);
}

async function reconnectNetwork({ adapters }) {
  adapters.network.setConnected(true);
  await jest.advanceTimersByTimeAsync(0);
}

function listHeartbeats(api) {
  return api.getRequests('POST /devices/heartbeat').map(({ body }) => body);
}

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

describe('a 401', () => {
  async function getStatusAfter(error) {
    const { station, api } = await startStation();
    api.routes['POST /devices/heartbeat'] = error;
    await jest.advanceTimersByTimeAsync(heartbeatIntervalMs);
    return station.profile.getValue().status;
  }

  it('revokes a station whose token the server does not know', async () => {
    const error = createApiError(401, 'unauthenticated', { status: 'revoked' });

    expect(await getStatusAfter(error)).toBe('revoked');
  });

  it.each([
    ['a proxy', 'unexpected_response'],
    ['a dropped Authorization header', 'unauthenticated'],
  ])('leaves the station active when caused by %s', async (_cause, code) => {
    expect(await getStatusAfter(createApiError(401, code))).toBe('active');
  });
});

describe('heartbeat', () => {
  it('is sent every five minutes', async () => {
    const { api } = await startStation();
    const initialCount = listHeartbeats(api).length;

    await jest.advanceTimersByTimeAsync(2 * heartbeatIntervalMs);

    expect(listHeartbeats(api)).toHaveLength(initialCount + 2);
  });

  it('carries the queue length, the battery, the version and the clock', async () => {
    const context = await startStationWithQueuedMark();
    context.api.routes['POST /marks'] = createNetworkError();

    await reconnectNetwork(context);

    expect(listHeartbeats(context.api).at(-1)).toMatchObject({
      queuedMarkCount: 1,
      batteryPercent: 80,
      appVersion: '1.0.0',
      sentAt: new Date().toISOString(),
    });
  });

  it('reports at once that the backlog is gone', async () => {
    const context = await startStationWithQueuedMark();

    await reconnectNetwork(context);

    expect(listHeartbeats(context.api).at(-1).queuedMarkCount).toBe(0);
  });

  it('lists the set-aside marks', async () => {
    const context = await startStationWithQueuedMark();
    context.api.routes['POST /marks'] = createApiError(
      422,
      'validation_failed',
    );

    await reconnectNetwork(context);

    expect(listHeartbeats(context.api).at(-1)).toMatchObject({
      setAsideMarkCount: 1,
      setAsideMarks: [
        { employeeName: 'Amara Okafor', errorCode: 'validation_failed' },
      ],
    });
  });
});

describe('a disabled station', () => {
  it('holds its queue back', async () => {
    const context = await startStationWithQueuedMark();
    await changeStatus(context, 'disabled');

    await reconnectNetwork(context);

    expect(context.api.listStoredMarks()).toEqual([]);
  });

  it('sends its queue once it is enabled', async () => {
    const context = await startStationWithQueuedMark();
    await changeStatus(context, 'disabled');
    await reconnectNetwork(context);

    context.api.state.device.status = 'active';
    await jest.advanceTimersByTimeAsync(pollIntervalMs);

    expect(context.api.listStoredMarks()).toHaveLength(1);
  });
});

describe('a revoked station', () => {
  it('erases its secrets and its roster', async () => {
    const context = await startStation();
    const { secureStorage, openEncryptedStorage } = context.adapters;

    await changeStatus(context, 'revoked');

    expect(await secureStorage.getItem('station.secrets')).toBeNull();
    expect(
      openEncryptedStorage('station-device-1').getString('employee:employee-1'),
    ).toBeUndefined();
  });

  it('learns of the revocation from a refused request', async () => {
    const { station, api } = await startStation();
    api.routes['POST /devices/heartbeat'] = createApiError(
      403,
      'station_disabled',
      { status: 'revoked' },
    );

    await jest.advanceTimersByTimeAsync(heartbeatIntervalMs);

    expect(station.profile.getValue().status).toBe('revoked');
  });

  it('stays revoked in kiosk mode after a restart', async () => {
    const context = await startStation();
    await changeStatus(context, 'revoked');

    const { station } = await launchStation({ adapters: context.adapters });

    expect(station.profile.getValue()).toMatchObject({
      status: 'revoked',
      isKioskActive: true,
    });
  });

  async function pairAgain(orgId) {
    const context = await startStationWithQueuedMark();
    await changeStatus(context, 'revoked');
    await reconnectNetwork(context);
    const changes = { id: 'device-2', orgId, status: 'active' };
    Object.assign(context.api.state.device, changes);
    await pairAndLoadRoster(context.station);
    await context.station.getSession().queue.flush();
    return context.api.getRequests('POST /marks');
  }

  it('sends its queue with the original device id after pairing again', async () => {
    expect(await pairAgain('org-1')).toMatchObject([
      {
        token: 'token-of-device-2',
        form: { fields: { deviceId: 'device-1' } },
      },
    ]);
  });

  it('does not send its queue to another organisation', async () => {
    expect(await pairAgain('org-2')).toEqual([]);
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
