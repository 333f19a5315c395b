/** SQLite's SQLITE_FULL, Android's ENOSPC and iOS's NSFileWriteOutOfSpaceError. */
const diskFullPattern = /disk is full|ENOSPC|NSCocoaErrorDomain:640/;

/** The refusal code for an `error` from the phone's own storage. */
export function getStorageErrorCode(
  error: unknown,
): 'storage_full' | 'storage_failed' {
  const { code, message } = error as { code?: string; message?: string };
  return diskFullPattern.test(`${code} ${message}`)
    ? 'storage_full'
    : 'storage_failed';
}
