import { createApiError } from '../../testing/mockApi';
import {
  launchStation,
  pairAndLoadRoster,
  reconnectNetwork,
  startStation,
  startStationWithQueuedMark,
} from '../../testing/station';
import { heartbeatIntervalMs, pollIntervalMs } from './station-sync';

async function changeStatus({ api }, status) {
  api.state.device.status = status;
  api.emitEvent('device:status', api.state.device);
  await jest.advanceTimersByTimeAsync(0);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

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
