import { mockApi } from '../../testing/mockApi';
import {
  heartbeatIntervalMs,
  maxReconnectDelayMs,
  RealtimeClient,
  responseTimeoutMs,
} from './realtime-client';

beforeEach(() => {
  jest.useFakeTimers();
  // The longest jitter makes each reconnection delay exact.
  jest.spyOn(Math, 'random').mockReturnValue(1);
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

function connectClient(getToken = async () => 'token') {
  const { sockets, createSocket } = mockApi();
  const client = new RealtimeClient(createSocket);
  client.connect(getToken);
  return { client, sockets };
}

function measureReconnectDelayMs(sockets) {
  const startTime = Date.now();
  sockets.at(-1).onclose();
  jest.advanceTimersToNextTimer();
  return Date.now() - startTime;
}

it('sends the token as the first message', async () => {
  const { sockets } = connectClient();

  await sockets[0].onopen();

  expect(sockets[0].sentMessages).toEqual([{ token: 'token' }]);
});

it('sends a new token on the same socket when the old one expires', async () => {
  const { sockets } = connectClient(async () => 'renewed');

  sockets[0].emitEvent('token:expired');
  await jest.advanceTimersByTimeAsync(0);

  expect(sockets).toHaveLength(1);
  expect(sockets[0].sentMessages).toEqual([{ token: 'renewed' }]);
});

it('delivers events to subscribers', () => {
  const { client, sockets } = connectClient();
  const listener = jest.fn();
  client.subscribe(listener);

  sockets[0].emitEvent('mark:created', { id: 'mark-1' });

  expect(listener).toHaveBeenCalledWith({
    event: 'mark:created',
    data: { id: 'mark-1' },
  });
});

it('doubles the reconnection delay up to its limit', () => {
  const { sockets } = connectClient();

  const delays = Array.from({ length: 7 }, () =>
    measureReconnectDelayMs(sockets),
  );

  expect(delays).toEqual([1000, 2000, 4000, 8000, 16000, 30000, 30000]);
});

it('resets the reconnection delay after a successful connection', () => {
  const { sockets } = connectClient();
  measureReconnectDelayMs(sockets);
  sockets[1].emitEvent('ready');

  expect(measureReconnectDelayMs(sockets)).toBe(1000);
});

it('reconnects when the token cannot be obtained', async () => {
  const { client, sockets } = connectClient(() => Promise.reject(new Error()));

  await sockets[0].onopen();

  expect(client.getStatus()).toBe('reconnecting');
});

it('does not report a failure when an established socket closes', () => {
  const { client, sockets } = connectClient();
  sockets[0].emitEvent('ready');

  sockets[0].onclose();

  expect(client.getStatus()).toBe('connecting');
});

it('closes a socket that does not answer a ping', () => {
  const { sockets } = connectClient();
  sockets[0].emitEvent('ready');

  jest.advanceTimersByTime(heartbeatIntervalMs + responseTimeoutMs);

  expect(sockets[0].sentMessages).toEqual([{ event: 'ping' }]);
  expect(sockets[0].isClosed).toBe(true);
});

it('keeps a socket that answers a ping', () => {
  const { sockets } = connectClient();
  sockets[0].emitEvent('ready');
  jest.advanceTimersByTime(heartbeatIntervalMs);

  sockets[0].emitEvent('pong');
  jest.advanceTimersByTime(responseTimeoutMs);

  expect(sockets[0].isClosed).toBe(false);
});

it('skips the reconnection delay when asked to check the connection', () => {
  const { client, sockets } = connectClient();
  sockets[0].onclose();

  client.checkConnection();

  expect(sockets).toHaveLength(2);
});

it('stops reconnecting after disconnect', () => {
  const { client, sockets } = connectClient();
  sockets[0].onclose();

  client.disconnect();
  jest.advanceTimersByTime(maxReconnectDelayMs);

  expect(sockets).toHaveLength(1);
});
