import { pressButton, openTab } from './support/buttons';
import { expect, test } from './support/fixtures';

test('a name that only the server rejects shows the reason', async ({
  org,
  openPhone,
}) => {
  const { page } = await openPhone({ signedInAs: org.admin });
  await openTab(page, 'Employees');
  await pressButton(page, 'Add employee');
  await page.getByLabel('Full name').fill('Jos\uFFFD Ruiz');
  await page.getByLabel('Employee code').fill('0042');

  await pressButton(page, 'Add employee');

  await expect(page.getByText(/hidden or unreadable character/)).toBeVisible();
});
