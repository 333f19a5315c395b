import { expect, test } from '../support/fixtures';

test('welcome', async ({ openPhone }) => {
  const phone = await openPhone();
  await expect(
    phone.page.getByRole('button', { name: 'Sign in' }),
  ).toBeVisible();
  await phone.captureScreen('welcome');
});
