import type { KeyValueStorage, SecureStorage } from '../../src/platform/types';

/** The part of `localStorage` whose keys start with `keyPrefix`. */
export function createKeyValueStorage(keyPrefix: string): KeyValueStorage {
  return {
    getString: key => localStorage.getItem(keyPrefix + key) ?? undefined,
    setString: (key, value) => localStorage.setItem(keyPrefix + key, value),
    remove: key => localStorage.removeItem(keyPrefix + key),
    clear() {
      Object.keys(localStorage)
        .filter(key => key.startsWith(keyPrefix))
        .forEach(key => localStorage.removeItem(key));
    },
  };
}

export function createSecureStorage(keyPrefix: string): SecureStorage {
  const storage = createKeyValueStorage(keyPrefix);
  return {
    getItem: async key => storage.getString(key) ?? null,
    setItem: async (key, value) => storage.setString(key, value),
    removeItem: async key => storage.remove(key),
  };
}
