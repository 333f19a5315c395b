import { pressButton, openTab } from './support/buttons';
import {
  createEmployeeLogin,
  createLogin,
  fillEnrollmentForm,
  openJoinForm,
  shiftClock,
  submitJoinForm,
} from './support/employeeMode';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/Phone';
import { expectText } from './support/station';

function getButton(phone: Phone, name: string) {
  return phone.page.getByRole('button', { name, exact: true });
}

async function clockIn(phone: Phone) {
  await phone.showPicture('oneFace');
  await pressButton(phone.page, 'Clock in');
}

test('check 8: an employee enrolls, is pending, and gets the clock button on approval', async ({
  org,
  openPhone,
}) => {
  await org.updateSettings({ employeeModeAllowed: true });
  const phone = await openPhone();
  await phone.showPicture('oneFace');
  await openJoinForm(phone);
  await submitJoinForm(phone, org.details.joinCode);
  await fillEnrollmentForm(phone, 'Ravi Menon', '2001');
  await pressButton(phone.page, 'Send for approval');
  await expectText(phone, 'Pending approval');
  await expect(getButton(phone, 'Clock in')).toBeHidden();

  const adminPhone = await openPhone({ signedInAs: org.admin });
  await openTab(adminPhone.page, 'Employees');
  await openTab(adminPhone.page, 'Pending approval');
  await pressButton(adminPhone.page, 'Approve');

  await expect(getButton(phone, 'Clock in')).toBeVisible();
});

test('a rejection shows without a restart', async ({ org, openPhone }) => {
  const login = createLogin();
  const { id } = await org.enroll(login, {
    name: 'Ravi Menon',
    code: '2001',
    pin: '9753',
  });
  const phone = await openPhone({ signedInAs: login });
  await expectText(phone, 'Pending approval');

  await org.api.post(`/enrollments/${id}/reject`);

  await expect(getButton(phone, 'Enroll again')).toBeVisible();
});

test('an employee clocks in with a photo', async ({ org, openPhone }) => {
  const { employee, login } = await createEmployeeLogin(org);
  const phone = await openPhone({ signedInAs: login });

  await clockIn(phone);

  await expect(getButton(phone, 'Clock out')).toBeVisible();
  await expect
    .poll(() => org.listMarks(employee))
    .toMatchObject([{ type: 'in', source: 'employee' }]);
});

test('a mark made offline after a cold start continues the day and is sent later', async ({
  org,
  openPhone,
}) => {
  const { employee, login } = await createEmployeeLogin(org);
  await org.addMark(employee, 'in', org.getInstant('09:00'));
  const phone = await openPhone({ signedInAs: login });
  await expectText(phone, 'Clocked in');
  await phone.setAirplaneMode(true);
  await phone.restart();

  await phone.showPicture('oneFace');
  await pressButton(phone.page, 'Clock out');
  await expect(getButton(phone, 'Offline – 1 queued')).toBeVisible();
  await phone.setAirplaneMode(false);

  await expect
    .poll(() => org.listMarks(employee))
    .toMatchObject([{ type: 'in' }, { type: 'out', offline: true }]);
});

test('an unsent mark outlasts a sign-out', async ({ org, openPhone }) => {
  const { employee, login } = await createEmployeeLogin(org);
  const phone = await openPhone({ signedInAs: login });
  await phone.setAirplaneMode(true);
  await clockIn(phone);
  await expect(getButton(phone, 'Clock out')).toBeVisible();

  await pressButton(phone.page, 'Profile');
  await phone.page.getByText('Sign out').click();
  await expect(
    phone.page.getByText('1 mark has not been sent yet'),
  ).toBeVisible();
  await pressButton(phone.page, 'Sign out');
  await phone.setAirplaneMode(false);
  await phone.signIn(login);

  await expect.poll(() => org.listMarks(employee)).toHaveLength(1);
});

test('a phone with a wrong clock is refused', async ({ org, openPhone }) => {
  const { employee, login } = await createEmployeeLogin(org);
  const phone = await openPhone({ signedInAs: login });
  await shiftClock(phone, -10 * 60_000);

  await clockIn(phone);

  await expectText(phone, "Your phone's clock is wrong");
  expect(await org.listMarks(employee)).toEqual([]);
});

test('deactivation removes the clock button', async ({ org, openPhone }) => {
  const { employee, login } = await createEmployeeLogin(org);
  const phone = await openPhone({ signedInAs: login });
  await expect(getButton(phone, 'Clock in')).toBeVisible();

  await org.api.patch(`/employees/${employee.id}`, { status: 'inactive' });

  await expectText(phone, 'Not allowed – contact your administrator');
  await expect(getButton(phone, 'Clock in')).toBeHidden();
});

test('an approved request closes a forgotten OUT', async ({
  org,
  openPhone,
}) => {
  const { employee, login } = await createEmployeeLogin(org);
  await org.addMark(employee, 'in', org.getInstant('09:00', 1));
  const phone = await openPhone({ signedInAs: login });
  await phone.page.getByText('No clock-out on').click();
  await phone.page.getByText('I forgot').click();
  await pressButton(phone.page, 'Send request');
  await openTab(phone.page, 'History');
  if (new Date(org.getDate()).getUTCDay() === 1) {
    // Yesterday was the Sunday of the previous week.
    await pressButton(phone.page, 'Earlier');
  }
  await expectText(phone, 'Request pending');

  const adminPhone = await openPhone({ signedInAs: org.admin });
  await openTab(adminPhone.page, 'Corrections');
  await pressButton(adminPhone.page, 'Approve');

  await expectText(phone, 'Request approved');
  await expectText(phone, '09:00 – 17:00');
});
