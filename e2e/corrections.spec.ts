import { recordDay } from './support/attendance';
import { pressButton, openTab } from './support/buttons';
import { expect, test } from './support/fixtures';

test('a changed time is previewed, saved and kept on the day', async ({
  org,
  openPhone,
}) => {
  const employee = await org.createEmployee({ name: 'Amara Okafor' });
  await recordDay(org, await org.pairStation(), employee, ['09:00', '17:00']);
  const { page } = await openPhone({ signedInAs: org.admin });
  await openTab(page, 'Reports');
  await pressButton(page, /09:00 – 17:00/);
  await pressButton(page, /OUT · 17:00/);
  await pressButton(page, 'Change time');

  await page.getByLabel('Time', { exact: true }).fill('17:30');
  await expect(page.getByText('Was 8.00 h')).toBeVisible();
  await page.getByLabel('Reason').fill('Stayed to lock up');
  await pressButton(page, 'Save new time');

  await expect(page.getByText('Moved OUT from 17:00 to 17:30')).toBeVisible();
  await expect(page.getByText('OUT · 17:00:00')).toHaveCSS(
    'text-decoration-line',
    'line-through',
  );
  await pressButton(page, 'Back');
  await expect(
    page.getByRole('button', { name: '09:00 – 17:30' }),
  ).toContainText('8.50');
});

test('a mark is added from the employee detail', async ({ org, openPhone }) => {
  await org.createEmployee({ name: 'Amara Okafor' });
  const { page } = await openPhone({ signedInAs: org.admin });
  await pressButton(page, /Amara Okafor/);

  await pressButton(page, 'Add mark');
  await page.getByLabel('Time', { exact: true }).fill('08:15');
  await page.getByRole('checkbox', { name: 'Forgot to clock in' }).click();
  await pressButton(page, 'Save mark');

  await expect(page.getByRole('button', { name: 'IN · 08:15' })).toContainText(
    `Added by ${org.admin.email}: Forgot to clock in`,
  );
});

test('the likely fix resolves a missing out', async ({ org, openPhone }) => {
  const employee = await org.createEmployee({ name: 'Amara Okafor' });
  const station = await org.pairStation();
  await recordDay(org, station, employee, ['09:00', '17:30'], 2);
  await recordDay(org, station, employee, ['09:00'], 1);
  const { page } = await openPhone({ signedInAs: org.admin });
  await pressButton(page, /1 mark needs a look/);

  await pressButton(page, 'Add OUT at 17:30');
  await pressButton(page, 'Save mark');

  await expect(page.getByText('Nothing to review')).toBeVisible();
  await expect(page.getByLabel('1 to review')).toBeHidden();
  expect((await org.listMarks(employee)).at(-1)).toMatchObject({
    type: 'out',
    reason: 'Forgot to clock out',
  });
});

test('late marks are accepted in bulk', async ({ org, openPhone }) => {
  const employee = await org.createEmployee({ name: 'Amara Okafor' });
  await recordDay(
    org,
    await org.pairStation(),
    employee,
    ['09:00', '17:00'],
    5,
  );
  const { page } = await openPhone({ signedInAs: org.admin });
  await openTab(page, 'Corrections');

  await pressButton(page, 'Select');
  await pressButton(page, 'Select all');
  await pressButton(page, 'Accept');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Accept' })
    .click();

  await expect(page.getByText('Nothing to review')).toBeVisible();
});

test('a void on one phone updates Live on another', async ({
  org,
  openPhone,
}) => {
  const employee = await org.createEmployee({ name: 'Amara Okafor' });
  await (await org.pairStation()).recordMark(employee);
  const observer = await openPhone({ signedInAs: org.admin });
  const liveRow = observer.page.getByRole('button', { name: 'Amara Okafor' });
  await expect(liveRow).toContainText(/In$/);
  const { page } = await openPhone({ signedInAs: org.admin });
  await pressButton(page, /Amara Okafor/);
  await pressButton(page, /IN · /);

  await pressButton(page, 'Void');
  await page.getByRole('checkbox', { name: 'Wrong person' }).click();
  await pressButton(page, 'Void mark');

  await expect(liveRow).toContainText('Absent');
});
