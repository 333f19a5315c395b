import { randomBytes } from 'node:crypto';
import { pressButton } from '../support/buttons';
import { test } from '../support/fixtures';
import { expectText } from '../support/station';

const generateEmail = () =>
  `amara.${randomBytes(3).toString('hex')}@example.com`;

test('password reset', async ({ org, openPhone }) => {
  const phone = await openPhone();
  await pressButton(phone.page, 'Sign in');
  await phone.page.getByLabel('E-mail').fill(org.admin.email);
  await phone.captureScreen('sign-in');
  await pressButton(phone.page, 'Forgot password?');
  await phone.captureScreen('forgot');
  await pressButton(phone.page, 'Send code');
  await phone.page.getByLabel('8-digit code').fill('00000000');
  await phone.page.getByLabel('New password').fill('a brand new password');
  await pressButton(phone.page, 'Save and sign in');
  await phone.page.getByText(/wrong or has expired/).waitFor();
  await phone.captureScreen('wrong-code');
});

test("an employee's account", async ({ org, openPhone }) => {
  const email = generateEmail();
  const employee = await org.createEmployee({ name: 'Amara Okafor', email });
  const phone = await openPhone({ signedInAs: org.admin });
  await phone.page.getByText('Amara Okafor').click();
  await expectText(phone, 'Invite to the app');
  await phone.captureScreen('no-account');
  await phone.page.getByText('Invite to the app').click();
  await phone.captureScreen('invite');
  await pressButton(phone.page, 'Cancel');

  await org.createEmployeeAccount(employee, {
    email,
    password: 'a long password',
  });
  await phone.page.getByText('Reset password').click();
  await phone.captureScreen('reset-password');
  await pressButton(phone.page, 'Reset password');
  await expectText(phone, 'Temporary password');
  await phone.captureScreen('temporary-password');
  await pressButton(phone.page, 'Done');

  await phone.captureScreen('linked-account');
  await phone.page.getByText('Unlink account').click();
  await phone.captureScreen('unlink-account');
  await pressButton(phone.page, 'Unlink account');
  await expectText(phone, 'Temporary PIN');
});

test('without a mail server', async ({ org, openPhone }) => {
  await org.createEmployee({ name: 'Amara Okafor', email: generateEmail() });
  const signedOutPhone = await openPhone();
  const adminPhone = await openPhone({ signedInAs: org.admin });
  for (const { page } of [signedOutPhone, adminPhone]) {
    await page.route('**/mail-status', route =>
      route.fulfill({ json: { isConfigured: false } }),
    );
  }

  await pressButton(signedOutPhone.page, 'Sign in');
  await pressButton(signedOutPhone.page, 'Forgot password?');
  await expectText(signedOutPhone, 'E-mail is not set up');
  await signedOutPhone.captureScreen('forgot-no-mail');

  await adminPhone.page.getByText('Amara Okafor').click();
  await adminPhone.page.getByText('Invite to the app').click();
  await expectText(adminPhone, 'E-mail is not set up');
  await adminPhone.captureScreen('invite-no-mail');
});
