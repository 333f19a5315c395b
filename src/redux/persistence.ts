import {
  createMigrate,
  type MigrationManifest,
  type PersistConfig,
} from 'redux-persist';
import type { KeyValueStorage } from '../platform/types';
import { persistedSlices, type RootState } from './rootReducer';

/** A change to a persisted slice raises the version and adds a migration to it. */
const persistedStateVersion = 1;
const migrations: MigrationManifest = {};

export function createPersistConfig(
  storage: KeyValueStorage,
): PersistConfig<RootState> {
  return {
    key: 'root',
    version: persistedStateVersion,
    migrate: createMigrate(migrations),
    whitelist: persistedSlices,
    // After the default timeout, the initial state would overwrite the stored one.
    timeout: 0,
    storage: {
      getItem: async (key: string) => storage.getString(key) ?? null,
      setItem: async (key: string, value: string) =>
        storage.setString(key, value),
      removeItem: async (key: string) => storage.remove(key),
    },
  };
}
