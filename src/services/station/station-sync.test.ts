import { createApiError, createNetworkError } from '../../testing/mockApi';
import {
  reconnectNetwork,
  startStation,
  startStationWithQueuedMark,
} from '../../testing/station';
import { heartbeatIntervalMs } from './station-sync';

function listHeartbeats(api) {
  return api.getRequests('POST /devices/heartbeat').map(({ body }) => body);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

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
