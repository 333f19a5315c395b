import { expect, test } from '../support/fixtures';

test('welcome', async ({ openPhone }) => {
  const phone = await openPhone();
  await expect(
    phone.page.getByRole('button', { name: 'Sign in' }),
  ).toBeVisible();
  await phone.captureScreen('welcome');
});

test('an expired session', async ({ org, openPhone }) => {
  const phone = await openPhone({ signedInAs: org.admin });
  await phone.failRequests('GET /me', { status: 401, code: 'unauthenticated' });
  await phone.failRequests('POST /auth/refresh', {
    status: 401,
    code: 'session_expired',
  });
  await phone.restart();
  await expect(phone.page.getByText('Your session has ended')).toBeVisible();
  await phone.captureScreen('session-expired');
});
