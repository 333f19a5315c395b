import { api as cachedApi } from '../redux/api';
import { sessionStarted } from '../redux/slices/sessionSlice';
import { createAppStore, type AppStore } from '../redux/store';
import { createServices } from '../services';
import { createAccount, testTokens } from './accounts';
import { createFakeAdapters } from './fakeAdapters';
import { mockApi } from './mockApi';

const stores: AppStore[] = [];

// Resetting cancels the cache's timers, which would otherwise outlive the test.
afterEach(() => {
  for (const store of stores.splice(0)) {
    store.dispatch(cachedApi.util.resetApiState());
  }
});

/** The real store and services on fakes. Pass `account: null` to be signed out. */
export function createTestStore({
  adapters = createFakeAdapters(),
  api = mockApi(),
  account = createAccount(),
} = {}) {
  const services = createServices(adapters, api);
  const store = createAppStore(services);
  stores.push(store);
  if (account) {
    api.routes['GET /me'] ??= account;
    services.session.saveTokens(testTokens);
    store.dispatch(sessionStarted(account));
  }
  return { store, services, adapters, api };
}
