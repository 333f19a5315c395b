import { expect, test } from '../support/fixtures';

test('settings', async ({ org, openPhone }) => {
  const phone = await openPhone({ signedInAs: org.admin });
  const { page } = phone;
  const sheet = page.getByRole('dialog');
  await page.getByRole('button', { name: 'Settings' }).click();
  await expect(page.getByText('Harbour Foods')).toBeVisible();
  await phone.captureScreen('settings');

  for (const [rowText, name] of [
    ['Shifts can run past midnight', 'overnight'],
    ['Join code', 'join-code'],
    ['Theme', 'theme'],
    ['Language', 'language'],
    ['Change password', 'password'],
  ]) {
    await page.getByText(rowText).last().click();
    await expect(sheet).toBeVisible();
    await phone.captureScreen(name);
    await page.getByLabel('Dismiss').click({ position: { x: 10, y: 10 } });
    await expect(sheet).toBeHidden();
  }
});

test('sites', async ({ org, openPhone }) => {
  await org.createSite('North Warehouse and Regional Distribution Centre');
  const phone = await openPhone({ signedInAs: org.admin });
  await phone.page.getByRole('button', { name: 'Settings' }).click();
  await phone.page.getByRole('button', { name: 'Sites' }).click();
  await expect(phone.page.getByText('North Warehouse')).toBeVisible();
  await phone.captureScreen('sites');
});

test('administrators', async ({ org, openPhone }) => {
  const email = `maximilian.von.habsburg.${org.admin.email}`;
  await org.api.post('/admins', { email, password: 'a password' });
  const phone = await openPhone({ signedInAs: org.admin });
  await phone.page.getByRole('button', { name: 'Settings' }).click();
  await phone.page.getByRole('button', { name: 'Administrators' }).click();
  await expect(phone.page.getByText(email)).toBeVisible();
  await phone.captureScreen('administrators');
});
