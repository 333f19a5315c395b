import { getStorageErrorCode } from './storage-error';

it.each([
  ['SQLite', { message: 'Error code 13: database or disk is full' }],
  ['Android', { message: 'write failed: ENOSPC (No space left on device)' }],
  ['iOS', { code: 'NSCocoaErrorDomain:640', message: 'No hay espacio.' }],
])('recognises a full disk from %s', (_source, error) => {
  expect(getStorageErrorCode(error)).toBe('storage_full');
});

it('does not blame the disk space for a corrupt database', () => {
  const error = new Error('database disk image is malformed');

  expect(getStorageErrorCode(error)).toBe('storage_failed');
});
