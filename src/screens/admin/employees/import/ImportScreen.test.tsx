import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  createApiError,
  createNetworkError,
  createPage,
  mockApi,
  renderScreen,
  pressButton,
} from '../../../../testing';
import { ImportScreen } from './ImportScreen';

const previewRoute = 'POST /employees/import/preview';
const commitRoute = 'POST /employees/import/commit';

const validRow = {
  row: 2,
  code: '1042',
  name: 'Amara Okafor',
  email: '',
  site: 'Main site',
};
const airportRow = {
  row: 3,
  code: '1051',
  name: 'Jonas Berg',
  email: '',
  site: 'Airport',
};
const rejectedRow = { ...airportRow, errorCode: 'unknown_site' };
const preview = { accepted: 1, rejected: 1, rows: [validRow, rejectedRow] };
const issuedRow = { ...validRow, temporaryPin: '481907' };

async function renderPickedFile(routes = {}, sizeBytes = 100) {
  const api = mockApi({
    [previewRoute]: preview,
    [commitRoute]: { ...preview, rows: [issuedRow, rejectedRow] },
    ...routes,
  });
  const view = renderScreen(ImportScreen, { api });
  const uri = await view.adapters.files.writeCacheFile(
    'staff.csv',
    'code,name\n1042,A\n1051,J\n',
  );
  view.adapters.documentPicker.pickCsvFile.mockResolvedValue({
    uri,
    name: 'staff.csv',
    type: 'text/csv',
    sizeBytes,
  });
  await pressButton('Choose a file');
  await screen.findByText('staff.csv');
  return view;
}

async function readSharedFile({ share, files }) {
  await waitFor(() => expect(share.shareFile).toHaveBeenCalled());
  return files.readText(share.shareFile.mock.calls[0][0].uri);
}

it('shares a template with the first site', async () => {
  const { adapters } = renderScreen(ImportScreen);

  await pressButton('Share a template');

  expect(await readSharedFile(adapters)).toMatch(
    /code,name,email,site\r\n.*,Main site/,
  );
});

it('counts the rows before the server answers', async () => {
  await renderPickedFile({ [previewRoute]: () => new Promise(() => {}) });

  expect(screen.getByText('Checking 2 rows…')).toBeVisible();
});

it('filters the preview to its errors', async () => {
  await renderPickedFile();

  fireEvent.press(await screen.findByText('1 error'));

  expect(screen.getByText('Unknown site “Airport”')).toBeVisible();
  expect(screen.queryByText('Amara Okafor')).toBeNull();
});

it('checks the file again after creating a site', async () => {
  const { api } = await renderPickedFile({
    'POST /sites': { id: 'site-2', name: 'Airport' },
  });
  await screen.findByText('1 error');
  api.routes[previewRoute] = {
    accepted: 2,
    rejected: 0,
    rows: [validRow, airportRow],
  };

  await pressButton(/Create this site/);

  expect(await screen.findByText('Import 2 employees')).toBeVisible();
  expect(api.getRequests('POST /sites')[0].body).toEqual({ name: 'Airport' });
});

it.each([
  ['import_not_utf8', /save it as “CSV UTF-8”/],
  ['import_unclosed_quote', /Row 7 has an unclosed/],
  ['import_too_many_rows', /more than 2,000 rows/],
])('explains %s', async (code, message) => {
  await renderPickedFile({
    [previewRoute]: createApiError(422, code, { row: '7' }),
  });

  expect(await screen.findByText(message)).toBeVisible();
});

it('refuses a file over 5 MB without uploading it', async () => {
  const { api } = await renderPickedFile({}, 6_000_000);

  expect(screen.getByText(/larger than 5 MB/)).toBeVisible();
  expect(api.getRequests(previewRoute)).toEqual([]);
});

it('shares the PINs of the imported rows', async () => {
  const { adapters } = await renderPickedFile();
  await pressButton('Import 1 employee');

  await pressButton('Share PINs');

  expect(await readSharedFile(adapters)).toBe(
    '\uFEFFcode,name,email,site,pin\r\n1042,Amara Okafor,,Main site,481907\r\n',
  );
});

it('deletes the shared PIN sheet when the screen closes', async () => {
  const { adapters, unmount } = await renderPickedFile();
  await pressButton('Import 1 employee');
  await pressButton('Share PINs');
  await readSharedFile(adapters);

  unmount();

  await expect(readSharedFile(adapters)).rejects.toThrow('file not found');
});

it('issues the PINs again when the answer to the commit was lost', async () => {
  const { api } = await renderPickedFile({
    [commitRoute]: createNetworkError('timeout'),
  });
  await pressButton('Import 1 employee');
  await screen.findByText(/may have gone through/);
  const { batchId } = api.getRequests(commitRoute)[0].form.fields;
  api.routes[commitRoute] = createApiError(409, 'import_already_committed');
  api.routes[`POST /import-batches/${batchId}/reissue-pins`] = {
    rows: [issuedRow],
  };

  await pressButton('Try again');

  expect(await screen.findByText('481907')).toBeVisible();
});

it('issues the PINs of a recent import again', async () => {
  const api = mockApi({
    'GET /import-batches': createPage([
      { id: 'batch-1', accepted: 1, createdAt: '2027-01-13T09:00:00Z' },
    ]),
    'POST /import-batches/batch-1/reissue-pins': { rows: [issuedRow] },
  });
  renderScreen(ImportScreen, { api });

  await pressButton(/New PINs/);
  await pressButton('Issue new PINs');

  expect(await screen.findByText('481907')).toBeVisible();
});

it.each([
  [0.4, 'Sending the file: 40%'],
  [1, 'Adding everyone and issuing PINs'],
])(
  'shows the progress of a commit that is %d uploaded',
  async (fraction, text) => {
    const { api } = await renderPickedFile({
      [commitRoute]: () => new Promise(() => {}),
    });
    await pressButton('Import 1 employee');

    act(() => api.getRequests(commitRoute)[0].onUploadProgress(fraction));

    expect(screen.getByText(text)).toBeVisible();
  },
);
