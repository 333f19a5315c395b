import { recordDay } from './support/attendance';
import { pressButton, openTab } from './support/buttons';
import { createEmployeeLogin, fillField } from './support/employeeMode';
import { expect, test } from './support/fixtures';
import { addWorkedDays, startWeekToday } from './support/shifts';
import { expectText } from './support/station';

test('a week runs from shifts to a locked export', async ({
  org,
  openPhone,
}) => {
  test.slow();
  await startWeekToday(org);
  const { employee: amara, login } = await createEmployeeLogin(org);
  const jonas = await org.createEmployee({ name: 'Jonas Berg' });
  const station = await org.pairStation();
  const admin = await openPhone({ signedInAs: org.admin });

  await test.step('a shift and overtime are set up', async () => {
    await pressButton(admin.page, 'Settings');
    await admin.page.getByText('Week and overtime').click();
    await admin.page.getByRole('switch', { name: 'Count overtime' }).click();
    await pressButton(admin.page, 'Save');
    await expect(admin.page.getByText('Overtime after 40 h')).toBeVisible();

    await admin.page.getByText('Shifts', { exact: true }).click();
    await pressButton(admin.page, 'New shift');
    await fillField(admin, 'Name', 'Day');
    await admin.page.getByRole('checkbox', { name: 'Sat' }).click();
    await admin.page.getByRole('checkbox', { name: 'Sun' }).click();
    await pressButton(admin.page, 'Save');
    await admin.page.getByText('Select all 2').click();
    await pressButton(admin.page, 'Assign 2 employees');
    await fillField(admin, 'From', org.getDate(7));
    await pressButton(admin.page, 'Save');
    await expectText(admin, '2 employees');
    await pressButton(admin.page, 'Back');
    await pressButton(admin.page, 'Back');
  });

  await test.step('Amara arrives late and forgets an OUT', async () => {
    await addWorkedDays(org, amara, ['09:00', '18:00'], [5, 4, 3]);
    await recordDay(org, station, amara, ['09:20', '18:00'], 2);
    await recordDay(org, station, amara, ['09:00'], 1);
    await recordDay(org, station, jonas, ['09:04', '17:04'], 2);

    await openTab(admin.page, 'Reports');
    await expectText(admin, '09:20 – 18:00 · 20 min late');
    await expectText(admin, '09:04 – 17:04');
  });

  await test.step('she asks for the OUT and it is approved', async () => {
    const phone = await openPhone({ signedInAs: login });
    await phone.page.getByText('No clock-out on').click();
    await fillField(phone, 'Time', '17:30');
    await phone.page.getByText('I forgot').click();
    await pressButton(phone.page, 'Send request');
    await openTab(phone.page, 'History');
    await pressButton(phone.page, 'Earlier');
    await expectText(phone, 'Day · 09:00 – 17:00 · 20 min late');

    await openTab(admin.page, 'Corrections');
    await pressButton(admin.page, 'Approve');
    await expectText(phone, 'Request approved');
  });

  await test.step('the week is locked and a late mark waits', async () => {
    await openTab(admin.page, 'Reports');
    await pressButton(admin.page, 'Pay period');
    await expectText(admin, '5 days · 40.00 + 4.17 overtime');
    await pressButton(admin.page, 'Lock');
    await pressButton(admin.page, 'Lock period');
    await expect(
      admin.page.getByRole('button', { name: 'Unlock' }),
    ).toBeVisible();

    const lateMark = await station.recordMark(jonas, {
      at: org.getInstant('12:00', 2),
    });
    expect(lateMark.reviewCause).toBe('period_locked');
  });

  await test.step('the export has the totals', async () => {
    await pressButton(admin.page, 'Export CSV');

    const { text } = await admin.waitForShare();
    const range = `${org.getDate(7)},${org.getDate(1)}`;
    expect(text.trim().split('\r\n')).toEqual([
      'from,to,code,name,days,regular_hours,overtime_hours,total_hours,incomplete_days',
      `${range},1001,Amara Okafor,5,40.00,4.17,44.17,0`,
      `${range},1002,Jonas Berg,1,8.00,0.00,8.00,0`,
    ]);
  });
});

test('Live turns "Not arrived" into minutes late', async ({
  org,
  openPhone,
}) => {
  const employee = await org.createEmployee({ name: 'Amara Okafor' });
  await org.assignShift(
    await org.createShift({
      name: 'Evening',
      startTime: '17:00',
      endTime: '23:00',
    }),
    [employee],
  );
  const station = await org.pairStation();
  const admin = await openPhone({ signedInAs: org.admin });
  await expectText(admin, 'Not arrived');

  await station.recordMark(employee, { at: org.getInstant('17:25') });

  await expectText(admin, '25 min late');
});
