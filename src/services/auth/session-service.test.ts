import { testTokens } from '../../testing/accounts';
import { createFakeSecureStorage } from '../../testing/fakeAdapters';
import {
  createApiError,
  createNetworkError,
  mockApi,
} from '../../testing/mockApi';
import { HttpClient } from '../http';
import { SessionService } from './session-service';

const renewedTokens = { accessToken: 'access-2', refreshToken: 'refresh-2' };

/** A session whose access token the server no longer accepts. */
async function createExpiredSession(refreshAnswer = renewedTokens) {
  const api = mockApi({
    'GET /live': ({ token }) =>
      token === renewedTokens.accessToken
        ? 'live'
        : createApiError(401, 'unauthenticated'),
    'POST /auth/refresh': refreshAnswer,
    'POST /auth/logout': createNetworkError(),
  });
  const secureStorage = createFakeSecureStorage();
  const session = new SessionService(secureStorage, api.transport);
  await session.saveTokens(testTokens);
  const onExpiry = jest.fn();
  session.subscribeToExpiry(onExpiry);
  const http = new HttpClient(api.transport, session);

  async function getStoredAccessToken() {
    const restartedSession = new SessionService(secureStorage, api.transport);
    await restartedSession.restoreTokens();
    return restartedSession.getAccessToken();
  }

  const fetchLive = () => http.request({ url: '/live' });
  return { api, session, onExpiry, fetchLive, getStoredAccessToken };
}

it('repeats a request with a renewed access token', async () => {
  const { fetchLive } = await createExpiredSession();

  await expect(fetchLive()).resolves.toBe('live');
});

it('stores the renewed tokens', async () => {
  const { fetchLive, getStoredAccessToken } = await createExpiredSession();

  await fetchLive();

  expect(await getStoredAccessToken()).toBe(renewedTokens.accessToken);
});

it('refreshes once for concurrent requests', async () => {
  const { api, fetchLive } = await createExpiredSession();

  await Promise.all([fetchLive(), fetchLive(), fetchLive()]);

  expect(api.getRequests('POST /auth/refresh')).toHaveLength(1);
});

it('ends the session when the server refuses the refresh token', async () => {
  const { fetchLive, onExpiry, getStoredAccessToken } =
    await createExpiredSession(createApiError(401, 'session_expired'));

  await expect(fetchLive()).rejects.toMatchObject({ code: 'session_expired' });

  expect(onExpiry).toHaveBeenCalledTimes(1);
  expect(await getStoredAccessToken()).toBeUndefined();
});

it.each([
  ['a timeout', createNetworkError('timeout')],
  ['no connection', createNetworkError('no_connection')],
  ['a server fault', createApiError(503, 'unavailable')],
  ["a proxy's 401", createApiError(401, 'unexpected_response')],
  ["a proxy's 401 with a code", createApiError(401, 'token_required')],
])('keeps the session when the refresh meets %s', async (_cause, error) => {
  const { fetchLive, getStoredAccessToken } = await createExpiredSession(error);

  await expect(fetchLive()).rejects.toBe(error);

  expect(await getStoredAccessToken()).toBe(testTokens.accessToken);
});

it.each([
  ['an empty body', ''],
  ['other JSON', { success: true }],
])('keeps the session when the refresh gets %s', async (_name, body) => {
  const { fetchLive, getStoredAccessToken } = await createExpiredSession(body);

  await expect(fetchLive()).rejects.toMatchObject({ kind: 'no_connection' });

  expect(await getStoredAccessToken()).toBe(testTokens.accessToken);
});

it('erases the tokens on sign-out without a connection', async () => {
  const { session, getStoredAccessToken } = await createExpiredSession();

  await session.endSession();

  expect(await getStoredAccessToken()).toBeUndefined();
});

it('discards tokens that arrive after a sign-out', async () => {
  const { session, fetchLive, getStoredAccessToken } =
    await createExpiredSession(async () => {
      await session.endSession();
      return renewedTokens;
    });

  await expect(fetchLive()).rejects.toMatchObject({ status: 401 });

  expect(await getStoredAccessToken()).toBeUndefined();
});
