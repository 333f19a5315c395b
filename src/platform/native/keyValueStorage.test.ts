import { createMMKV } from 'react-native-mmkv';
import { openEncryptedStorage, openStorage } from './keyValueStorage';

// Under Jest, createMMKV returns the library's own in-memory store.
jest.mock('react-native-nitro-modules', () => ({}));
jest.mock('react-native-mmkv', () => ({
  createMMKV: jest.fn(jest.requireActual('react-native-mmkv').createMMKV),
}));

it('uses AES-256, the only cipher that accepts a 32-byte key', () => {
  const encryptionKey = 'k'.repeat(32);

  openEncryptedStorage('roster', encryptionKey);

  expect(createMMKV).toHaveBeenLastCalledWith({
    id: 'roster',
    encryptionKey,
    encryptionType: 'AES-256',
  });
});

it('reads a stored string', () => {
  const storage = openStorage('settings');

  storage.setString('theme', 'dark');

  expect(storage.getString('theme')).toBe('dark');
});

it('removes a key', () => {
  const storage = openStorage('settings');
  storage.setString('theme', 'dark');

  storage.remove('theme');

  expect(storage.getString('theme')).toBeUndefined();
});

it('clears every key', () => {
  const storage = openStorage('settings');
  storage.setString('theme', 'dark');

  storage.clear();

  expect(storage.getString('theme')).toBeUndefined();
});
