import { configureStore, type Store } from '@reduxjs/toolkit';
import { persistReducer, type PersistState } from 'redux-persist';
import type { Services } from '../services';
import { api } from './api';
import { createPersistConfig } from './persistence';
import { rootReducer, type RootState } from './rootReducer';
import type { AppDispatch } from './thunks';

export type AppStore = Store<RootState & { _persist: PersistState }> & {
  dispatch: AppDispatch;
};

export function createAppStore(services: Services): AppStore {
  const persistConfig = createPersistConfig(services.platform.keyValueStorage);
  return configureStore({
    reducer: persistReducer(persistConfig, rootReducer),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // Both checks walk the whole state on each action, which can hold 20,000 employees.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(api.middleware),
    devTools: false,
  });
}
