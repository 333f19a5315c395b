import type { CreatedApiKey } from '../../src/redux/api/endpoints.gen';
import { pressButton } from '../support/buttons';
import { captureLoadStates } from '../support/captureLoadStates';
import { expect, test } from '../support/fixtures';
import { expectText } from '../support/station';

test('API keys', async ({ api, org, openPhone }) => {
  const createKey = (label: string) =>
    org.api.post<CreatedApiKey>('/api-keys', { label });
  const phone = await openPhone({ signedInAs: org.admin });
  await pressButton(phone.page, 'Settings');
  await pressButton(phone.page, 'API keys');
  await expectText(phone, 'No API keys yet');
  await phone.captureScreen('empty');

  await org.api.delete(`/api-keys/${(await createKey('Old rota tool')).id}`);
  await api.withToken((await createKey('Payroll')).key).get('/api/v1/sites');
  await pressButton(phone.page, 'New API key');
  await phone.page.getByLabel('Label').fill('Shift planner');
  await phone.captureScreen('create');
  await pressButton(phone.page, 'Create key');
  await expectText(phone, 'Your new key');
  await phone.captureScreen('created');

  await pressButton(phone.page, 'Done');
  await expect(phone.page.getByRole('dialog')).toBeHidden();
  await phone.captureScreen('list');
  await pressButton(phone.page, 'Revoke Payroll');
  await phone.captureScreen('revoke');
});

test('loading, failed and offline', async ({ org, openPhone }) => {
  const phone = await openPhone({ signedInAs: org.admin });
  await pressButton(phone.page, 'Settings');
  await captureLoadStates(phone, {
    endpoint: 'GET /api-keys',
    openScreen: () => pressButton(phone.page, 'API keys'),
  });
});
