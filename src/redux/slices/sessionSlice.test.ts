import { persistStore } from 'redux-persist';
import { createAccount, testTokens } from '../../testing/accounts';
import { createTestStore } from '../../testing/createTestStore';
import { createFakeAdapters } from '../../testing/fakeAdapters';
import { createApiError, mockApi } from '../../testing/mockApi';
import { api as cachedApi } from '../api';
import {
  restoreSession,
  selectAccount,
  selectHasSessionExpired,
  signIn,
  signOut,
} from './sessionSlice';
import { selectThemeSetting, themeChanged } from './settingsSlice';

const account = createAccount();

/** Starts the store as the app does. Without `routes`, every request fails. */
async function startStore(adapters, routes = {}) {
  const api = mockApi(routes);
  const { store } = createTestStore({ adapters, api, account: null });
  let persistor;
  await new Promise(resolve => {
    persistor = persistStore(store, null, resolve);
  });
  await store.dispatch(restoreSession());
  return { store, api, flush: persistor.flush };
}

async function startSignedInStore(adapters = createFakeAdapters()) {
  const context = await startStore(adapters, {
    'POST /auth/login': testTokens,
    'GET /me': account,
  });
  await context.store.dispatch(
    signIn({ email: account.user.email, password: 'correct horse' }),
  );
  await context.flush();
  return { ...context, adapters };
}

it('restores the session after a restart without the server', async () => {
  const { adapters } = await startSignedInStore();

  const { store } = await startStore(adapters);

  expect(selectAccount(store.getState())).toEqual(account);
});

it('keeps tokens and passwords out of key-value storage', async () => {
  const { adapters } = await startSignedInStore();

  const storedState = adapters.keyValueStorage.getString('persist:root');

  expect(storedState).toContain(account.user.email);
  expect(storedState).not.toMatch(/access-token|refresh-token|correct horse/);
});

it('drops a cached account that has no tokens', async () => {
  const { keyValueStorage } = (await startSignedInStore()).adapters;

  const { store } = await startStore(createFakeAdapters({ keyValueStorage }));

  expect(selectAccount(store.getState())).toBeNull();
});

it('keeps the theme across a sign-out and a restart', async () => {
  const { store, adapters, flush } = await startSignedInStore();
  store.dispatch(themeChanged('light'));
  await store.dispatch(signOut());
  await flush();

  const restarted = await startStore(adapters);

  expect(selectThemeSetting(restarted.store.getState())).toBe('light');
});

it('records that the server ended the session', async () => {
  const { store, api } = await startSignedInStore();
  api.routes['GET /me'] = createApiError(401, 'unauthenticated');
  api.routes['POST /auth/refresh'] = createApiError(401, 'session_expired');

  await store.dispatch(cachedApi.endpoints.getMe.initiate());

  expect(selectHasSessionExpired(store.getState())).toBe(true);
});

it('empties the query cache on sign-out', async () => {
  const { store } = await startSignedInStore();
  const { getMe } = cachedApi.endpoints;
  await store.dispatch(getMe.initiate());

  await store.dispatch(signOut());

  expect(getMe.select()(store.getState()).data).toBeUndefined();
});

it('deletes exported files on sign-out', async () => {
  const { store, adapters } = await startSignedInStore();
  const uri = await adapters.files.writeCacheFile('report.csv', 'date,code');

  await store.dispatch(signOut());

  expect(await adapters.files.hasFile(uri)).toBe(false);
});
