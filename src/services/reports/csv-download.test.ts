import { createFakeAdapters } from '../../testing';
import { shareCsvDownload } from './csv-download';

it.each([
  ['dropped', 'name\r\nJörg\r\n'],
  ['kept', '\uFEFFname\r\nJörg\r\n'],
])('writes one byte-order mark when decoding %s it', async (_, text) => {
  const platform = createFakeAdapters();

  await shareCsvDownload({ request: async () => text }, platform, {
    url: '/reports/export',
    fileName: 'hours.csv',
  });

  const [{ uri }] = platform.share.shareFile.mock.lastCall;
  expect(await platform.files.readText(uri)).toBe('\uFEFFname\r\nJörg\r\n');
});
