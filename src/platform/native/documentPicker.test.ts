import { keepLocalCopy, pick } from '@react-native-documents/picker';
import { documentPicker } from './documentPicker';

jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  types: { allFiles: '*/*' },
  isErrorWithCode: (error: object) => 'code' in error,
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
}));

const sourceUri = 'content://documents/1';

beforeEach(() => {
  jest
    .mocked(pick)
    .mockResolvedValue([
      { uri: sourceUri, name: 'staff.csv', size: 120 },
    ] as never);
});

it('returns a cached copy under the original name', async () => {
  jest
    .mocked(keepLocalCopy)
    .mockResolvedValue([
      { status: 'success', sourceUri, localUri: 'file:///cache/import.csv' },
    ]);

  const file = await documentPicker.pickCsvFile();

  expect(keepLocalCopy).toHaveBeenCalledWith({
    files: [{ uri: sourceUri, fileName: 'import.csv' }],
    destination: 'cachesDirectory',
  });
  expect(file).toEqual({
    uri: 'file:///cache/import.csv',
    name: 'staff.csv',
    type: 'text/csv',
    sizeBytes: 120,
  });
});

it('rejects when the copy resolves with an error status', async () => {
  jest
    .mocked(keepLocalCopy)
    .mockResolvedValue([
      { status: 'error', sourceUri, copyError: 'disk full' },
    ]);

  await expect(documentPicker.pickCsvFile()).rejects.toThrow('disk full');
});

it('returns null when the user cancels', async () => {
  jest.mocked(pick).mockRejectedValue({ code: 'OPERATION_CANCELED' });

  expect(await documentPicker.pickCsvFile()).toBeNull();
});

it('rethrows any other picker error', async () => {
  const error = { code: 'ASYNC_OP_IN_PROGRESS' };
  jest.mocked(pick).mockRejectedValue(error);

  await expect(documentPicker.pickCsvFile()).rejects.toBe(error);
});
