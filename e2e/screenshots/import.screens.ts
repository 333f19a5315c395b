import { openTab, pressButton, pressSheetButton } from '../support/buttons';
import { previewImport } from '../support/employees';
import { expect, test } from '../support/fixtures';

const file = {
  name: 'staff-january.csv',
  content: [
    'code,name,email,site',
    '1042,Amara Okafor,,Main site',
    '1043,Ravi Menon,,Main site',
    '1042,Lena Fischer,,Main site',
    '0078,María de los Ángeles Fernández-Montgomery y Villaverde,,Main site',
    '1051,Jonas Berg,,Airport',
    '1052,Mei Tanaka,mei@example.com,Main site',
  ].join('\n'),
};

test('from the file to the PINs', async ({ org, openPhone }) => {
  const phone = await openPhone({ signedInAs: org.admin });
  const { page } = phone;
  const releasePreview = await phone.holdRequests(
    'POST /employees/import/preview',
  );
  await previewImport(phone, file);
  await expect(page.getByText('Checking 6 rows…')).toBeVisible();
  await phone.captureScreen('checking');
  await releasePreview();
  await expect(page.getByText('4 valid')).toBeVisible();
  await phone.captureScreen('preview');
  const releaseCommit = await phone.holdRequests(
    'POST /employees/import/commit',
  );
  await pressButton(page, 'Import 4 employees');
  await phone.captureScreen('committing');
  await releaseCommit();
  await expect(page.getByText('Temporary PINs')).toBeVisible();
  await phone.captureScreen('pins');
  await pressButton(page, 'Done');
  await pressSheetButton(page, 'Leave');
  await pressButton(page, 'Import from CSV');
  await expect(page.getByText('Recent imports', { exact: true })).toBeVisible();
  await phone.captureScreen('start');
  await page.getByText('New PINs').click();
  await phone.captureScreen('reissue');
});

test('unreadable file', async ({ org, openPhone }) => {
  const phone = await openPhone({ signedInAs: org.admin });
  await previewImport(phone, 'testdata/import/windows-1252.csv');
  await expect(phone.page.getByText(/CSV UTF-8/)).toBeVisible();
  await phone.captureScreen('unreadable');
});

test('lost answer', async ({ org, openPhone }) => {
  const phone = await openPhone({ signedInAs: org.admin });
  await previewImport(phone, file);
  await expect(phone.page.getByText('4 valid')).toBeVisible();
  await phone.setAirplaneMode(true);
  await pressButton(phone.page, 'Import 4 employees');
  await expect(phone.page.getByText(/may have gone through/)).toBeVisible();
  await phone.captureScreen('lost-answer');
});

test('offline check', async ({ org, openPhone }) => {
  const phone = await openPhone({ signedInAs: org.admin });
  await openTab(phone.page, 'Employees');
  await pressButton(phone.page, 'Import from CSV');
  await expect(phone.page.getByLabel('Choose a file')).toBeVisible();
  await phone.setAirplaneMode(true);
  phone.pickFile(file);
  await pressButton(phone.page, 'Choose a file');
  await expect(phone.page.getByText('No connection').last()).toBeVisible();
  await phone.captureScreen('check-offline');
});
