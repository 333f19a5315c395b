import type { CreatedApiKey } from '../../src/redux/api/endpoints.gen';
import { expect, test } from '../support/fixtures';
import { expectText, pressButton } from '../support/station';

test('API keys', async ({ api, org, openPhone }) => {
  const createKey = (label: string) =>
    org.api.post<CreatedApiKey>('/api-keys', { label });
  const phone = await openPhone({ signedInAs: org.admin });
  await pressButton(phone, 'Settings');
  await pressButton(phone, 'API keys');
  await expectText(phone, 'No API keys yet');
  await phone.captureScreen('empty');

  await org.api.delete(`/api-keys/${(await createKey('Old rota tool')).id}`);
  await api.withToken((await createKey('Payroll')).key).get('/api/v1/sites');
  await pressButton(phone, 'New API key');
  await phone.page.getByLabel('Label').fill('Shift planner');
  await phone.captureScreen('create');
  await pressButton(phone, 'Create key');
  await expectText(phone, 'Your new key');
  await phone.captureScreen('created');

  await pressButton(phone, 'Done');
  await expect(phone.page.getByRole('dialog')).toBeHidden();
  await phone.captureScreen('list');
  await pressButton(phone, 'Revoke Payroll');
  await phone.captureScreen('revoke');
});
