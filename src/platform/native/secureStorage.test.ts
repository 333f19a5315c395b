import { setGenericPassword } from 'react-native-keychain';
import type { KeyValueStorage } from '../types';
import { createSecureStorage } from './secureStorage';

const mockKeychain = new Map<string, string>();

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this device only' },
  STORAGE_TYPE: { AES_GCM_NO_AUTH: 'no authentication' },
  getAllGenericPasswordServices: async () => [...mockKeychain.keys()],
  getGenericPassword: async ({ service }: { service: string }) =>
    mockKeychain.has(service) && { password: mockKeychain.get(service) },
  resetGenericPassword: async ({ service }: { service: string }) =>
    mockKeychain.delete(service),
  setGenericPassword: jest.fn(async (_username, password, { service }) =>
    mockKeychain.set(service, password),
  ),
}));

function createInstallationStorage(): KeyValueStorage {
  const values = new Map<string, string>();
  return {
    getString: key => values.get(key),
    setString: (key, value) => values.set(key, value),
    remove: key => values.delete(key),
    clear: () => values.clear(),
  };
}

beforeEach(() => mockKeychain.clear());

it('stores an item for this device only, without a biometric prompt', async () => {
  await createSecureStorage(createInstallationStorage()).setItem('token', 'a');

  expect(setGenericPassword).toHaveBeenLastCalledWith('token', 'a', {
    service: 'com.daymark.app.token',
    accessible: 'this device only',
    storage: 'no authentication',
  });
});

it('keeps an item after a restart', async () => {
  const installationStorage = createInstallationStorage();
  await createSecureStorage(installationStorage).setItem('token', 'a');

  const restartedStorage = createSecureStorage(installationStorage);

  expect(await restartedStorage.getItem('token')).toBe('a');
});

it('erases the items of a previous installation', async () => {
  await createSecureStorage(createInstallationStorage()).setItem('token', 'a');

  const reinstalledStorage = createSecureStorage(createInstallationStorage());

  expect(await reinstalledStorage.getItem('token')).toBeNull();
});

it('removes an item', async () => {
  const storage = createSecureStorage(createInstallationStorage());
  await storage.setItem('token', 'a');

  await storage.removeItem('token');

  expect(await storage.getItem('token')).toBeNull();
});

it('rejects when the keychain reports a failed write', async () => {
  const storage = createSecureStorage(createInstallationStorage());
  jest.mocked(setGenericPassword).mockResolvedValueOnce(false);

  await expect(storage.setItem('token', 'a')).rejects.toThrow(
    'keychain write failed for key "token"',
  );
});
