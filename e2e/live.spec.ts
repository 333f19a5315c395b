import { expect, test } from './support/fixtures';

test('Live shows a mark as it is made', async ({ org, openPhone }) => {
  const employee = await org.createEmployee({ name: 'Amara Okafor' });
  const station = await org.pairStation();
  const { page } = await openPhone({ signedInAs: org.admin });
  const row = page.getByRole('button', { name: 'Amara Okafor' });
  await expect(row).toContainText('Absent');

  await station.recordMark(employee);

  await expect(row).toContainText(/In$/);
});

test('Live catches up after a lost connection', async ({ org, openPhone }) => {
  const employee = await org.createEmployee({ name: 'Amara Okafor' });
  const station = await org.pairStation();
  const phone = await openPhone({ signedInAs: org.admin });
  const row = phone.page.getByRole('button', { name: 'Amara Okafor' });
  await expect(row).toContainText('Absent');
  await phone.setAirplaneMode(true);
  await expect(phone.page.getByText('Reconnecting')).toBeVisible();
  await station.recordMark(employee);

  await phone.setAirplaneMode(false);

  await expect(row).toContainText(/In$/);
});

test("a row opens the employee's marks with their photos", async ({
  org,
  openPhone,
}) => {
  const employee = await org.createEmployee({ name: 'Amara Okafor' });
  const station = await org.pairStation();
  await station.recordMark(employee);
  const { page } = await openPhone({ signedInAs: org.admin });

  await page.getByRole('button', { name: 'Amara Okafor' }).click();

  await expect(page.locator('img[src^="data:image/jpeg"]')).toBeAttached();
});
