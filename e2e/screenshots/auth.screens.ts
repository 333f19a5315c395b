import { expect, test } from '../support/fixtures';

test('sign in', async ({ org, openPhone }) => {
  const phone = await openPhone();
  await phone.signIn({ ...org.admin, password: 'wrong password' });
  await expect(phone.page.getByText('Wrong e-mail or password')).toBeVisible();
  await phone.captureScreen('sign-in-refused');
});

test('sign in while offline', async ({ org, openPhone }) => {
  const phone = await openPhone();
  await phone.setAirplaneMode(true);
  await phone.signIn(org.admin);
  await expect(phone.page.getByText('No connection')).toBeVisible();
  await phone.captureScreen('sign-in-offline');
});

test('create organisation', async ({ openPhone }) => {
  const phone = await openPhone();
  const { page } = phone;
  const createButton = page.getByRole('button', {
    name: 'Create organisation',
  });
  await createButton.click();
  await expect(page.getByLabel('Organisation name')).toBeVisible();
  await phone.captureScreen('create-org');

  await createButton.click();
  await expect(page.getByText('Fill this in').first()).toBeVisible();
  await phone.captureScreen('create-org-errors');

  await page.getByRole('button', { name: 'Time zone' }).click();
  await expect(page.getByLabel('Search for a city')).toBeVisible();
  await phone.captureScreen('time-zone');

  await page.getByLabel('Search for a city').fill('zzz');
  await expect(page.getByText('No time zone found')).toBeVisible();
  await phone.captureScreen('time-zone-no-match');
});
