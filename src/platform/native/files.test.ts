import * as fs from '@dr.pogodin/react-native-fs';
import { files } from './files';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/app data/cache',
  DocumentDirectoryPath: '/app data/documents',
  exists: jest.fn(),
  mkdir: jest.fn(),
  moveFile: jest.fn(),
  readdir: jest.fn(),
  readFile: jest.fn(),
  unlink: jest.fn(),
  writeFile: jest.fn(),
}));

beforeEach(() => jest.resetAllMocks());

it('creates the parent directory of a moved file', async () => {
  await files.moveToDocuments('file:///cache/a.jpg', 'photos/b.jpg');

  expect(fs.mkdir).toHaveBeenCalledWith('/app data/documents/photos');
  expect(fs.moveFile).toHaveBeenCalledWith(
    '/cache/a.jpg',
    '/app data/documents/photos/b.jpg',
  );
});

it('writes a document from base64 into its parent directory', async () => {
  await files.writeDocument('photos/b.jpg', '/9j/');

  expect(fs.mkdir).toHaveBeenCalledWith('/app data/documents/photos');
  expect(fs.writeFile).toHaveBeenCalledWith(
    '/app data/documents/photos/b.jpg',
    '/9j/',
    'base64',
  );
});

it('reads a file as base64', async () => {
  await files.readBase64('file:///app%20data/a.jpg');

  expect(fs.readFile).toHaveBeenCalledWith('/app data/a.jpg', 'base64');
});

it('percent-encodes a document URI', () => {
  expect(files.getDocumentUri('photos/b.jpg')).toBe(
    'file:///app%20data/documents/photos/b.jpg',
  );
});

it('decodes a percent-encoded URI before reading it', async () => {
  await files.readText('file:///cache/n%C3%B3mina%20%231.csv');

  expect(fs.readFile).toHaveBeenCalledWith('/cache/nómina #1.csv', 'utf8');
});

it('writes a cache file as UTF-8 and returns its URI', async () => {
  const uri = await files.writeCacheFile('report.csv', 'Zoë');

  expect(fs.writeFile).toHaveBeenCalledWith(
    '/app data/cache/exports/report.csv',
    'Zoë',
    'utf8',
  );
  expect(uri).toBe('file:///app%20data/cache/exports/report.csv');
});

it('deletes the directory of the cache files', async () => {
  jest.mocked(fs.exists).mockResolvedValue(true);

  await files.deleteCacheFiles();

  expect(fs.unlink).toHaveBeenCalledWith('/app data/cache/exports');
});

it('lists a missing directory as empty', async () => {
  jest.mocked(fs.exists).mockResolvedValue(false);

  expect(await files.listDocuments('photos')).toEqual([]);
});

it('deletes an existing file', async () => {
  jest.mocked(fs.exists).mockResolvedValue(true);

  await files.deleteFile('file:///cache/a.jpg');

  expect(fs.unlink).toHaveBeenCalledWith('/cache/a.jpg');
});

it('does not unlink a missing file', async () => {
  jest.mocked(fs.exists).mockResolvedValue(false);

  await files.deleteFile('file:///cache/a.jpg');

  expect(fs.unlink).not.toHaveBeenCalled();
});
