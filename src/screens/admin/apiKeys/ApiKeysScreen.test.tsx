import { fireEvent, screen } from '@testing-library/react-native';
import {
  createNetworkError,
  mockApi,
  renderScreen,
  pressButton,
} from '../../../testing';
import { ApiKeysScreen } from './ApiKeysScreen';

const payrollKey = {
  id: 'key-1',
  prefix: 'dmk_ABCDEF',
  label: 'Payroll',
  createdAt: '2027-01-04T09:00:00Z',
  lastUsedAt: '2027-01-14T09:05:00Z',
  revokedAt: null,
};
const fullKey = 'dmk_ABCDEFSECRET';

function renderKeys(keys, routes = {}) {
  const api = mockApi({
    'GET /api-keys': { items: keys, nextCursor: null },
    'POST /api-keys': { ...payrollKey, key: fullKey },
    'DELETE /api-keys/key-1': '',
    ...routes,
  });
  return renderScreen(ApiKeysScreen, { api });
}

async function createKey() {
  await pressButton('New API key');
  fireEvent.changeText(screen.getByLabelText('Label'), 'Payroll');
  await pressButton('Create key');
}

it('says when there is no key', async () => {
  renderKeys([]);

  expect(await screen.findByText('No API keys yet')).toBeVisible();
});

it('shows when a key was last used', async () => {
  renderKeys([payrollKey]);

  expect(await screen.findByText(/Last used 14 Jan, 09:05/)).toBeVisible();
});

it('shares a new key and nothing else', async () => {
  const { adapters } = renderKeys([]);
  await createKey();

  await pressButton('Copy or share');

  expect(adapters.share.shareText).toHaveBeenCalledWith(fullKey);
});

it('forgets a new key when its sheet closes', async () => {
  const { store } = renderKeys([]);
  await createKey();
  await screen.findByText(fullKey);

  await pressButton('Done');

  expect(screen.queryByText(fullKey)).toBeNull();
  expect(JSON.stringify(store.getState())).not.toContain(fullKey);
});

it('keeps the label when creation fails', async () => {
  renderKeys([], { 'POST /api-keys': createNetworkError() });

  await createKey();

  expect(await screen.findByText('No connection')).toBeVisible();
  expect(screen.getByLabelText('Label')).toHaveDisplayValue('Payroll');
});

it('revokes a key after confirmation', async () => {
  const { api } = renderKeys([payrollKey]);
  await pressButton('Revoke Payroll');
  const revokedKey = { ...payrollKey, revokedAt: '2027-01-15T10:00:00Z' };
  api.routes['GET /api-keys'] = { items: [revokedKey], nextCursor: null };

  await pressButton('Revoke key');

  expect(await screen.findByText(/Revoked 15 Jan 2027/)).toBeVisible();
  expect(api.getRequests('DELETE /api-keys/key-1')).toHaveLength(1);
});
