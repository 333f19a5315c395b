import { recordDay } from './support/attendance';
import { pressButton, openTab } from './support/buttons';
import { expect, test } from './support/fixtures';

test('acceptance check 9: the export shows 8.50 hours and is shared', async ({
  org,
  openPhone,
}) => {
  const employee = await org.createEmployee({ name: 'Tomás Rivera' });
  await recordDay(org, await org.pairStation(), employee, ['09:00', '17:30']);
  const phone = await openPhone({ signedInAs: org.admin });
  await openTab(phone.page, 'Reports');

  await pressButton(phone.page, 'Export CSV');

  const file = await phone.waitForShare();
  expect(file.name).toBe(`daymark-${org.getDate(13)}-${org.getDate()}.csv`);
  expect(file.text).toContain(
    `${org.getDate(1)},1001,Tomás Rivera,Main site,09:00:00,17:30:00,8.50,`,
  );
});

test('the report shows marks made while another tab was open', async ({
  org,
  openPhone,
}) => {
  const employee = await org.createEmployee({ name: 'Amara Okafor' });
  const { page } = await openPhone({ signedInAs: org.admin });
  await openTab(page, 'Reports');
  await expect(page.getByText('No marks in this range')).toBeVisible();
  await openTab(page, 'Devices');
  await (await org.pairStation()).recordMark(employee);

  await openTab(page, 'Reports');

  await expect(page.getByText('still in', { exact: true })).toBeVisible();
});

test('the report loads its next page on scrolling', async ({
  org,
  openPhone,
}) => {
  for (const name of ['Amara', 'Jonas', 'Lena', 'Mei', 'Zoe']) {
    const employee = await org.createEmployee({ name });
    for (let daysAgo = 13; daysAgo > 0; daysAgo--) {
      await org.addMark(employee, 'in', org.getInstant('09:00', daysAgo));
    }
  }
  const lastEmployee = await org.createEmployee({ name: 'Zygmunt' });
  await org.addMark(lastEmployee, 'in', org.getInstant('09:00', 13));
  const { page } = await openPhone({ signedInAs: org.admin });
  await openTab(page, 'Reports');
  await page.getByText('66 missing out').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(page.getByRole('button', { name: 'Zygmunt' })).toBeVisible({
      timeout: 500,
    });
  }).toPass();
});

test('the overnight switch on a long day pairs night shifts', async ({
  org,
  openPhone,
}) => {
  const employee = await org.createEmployee({ name: 'Amara Okafor' });
  const station = await org.pairStation();
  await recordDay(org, station, employee, ['22:00'], 2);
  await recordDay(org, station, employee, ['06:00', '22:00'], 1);
  await recordDay(org, station, employee, ['06:00'], 0);
  const { page } = await openPhone({ signedInAs: org.admin });
  await openTab(page, 'Reports');
  await pressButton(page, /over 14 hours/i);

  await page.getByRole('switch', { name: 'past midnight' }).click();
  await pressButton(page, 'Turn on');

  await expect(page.getByText('22:00 – 06:00 next day').last()).toBeVisible();
});
