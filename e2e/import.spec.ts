import { pressButton, pressSheetButton } from './support/buttons';
import { previewImport } from './support/employees';
import { expect, test } from './support/fixtures';

const fileWithDuplicateCode = {
  name: 'staff.csv',
  content: [
    'code,name,email,site',
    '1042,Amara Okafor,amara@example.com,Main site',
    '1043,Ravi Menon,,Main site',
    '1042,Lena Fischer,,Main site',
  ].join('\n'),
};

test('acceptance check 2: a duplicate code is left out of an import', async ({
  org,
  openPhone,
}) => {
  const phone = await openPhone({ signedInAs: org.admin });
  const { page } = phone;

  await previewImport(phone, fileWithDuplicateCode);

  await expect(page.getByText('2 valid')).toBeVisible();
  await expect(page.getByText('1 error')).toBeVisible();
  await expect(
    page.getByText('Code 1042 is already used in row 2'),
  ).toBeVisible();

  await pressButton(page, 'Import 2 employees');
  await pressButton(page, 'Done');
  await pressSheetButton(page, 'Leave');

  await expect(page.getByText('2 active')).toBeVisible();
  await expect(page.getByRole('button', { name: /\d · Main site/ })).toHaveText(
    [/Amara Okafor/, /Ravi Menon/],
  );
});

test('creating an unknown site makes its row valid', async ({
  org,
  openPhone,
}) => {
  const phone = await openPhone({ signedInAs: org.admin });
  await previewImport(phone, 'testdata/import/row-errors.csv');

  await phone.page.getByText('Create this site').click();

  await expect(phone.page.getByText('Import 2 employees')).toBeVisible();
});

test('a file in a legacy code page gets the advice to save it again', async ({
  org,
  openPhone,
}) => {
  const phone = await openPhone({ signedInAs: org.admin });

  await previewImport(phone, 'testdata/import/windows-1252.csv');

  await expect(phone.page.getByText(/save it as “CSV UTF-8”/)).toBeVisible();
});

test('the PINs arrive on a second try when the first answer is lost', async ({
  org,
  openPhone,
}) => {
  const phone = await openPhone({ signedInAs: org.admin });
  await phone.page.route(
    '**/employees/import/commit',
    async route => {
      await route.fetch();
      await route.fulfill({ status: 504, body: '' });
    },
    { times: 1 },
  );
  await previewImport(phone, fileWithDuplicateCode);
  await pressButton(phone.page, 'Import 2 employees');

  await pressButton(phone.page, 'Try again');
  await pressButton(phone.page, 'Share PINs');

  const { text } = await phone.waitForShare();
  expect(text).toMatch(
    /1042,Amara Okafor,amara@example.com,Main site,\d{6}\r\n1043,Ravi Menon,,Main site,\d{6}\r\n$/,
  );
});
