import {
  ACCESSIBLE,
  getAllGenericPasswordServices,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { KeyValueStorage, SecureStorage } from '../types';

const SERVICE_PREFIX = 'com.daymark.app.';
const KEYCHAIN_CLEARED_KEY = 'isKeychainCleared';

/** The iOS keychain survives an uninstall; `installationStorage` does not. */
async function clearPreviousInstallation(
  installationStorage: KeyValueStorage,
): Promise<void> {
  if (installationStorage.getString(KEYCHAIN_CLEARED_KEY)) {
    return;
  }
  for (const service of await getAllGenericPasswordServices()) {
    if (service.startsWith(SERVICE_PREFIX)) {
      await resetGenericPassword({ service });
    }
  }
  installationStorage.setString(KEYCHAIN_CLEARED_KEY, 'true');
}

export function createSecureStorage(
  installationStorage: KeyValueStorage,
): SecureStorage {
  const cleanup = clearPreviousInstallation(installationStorage);
  return {
    async getItem(key) {
      await cleanup;
      const item = await getGenericPassword({ service: SERVICE_PREFIX + key });
      return item ? item.password : null;
    },

    async setItem(key, value) {
      await cleanup;
      const result = await setGenericPassword(key, value, {
        service: SERVICE_PREFIX + key,
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
      });
      if (!result) {
        throw new Error(`keychain write failed for key "${key}"`);
      }
    },

    async removeItem(key) {
      await cleanup;
      await resetGenericPassword({ service: SERVICE_PREFIX + key });
    },
  };
}
