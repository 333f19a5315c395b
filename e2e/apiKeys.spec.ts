import { expect, test } from './support/fixtures';
import { expectText, pressButton } from './support/station';

test('acceptance check 11: a key reads attendance until it is revoked', async ({
  api,
  org,
  openPhone,
}) => {
  const employee = await org.createEmployee({ name: 'Amara Okafor' });
  const mark = await (await org.pairStation()).recordMark(employee);
  const phone = await openPhone({ signedInAs: org.admin });
  await pressButton(phone, 'Settings');
  await pressButton(phone, 'API keys');
  await pressButton(phone, 'New API key');
  await phone.page.getByLabel('Label').fill('Payroll');
  await pressButton(phone, 'Create key');
  await pressButton(phone, 'Copy or share');
  const payroll = api.withToken((await phone.waitForShare()).text);
  await pressButton(phone, 'Done');

  const response = await payroll.send('GET', '/api/v1/attendance');
  expect(response.status).toBe(200);
  expect((await response.json()).items).toEqual([mark]);

  await pressButton(phone, 'Revoke Payroll');
  await pressButton(phone, 'Revoke key');
  await expectText(phone, 'Key revoked');
  expect((await payroll.send('GET', '/api/v1/attendance')).status).toBe(401);
});
