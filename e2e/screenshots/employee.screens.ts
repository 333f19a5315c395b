import type { OrgClient } from '../../dev/api/OrgClient';
import { pressButton, openTab } from '../support/buttons';
import { captureLoadStates } from '../support/captureLoadStates';
import {
  captureText,
  createEmployeeLogin,
  fillField,
  LONG_NAME,
  shiftClock,
} from '../support/employeeMode';
import { test } from '../support/fixtures';
import type { Phone } from '../support/Phone';
import { waitForSheet } from '../support/shifts';
import { expectText } from '../support/station';

const RESULT_DURATION_MS = 3_000;

/** The times of each day's marks, from today backwards. */
const MARK_TIMES = [
  ['08:58', '12:30', '14:51'],
  [],
  ['09:00', '17:15'],
  ['08:45', '17:00'],
  ['09:03'],
  ['08:52', '12:20', '12:50', '17:37'],
  ['09:00', '17:30'],
];

async function addWeek(org: OrgClient, employee: { id: string }) {
  for (const [daysAgo, times] of MARK_TIMES.entries()) {
    for (const [index, time] of times.entries()) {
      await org.addMark(
        employee,
        index % 2 === 0 ? 'in' : 'out',
        org.getInstant(time, daysAgo),
      );
    }
  }
}

/** Opens History at the week that holds the day `daysAgo`. */
async function openWeek(phone: Phone, org: OrgClient, daysAgo: number) {
  await openTab(phone.page, 'History');
  const daysSinceMonday = (new Date(org.getDate()).getUTCDay() + 6) % 7;
  if (daysAgo > daysSinceMonday) {
    await pressButton(phone.page, 'Earlier');
  }
}

test('a week with a correction request', async ({ org, openPhone }) => {
  test.slow();
  const { employee, login } = await createEmployeeLogin(org, LONG_NAME);
  await addWeek(org, employee);
  const phone = await openPhone({ signedInAs: login });
  await captureText(phone, 'Clocked in', 'today');
  await openWeek(phone, org, 4);
  await captureText(phone, 'missing out', 'history');
  await phone.page.getByText('missing out').click();
  await captureText(phone, 'Forgot to clock out?', 'history-expanded');
  await phone.page.getByText('Forgot to clock out?').click();
  await waitForSheet(phone);
  await phone.page.getByText('I forgot').click();
  await captureText(phone, 'Send request', 'request-sheet');
  await pressButton(phone.page, 'Send request');
  await captureText(phone, 'Request pending', 'request-pending');

  const adminPhone = await openPhone({ signedInAs: org.admin });
  await openTab(adminPhone.page, 'Corrections');
  await captureText(adminPhone, 'The day goes from', 'request-review');
  await pressButton(adminPhone.page, 'Decline');
  await waitForSheet(adminPhone);
  await adminPhone.page.getByText('The time is wrong').click();
  await captureText(adminPhone, 'Decline this request?', 'request-decline');
  await pressButton(adminPhone.page, 'Decline request');
  await captureText(phone, 'Request declined', 'request-declined');
});

test('an empty day and the reasons for no button', async ({
  org,
  openPhone,
}) => {
  const { employee, login } = await createEmployeeLogin(org);
  const phone = await openPhone({ signedInAs: login });
  await expectText(phone, 'Not clocked in yet');
  await phone.captureScreen('today-empty', { includeTablet: true });
  await org.updateSettings({ employeeModeAllowed: false });
  await captureText(
    phone,
    'only allows clocking at a station',
    'today-mode-off',
  );
  await org.api.patch(`/employees/${employee.id}`, { status: 'inactive' });
  await captureText(phone, 'Not allowed', 'today-inactive');
});

test('Today loading, failed and offline', async ({ org, openPhone }) => {
  const { login } = await createEmployeeLogin(org);
  const phone = await openPhone();
  await captureLoadStates(phone, {
    endpoint: 'GET /marks',
    openScreen: () => phone.signIn(login),
    namePrefix: 'today-first-',
  });
});

test('History loading, failed and offline', async ({ org, openPhone }) => {
  const { login } = await createEmployeeLogin(org);
  const phone = await openPhone({ signedInAs: login });
  await expectText(phone, 'Not clocked in yet');
  await openTab(phone.page, 'History');
  await pressButton(phone.page, 'Earlier');
  await captureText(phone, 'No marks', 'history-empty');
  await captureLoadStates(phone, {
    endpoint: 'GET /marks',
    openScreen: () => pressButton(phone.page, 'Earlier'),
    namePrefix: 'history-',
  });
});

test('offline, the profile and signing out', async ({ org, openPhone }) => {
  test.slow();
  await org.api.patch(`/sites/${org.mainSite.id}`, {
    name: 'North Warehouse and Cold Storage Annex',
  });
  const { login } = await createEmployeeLogin(org, LONG_NAME);
  const phone = await openPhone({ signedInAs: login });
  await expectText(phone, 'Not clocked in yet');
  await phone.setAirplaneMode(true);
  await phone.restart();
  await phone.suspendTimeouts(RESULT_DURATION_MS);
  await phone.showPicture('drawnFace');
  await pressButton(phone.page, 'Clock in');
  await captureText(phone, 'Saved on this phone.', 'confirmation-offline');
  await phone.restart();
  await captureText(phone, 'In · unsent', 'today-offline');
  await pressButton(phone.page, 'Profile');
  await captureText(phone, 'Change PIN', 'profile');
  await phone.page.getByText('Sign out').click();
  await captureText(phone, 'has not been sent yet', 'sign-out-unsent');
});

test('a wrong clock', async ({ org, openPhone }) => {
  const { login } = await createEmployeeLogin(org);
  const phone = await openPhone({ signedInAs: login });
  await shiftClock(phone, -10 * 60_000);
  await phone.showPicture('drawnFace');
  await pressButton(phone.page, 'Clock in');
  await captureText(phone, 'clock is wrong', 'wrong-clock');
});

test('changing the PIN', async ({ org, openPhone }) => {
  const { login } = await createEmployeeLogin(org);
  const phone = await openPhone({ signedInAs: login });
  await pressButton(phone.page, 'Profile');
  await phone.page.getByText('Change PIN').click();
  await fillField(phone, 'Current PIN', '0000');
  await fillField(phone, 'New PIN', '13579');
  await fillField(phone, 'Repeat the PIN', '13579');
  await pressButton(phone.page, 'Save');
  await captureText(phone, 'Wrong PIN', 'change-pin');
});

test('the sheets of the profile', async ({ org, openPhone }) => {
  const { login } = await createEmployeeLogin(org);
  const phone = await openPhone({ signedInAs: login });
  await pressButton(phone.page, 'Profile');
  await pressButton(phone.page, 'Change password');
  await captureText(phone, 'Current password', 'change-password');
  await pressButton(phone.page, 'Cancel');
  await pressButton(phone.page, /^Language/);
  await captureText(phone, 'Machine-translated', 'language');
});

test('in Spanish', async ({ org, openPhone }) => {
  const { employee, login } = await createEmployeeLogin(org);
  await org.addMark(employee, 'in', org.getInstant('09:00'));
  await org.addMark(employee, 'out', org.getInstant('13:10'));
  const phone = await openPhone({ signedInAs: login, locale: 'es-ES' });
  await captureText(phone, 'trabajadas hoy', 'today-spanish');
});
