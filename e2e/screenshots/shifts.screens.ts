import moment from 'moment-timezone';
import { recordDay } from '../support/attendance';
import { pressButton, openTab } from '../support/buttons';
import { captureLoadStates } from '../support/captureLoadStates';
import {
  captureText,
  createEmployeeLogin,
  fillField,
  LONG_NAME,
} from '../support/employeeMode';
import { test } from '../support/fixtures';
import { addWorkedDays, startWeekToday, waitForSheet } from '../support/shifts';

test('setting up shifts', async ({ org, openPhone }) => {
  await org.createSite('North warehouse');
  const employees = [];
  for (const name of ['Amara Okafor', 'Jonas Berg', LONG_NAME, 'Ravi Menon']) {
    employees.push(await org.createEmployee({ name }));
  }
  const phone = await openPhone({ signedInAs: org.admin });
  const { page } = phone;
  await pressButton(phone.page, 'Settings');
  await page.getByText('Week and overtime').scrollIntoViewIfNeeded();
  await phone.captureScreen('settings');
  await page.getByText('Shifts', { exact: true }).click();
  await captureText(phone, 'No shifts yet', 'empty');

  const day = await org.createShift({ name: 'Day', weekdays: [1, 2, 3, 4, 5] });
  await org.assignShift(day, employees.slice(0, 2));
  await pressButton(phone.page, 'New shift');
  await pressButton(phone.page, 'Save');
  await captureText(phone, 'Fill this in', 'form-error');
  await fillField(phone, 'Name', 'Night');
  await fillField(phone, 'Starts', '22:00');
  await fillField(phone, 'Ends', '06:00');
  await captureText(phone, 'Ends the next day', 'form-night');
  await pressButton(phone.page, 'Save');
  await page.getByRole('checkbox', { name: 'Jonas Berg' }).click();
  await page.getByRole('checkbox', { name: LONG_NAME }).click();
  await phone.captureScreen('assign');
  await pressButton(phone.page, 'Assign 2 employees');
  await waitForSheet(phone);
  await fillField(phone, 'From', org.getDate(-7));
  await phone.captureScreen('assign-confirm');
  await pressButton(phone.page, 'Save');
  await captureText(phone, 'Take employees off shifts', 'list');

  await page.getByRole('button', { name: /^Day/ }).click();
  await captureText(phone, 'Changes apply from today', 'form-edit');
  await pressButton(phone.page, 'Remove shift');
  await captureText(phone, 'will have no shift', 'remove');
});

test('loading, failed and offline', async ({ org, openPhone }) => {
  const phone = await openPhone({ signedInAs: org.admin });
  await captureLoadStates(phone, {
    endpoint: 'GET /shifts',
    async openScreen() {
      await pressButton(phone.page, 'Settings');
      await phone.page.getByText('Shifts', { exact: true }).click();
    },
  });
});

test('assigning without employees', async ({ org, openPhone }) => {
  await org.createShift({ name: 'Day' });
  const phone = await openPhone({ signedInAs: org.admin });
  await pressButton(phone.page, 'Settings');
  await phone.page.getByText('Shifts', { exact: true }).click();
  await pressButton(phone.page, /Assign$/);
  await captureText(phone, 'No active employees', 'assign-empty');
});

test('assigning loading, failed and offline', async ({ org, openPhone }) => {
  await org.createShift({ name: 'Day' });
  const phone = await openPhone({ signedInAs: org.admin });
  await pressButton(phone.page, 'Settings');
  await phone.page.getByText('Shifts', { exact: true }).click();
  await captureLoadStates(phone, {
    endpoint: 'GET /shift-assignments',
    openScreen: () => pressButton(phone.page, /Assign$/),
    namePrefix: 'assign-',
  });
});

test('shifts on Live, reports and the employee detail', async ({
  org,
  openPhone,
}) => {
  const station = await org.pairStation();
  const otherWeekday = moment.utc(org.getDate(1)).isoWeekday();
  const evening = await org.createShift({
    name: 'Evening',
    startTime: '16:00',
    endTime: '23:00',
  });
  const night = await org.createShift({
    name: 'Night',
    startTime: '23:00',
    endTime: '07:00',
  });
  const weekly = await org.createShift({
    name: 'Weekly',
    weekdays: [otherWeekday],
  });
  for (const [name, shift, times] of [
    ['Amara Okafor', evening, ['15:56']],
    ['Lena Fischer', evening, ['16:12']],
    [LONG_NAME, evening, ['17:20', '17:50']],
    ['Jonas Berg', evening, []],
    ['Mei Tanaka', night, []],
    ['Sara Haddad', weekly, []],
  ] as const) {
    const employee = await org.createEmployee({ name });
    await org.assignShift(shift, [employee]);
    await recordDay(org, station, employee, [...times], 0);
  }
  const phone = await openPhone({ signedInAs: org.admin });
  await captureText(phone, 'Not arrived', 'live');
  await openTab(phone.page, 'Reports');
  await captureText(phone, 'still in', 'report');
  await openTab(phone.page, 'Live');
  await phone.page.getByText('1 not arrived').click();
  await phone.captureScreen('live-filtered');
  await phone.page.getByRole('button', { name: 'Jonas Berg' }).click();
  await captureText(phone, 'Every day', 'employee');
  await phone.page.getByText('Every day').click();
  await captureText(phone, 'Change shift', 'employee-change');
  await pressButton(phone.page, 'Cancel');
  await pressButton(phone.page, 'Back');
  await phone.page.getByText('1 off today').click();
  await phone.page.getByRole('button', { name: 'Sara Haddad' }).click();
  await captureText(phone, 'Weekly', 'employee-day-off');
});

test('shifts on the employee’s day cards', async ({ org, openPhone }) => {
  await startWeekToday(org);
  const { employee, login } = await createEmployeeLogin(org);
  const weekdays = [7, 6, 5, 4, 3].map(daysAgo =>
    moment.utc(org.getDate(daysAgo)).isoWeekday(),
  );
  await org.assignShift(
    await org.createShift({ name: 'Day', weekdays }),
    [employee],
    org.getDate(7),
  );
  await addWorkedDays(org, employee, ['08:57', '17:03'], [7, 5, 4]);
  await addWorkedDays(org, employee, ['09:18', '17:00'], [6]);
  const phone = await openPhone({ signedInAs: login });
  await openTab(phone.page, 'History');
  await pressButton(phone.page, 'Earlier');
  await captureText(phone, '18 min late', 'day-cards');
});
