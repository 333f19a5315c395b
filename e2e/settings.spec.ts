import { expect, test } from './support/fixtures';

test('a changed password signs in after a sign-out', async ({
  org,
  openPhone,
}) => {
  const phone = await openPhone({ signedInAs: org.admin });
  const { page } = phone;
  const sheet = page.getByRole('dialog');
  await page.getByRole('button', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Change password' }).click();
  await sheet.getByLabel('Current password').fill(org.admin.password);
  await sheet.getByLabel('New password').fill('a new password');
  await sheet.getByRole('button', { name: 'Save' }).click();
  await expect(sheet).toBeHidden();
  await page.getByRole('button', { name: 'Sign out' }).click();
  await sheet.getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByRole('heading', { name: 'Daymark' })).toBeVisible();

  await phone.signIn({ ...org.admin, password: 'a new password' });

  await expect(page.getByRole('heading', { name: 'Live' })).toBeVisible();
});

test('the chosen language survives a restart', async ({ org, openPhone }) => {
  const phone = await openPhone({ signedInAs: org.admin });
  const { page } = phone;
  await page.getByRole('button', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Language' }).click();
  await page.getByRole('radio', { name: 'Español' }).click();
  await expect(page.getByRole('heading', { name: 'Ajustes' })).toBeVisible();

  await phone.restart();

  await expect(page.getByText(/^\p{L}+, \d+ de \p{L}+$/u)).toBeVisible();
});

test('a removed administrator is signed out', async ({ org, openPhone }) => {
  const colleague = { email: `ben.${org.admin.email}`, password: 'a password' };
  await org.api.post('/admins', colleague);
  const colleaguePhone = await openPhone({ signedInAs: colleague });
  const { page } = await openPhone({ signedInAs: org.admin });
  await page.getByRole('button', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Administrators' }).click();

  await page.getByLabel(`Remove ${colleague.email}`).click();
  await page.getByRole('dialog').getByLabel('Remove').click();

  await expect(
    colleaguePhone.page.getByText('Your session has ended'),
  ).toBeVisible();
});

test('a confirmed time zone is saved', async ({ org, openPhone }) => {
  const { page } = await openPhone({ signedInAs: org.admin });
  await page.getByRole('button', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Time zone' }).click();
  await page.getByLabel('Search for a city').fill('kathmandu');
  await page.getByRole('radio', { name: 'Kathmandu' }).click();

  await page.getByRole('button', { name: 'Change time zone' }).click();

  await expect(page.getByRole('dialog')).toBeHidden();
  expect((await org.api.get('/org')).timeZone).toBe('Asia/Kathmandu');
});

test('a replaced join code is the one shared', async ({ org, openPhone }) => {
  const phone = await openPhone({ signedInAs: org.admin });
  const { page } = phone;
  await page.getByRole('button', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Join code' }).click();
  await page.getByRole('button', { name: 'Replace code' }).click();
  const confirmation = page.getByLabel('Replace the join code?');
  await confirmation.getByRole('button', { name: 'Replace code' }).click();
  await expect(confirmation).toBeHidden();

  await page.getByRole('button', { name: 'Share' }).click();

  const { joinCode } = await org.api.get('/org');
  expect(joinCode).not.toBe(org.details.joinCode);
  expect((await phone.waitForShare()).text).toContain(joinCode);
});
