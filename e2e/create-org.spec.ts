import { randomUUID } from 'node:crypto';
import { expect, test } from './support/fixtures';

test('acceptance check 1: a new organisation opens on an empty Live', async ({
  openPhone,
}) => {
  const { page } = await openPhone();
  const createButton = page.getByRole('button', {
    name: 'Create organisation',
  });

  await createButton.click();
  await page.getByLabel('Organisation name').fill('Harbour Foods');
  await page.getByLabel('E-mail').fill(`${randomUUID()}@example.com`);
  await page.getByLabel('Password').fill('correct-horse-battery');
  await createButton.click();

  await expect(page.getByRole('heading', { name: 'Live' })).toBeVisible();
  await expect(page.getByText('No employees yet')).toBeVisible();
});
