import { pressButton } from './support/buttons';
import { expect, test } from './support/fixtures';
import { expectText } from './support/station';

test('acceptance check 11: a key reads attendance until it is revoked', async ({
  api,
  org,
  openPhone,
}) => {
  const employee = await org.createEmployee({ name: 'Amara Okafor' });
  const mark = await (await org.pairStation()).recordMark(employee);
  const phone = await openPhone({ signedInAs: org.admin });
  await pressButton(phone.page, 'Settings');
  await pressButton(phone.page, 'API keys');
  await pressButton(phone.page, 'New API key');
  await phone.page.getByLabel('Label').fill('Payroll');
  await pressButton(phone.page, 'Create key');
  await pressButton(phone.page, 'Copy or share');
  const payroll = api.withToken((await phone.waitForShare()).text);
  await pressButton(phone.page, 'Done');

  const response = await payroll.send('GET', '/api/v1/attendance');
  expect(response.status).toBe(200);
  expect((await response.json()).items).toEqual([mark]);

  await pressButton(phone.page, 'Revoke Payroll');
  await pressButton(phone.page, 'Revoke key');
  await expectText(phone, 'Key revoked');
  expect((await payroll.send('GET', '/api/v1/attendance')).status).toBe(401);
});

test('a tap beside the sheet keeps a new key on screen', async ({
  org,
  openPhone,
}) => {
  const { page } = await openPhone({ signedInAs: org.admin });
  await pressButton(page, 'Settings');
  await pressButton(page, 'API keys');
  await pressButton(page, 'New API key');
  await page.getByLabel('Label').fill('Payroll');
  await pressButton(page, 'Create key');
  const shareButton = page.getByRole('button', { name: 'Copy or share' });
  await shareButton.click({ trial: true });

  await page.mouse.click(10, 10);

  // The click waits for the sheet to stop moving, and fails if it has closed.
  await shareButton.click();
  await expect(page.getByRole('dialog')).toBeVisible();
});
