import { createMMKV, type MMKV } from 'react-native-mmkv';
import type { KeyValueStorage } from '../types';

function wrapMmkv(mmkv: MMKV): KeyValueStorage {
  return {
    getString: key => mmkv.getString(key),
    setString: (key, value) => mmkv.set(key, value),
    remove: key => mmkv.remove(key),
    clear: () => mmkv.clearAll(),
  };
}

export function openStorage(id: string): KeyValueStorage {
  return wrapMmkv(createMMKV({ id }));
}

export function openEncryptedStorage(
  id: string,
  encryptionKey: string,
): KeyValueStorage {
  return wrapMmkv(createMMKV({ id, encryptionKey, encryptionType: 'AES-256' }));
}
