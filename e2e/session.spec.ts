import { expect, test } from './support/fixtures';

test('a session survives a restart', async ({ org, openPhone }) => {
  const phone = await openPhone();
  await phone.signIn(org.admin);
  const settingsButton = phone.page.getByRole('button', { name: 'Settings' });
  await expect(settingsButton).toBeVisible();

  await phone.restart();

  await expect(settingsButton).toBeVisible();
});

test('the app starts signed in while in airplane mode', async ({
  org,
  openPhone,
}) => {
  const phone = await openPhone({ signedInAs: org.admin });
  await phone.setAirplaneMode(true);

  await phone.restart();

  await expect(
    phone.page.getByRole('button', { name: 'Settings' }),
  ).toBeVisible();
});

test('signing in shows "No connection" in airplane mode', async ({
  org,
  openPhone,
}) => {
  const phone = await openPhone();
  await phone.setAirplaneMode(true);

  await phone.signIn(org.admin);

  await expect(phone.page.getByText('No connection')).toBeVisible();
});
