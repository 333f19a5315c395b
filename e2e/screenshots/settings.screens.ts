import { pressButton, pressSheetButton } from '../support/buttons';
import { captureLoadStates } from '../support/captureLoadStates';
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
    ['Time zone', 'time-zone'],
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

  await page.getByText('Sign out').last().scrollIntoViewIfNeeded();
  await phone.captureScreen('settings-account');
});

test('sites', async ({ org, openPhone }) => {
  await org.createSite('North Warehouse and Regional Distribution Centre');
  const phone = await openPhone({ signedInAs: org.admin });
  await phone.page.getByRole('button', { name: 'Settings' }).click();
  await phone.page.getByRole('button', { name: 'Sites' }).click();
  await expect(phone.page.getByText('North Warehouse')).toBeVisible();
  await phone.captureScreen('sites');

  await pressButton(phone.page, 'Add site');
  await phone.page.getByRole('textbox').fill('Harbour Shop');
  await phone.setAirplaneMode(true);
  await pressSheetButton(phone.page, 'Save');
  await expect(phone.page.getByRole('alert')).toBeVisible();
  await phone.captureScreen('add-site-offline');
});

test('administrators', async ({ org, openPhone }) => {
  const email = `maximilian.von.habsburg.${org.admin.email}`;
  await org.api.post('/admins', { email, password: 'a password' });
  const phone = await openPhone({ signedInAs: org.admin });
  await phone.page.getByRole('button', { name: 'Settings' }).click();
  await phone.page.getByRole('button', { name: 'Administrators' }).click();
  await expect(phone.page.getByText(email)).toBeVisible();
  await phone.captureScreen('administrators');

  await pressButton(phone.page, `Remove ${email}`);
  await phone.captureScreen('remove-administrator');
  await pressSheetButton(phone.page, 'Cancel');

  await pressButton(phone.page, 'Add administrator');
  await phone.captureScreen('add-administrator');
});

test('administrators that are loading, failed or offline', async ({
  org,
  openPhone,
}) => {
  const phone = await openPhone({ signedInAs: org.admin });
  await pressButton(phone.page, 'Settings');
  await captureLoadStates(phone, {
    endpoint: 'GET /admins',
    openScreen: () => pressButton(phone.page, 'Administrators'),
    namePrefix: 'administrators-',
  });
});
