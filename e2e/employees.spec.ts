import { pressButton, pressSheetButton, openTab } from './support/buttons';
import { expect, test } from './support/fixtures';

test('an added employee appears in the list after the PIN is shown', async ({
  org,
  openPhone,
}) => {
  const { page } = await openPhone({ signedInAs: org.admin });
  await openTab(page, 'Employees');
  await pressButton(page, 'Add employee');
  await page.getByLabel('Full name').fill('Amara Okafor');
  await page.getByLabel('Employee code').fill('0042');

  await pressButton(page, 'Add employee');
  await expect(page.getByLabel(/Temporary PIN( \d){6}/)).toBeVisible();
  await pressSheetButton(page, 'Done');

  await expect(
    page.getByRole('button', { name: 'Amara Okafor 0042' }),
  ).toBeVisible();
});

test('leaving a changed form asks first', async ({ org, openPhone }) => {
  const { page } = await openPhone({ signedInAs: org.admin });
  await openTab(page, 'Employees');
  await pressButton(page, 'Add employee');
  await page.getByLabel('Full name').fill('Amara');

  await pressButton(page, 'Back');
  await pressSheetButton(page, 'Cancel');

  await expect(page.getByLabel('Full name')).toHaveValue('Amara');
});

test('an edit shows in the detail', async ({ org, openPhone }) => {
  await org.createEmployee({ name: 'Amara Okafor' });
  const { page } = await openPhone({ signedInAs: org.admin });
  await openTab(page, 'Employees');
  await page.getByRole('button', { name: 'Amara Okafor 1001' }).click();
  await pressButton(page, 'Edit');

  await page.getByLabel('Full name').fill('Amara Bell');
  await pressButton(page, 'Save');

  await expect(page.getByRole('heading', { name: 'Amara Bell' })).toBeVisible();
});

test("another administrator's change appears without a refresh", async ({
  org,
  openPhone,
}) => {
  const { page } = await openPhone({ signedInAs: org.admin });
  await openTab(page, 'Employees');
  await expect(
    page.getByRole('button', { name: 'Import from CSV' }),
  ).toBeVisible();

  await org.createEmployee({ name: 'Ravi Menon' });

  await expect(
    page.getByRole('button', { name: 'Ravi Menon 1001' }),
  ).toBeVisible();
});
