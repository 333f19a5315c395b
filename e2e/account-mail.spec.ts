import { randomUUID } from 'node:crypto';
import { pressButton } from './support/buttons';
import { expect, test } from './support/fixtures';
import { waitForMail } from './support/mail';
import { expectText } from './support/station';

test('a code by e-mail resets the password and signs out the other phone', async ({
  org,
  openPhone,
}) => {
  const otherPhone = await openPhone({ signedInAs: org.admin });
  const phone = await openPhone();
  const { page } = phone;
  await pressButton(phone.page, 'Sign in');
  await page.getByLabel('E-mail').fill(org.admin.email);
  await pressButton(phone.page, 'Forgot password?');
  await pressButton(phone.page, 'Send code');

  const [code] = (await waitForMail(org.admin.email)).text.match(/\d{8}/);
  await page.getByLabel('8-digit code').fill(code);
  await page.getByLabel('New password').fill('a brand new password');
  await pressButton(phone.page, 'Save and sign in');

  await expectText(phone, 'No employees yet – import or add');
  await expectText(otherPhone, 'Set up as station');
});

test('an invitation carries the join code', async ({ org, openPhone }) => {
  const email = `${randomUUID()}@example.com`;
  await org.createEmployee({ name: 'Amara Okafor', email });
  const phone = await openPhone({ signedInAs: org.admin });

  await phone.page.getByText('Amara Okafor').click();
  await phone.page.getByText('Invite to the app').click();
  await pressButton(phone.page, 'Send invitation');

  expect((await waitForMail(email)).text).toContain(org.details.joinCode);
});
