import { pressButton, openTab } from '../support/buttons';
import { captureLoadStates } from '../support/captureLoadStates';
import { captureText, LONG_NAME } from '../support/employeeMode';
import { expect, test } from '../support/fixtures';
import { addWorkedDays, startWeekToday, waitForSheet } from '../support/shifts';

test('a pay period', async ({ org, openPhone }) => {
  await startWeekToday(org);
  for (const [name, outTime] of [
    ['Amara Okafor', '18:15'],
    ['Jonas Berg', '16:30'],
    [LONG_NAME, '17:45'],
  ]) {
    await addWorkedDays(
      org,
      await org.createEmployee({ name }),
      ['09:00', outTime],
      [7, 6, 5, 4, 3],
    );
  }
  await org.addMark(
    await org.createEmployee({ name: 'Lena Fischer' }),
    'in',
    org.getInstant('09:00', 2),
  );
  const phone = await openPhone({ signedInAs: org.admin });
  const { page } = phone;
  await openTab(phone.page, 'Reports');
  await pressButton(phone.page, 'Pay period');
  await captureText(phone, 'Not locked', 'without-overtime');
  await pressButton(phone.page, 'Overtime off');
  await waitForSheet(phone);
  await page.getByRole('switch', { name: 'Count overtime' }).click();
  await phone.captureScreen('overtime');
  await pressButton(phone.page, 'Save');
  await expect(page.getByRole('dialog')).toBeHidden();
  await captureText(phone, '6.25 overtime', 'open');

  await pressButton(phone.page, 'Lock');
  await captureText(phone, 'Lock anyway', 'lock');
  await pressButton(phone.page, 'Lock anyway');
  await captureText(phone, 'Unlock', 'locked');
  await pressButton(phone.page, 'Unlock');
  await waitForSheet(phone);
  await page.getByText('A mark arrived late').click();
  await phone.captureScreen('unlock');
  await pressButton(phone.page, 'Unlock period');
  await expect(page.getByText('Not locked')).toBeVisible();

  await org.api.post('/period-locks', {
    from: org.getDate(7),
    to: org.getDate(4),
  });
  await captureText(phone, 'The other days', 'partly-locked');
  await pressButton(phone.page, 'Lock history');
  await captureText(phone, 'A mark arrived late', 'history');
});

test('a pay period without data', async ({ org, openPhone }) => {
  const phone = await openPhone({ signedInAs: org.admin });
  await openTab(phone.page, 'Reports');
  await pressButton(phone.page, 'Pay period');
  await captureText(phone, 'Try other dates.', 'empty');
  await pressButton(phone.page, 'Lock history');
  await captureText(phone, 'No period has been locked', 'history-empty');
});

test('loading, failed and offline', async ({ org, openPhone }) => {
  const phone = await openPhone({ signedInAs: org.admin });
  await openTab(phone.page, 'Reports');
  await captureLoadStates(phone, {
    endpoint: 'GET /pay-periods',
    openScreen: () => pressButton(phone.page, 'Pay period'),
  });
});

test('lock history loading, failed and offline', async ({ org, openPhone }) => {
  const phone = await openPhone({ signedInAs: org.admin });
  await openTab(phone.page, 'Reports');
  await pressButton(phone.page, 'Pay period');
  await captureLoadStates(phone, {
    endpoint: 'GET /period-locks',
    openScreen: () => pressButton(phone.page, 'Lock history'),
    namePrefix: 'history-',
  });
});
