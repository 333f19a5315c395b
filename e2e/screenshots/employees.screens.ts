import type { OrgClient } from '../../dev/api/OrgClient';
import { pressButton, pressSheetButton, openTab } from '../support/buttons';
import { captureLoadStates } from '../support/captureLoadStates';
import { expect, test } from '../support/fixtures';

const longName = 'María de los Ángeles Fernández-Montgomery y Villaverde';

async function createDirectory(org: OrgClient) {
  const warehouse = await org.createSite(
    'North Warehouse and Distribution Centre',
  );
  const amara = await org.createEmployee({
    name: 'Amara Okafor',
    email: 'amara.okafor@example.com',
  });
  for (const name of [
    'Lena Fischer',
    'Ravi Menon',
    'Tomás Rivera',
    'Jonas Berg',
    'Sara Haddad',
  ]) {
    await org.createEmployee({ name });
  }
  const maria = await org.createEmployee({
    name: longName,
    code: 'WAREHOUSE20270000017',
    email: 'maria.de.los.angeles.fernandez-montgomery@logistics.example.com',
    siteId: warehouse.id,
  });
  await org.api.patch(`/employees/${maria.id}`, { status: 'inactive' });
  return amara;
}

test('list that is loading, failed or offline', async ({ org, openPhone }) => {
  const phone = await openPhone({ signedInAs: org.admin });
  await captureLoadStates(phone, {
    endpoint: 'GET /employees',
    openScreen: () => openTab(phone.page, 'Employees'),
    namePrefix: 'list-',
  });
});

test('empty list', async ({ org, openPhone }) => {
  const phone = await openPhone({ signedInAs: org.admin });
  await openTab(phone.page, 'Employees');
  await expect(phone.page.getByText(/^Bring everyone in/)).toBeVisible();
  await phone.captureScreen('list-empty');
});

test('list', async ({ org, openPhone }) => {
  await createDirectory(org);
  const phone = await openPhone({ signedInAs: org.admin });
  const { page } = phone;
  await openTab(page, 'Employees');
  await expect(page.getByText('6 active')).toBeVisible();
  await phone.captureScreen('list');
  await pressButton(page, 'All sites');
  await phone.captureScreen('list-site-filter');
  await page.getByRole('radio', { name: /North Warehouse/ }).click();
  await page.getByLabel(/^Search/).fill('okafr');
  await phone.captureScreen('list-no-match');
});

test('form', async ({ org, openPhone }) => {
  await createDirectory(org);
  const phone = await openPhone({ signedInAs: org.admin });
  const { page } = phone;
  await openTab(page, 'Employees');
  await pressButton(page, 'Add employee');
  await phone.captureScreen('form');
  await pressButton(page, 'Add employee');
  await phone.captureScreen('form-errors');
  await page.getByLabel('Full name').fill(longName);
  await page.getByLabel('Employee code').fill('2001');
  await page.getByRole('button', { name: /^Site/ }).click();
  await page.getByRole('radio', { name: 'Main site' }).click();
  await pressButton(page, 'Add employee');
  await expect(page.getByText(/shown only once/)).toBeVisible();
  await phone.captureScreen('temporary-pin');
});

test('detail with history', async ({ org, openPhone }) => {
  const amara = await createDirectory(org);
  const station = await org.pairStation('Front gate');
  await station.recordMark(amara, { at: org.getInstant('09:00:07', 1) });
  const mistake = await station.recordMark(amara, {
    at: org.getInstant('12:14:41', 1),
    type: 'out',
  });
  await org.api.post('/corrections', {
    action: 'void',
    markId: mistake.id,
    reason: 'wrong code typed',
  });
  await org.addMark(amara, 'out', org.getInstant('17:30', 1));
  await station.recordMark(amara);
  const phone = await openPhone({ signedInAs: org.admin });
  const { page } = phone;
  await openTab(page, 'Employees');
  await page.getByRole('button', { name: 'Amara Okafor 1001' }).click();
  await expect(page.getByText('8.50 h')).toBeVisible();
  await phone.captureScreen('detail');
  await page.getByText(/^Voided by/).click();
  await phone.captureScreen('mark');
  await pressSheetButton(page, 'Close');
  await page.getByText('8.50 h').evaluate(element => element.scrollIntoView());
  await phone.captureScreen('detail-history');
  await pressButton(page, 'Reset PIN');
  await phone.captureScreen('reset-pin');
  await pressSheetButton(page, 'Cancel');
  await pressButton(page, 'Deactivate');
  await phone.captureScreen('deactivate');
});

test('detail of an inactive employee without marks', async ({
  org,
  openPhone,
}) => {
  await createDirectory(org);
  const phone = await openPhone({ signedInAs: org.admin });
  await openTab(phone.page, 'Employees');
  await phone.page.getByRole('button', { name: longName }).click();
  await expect(phone.page.getByText('No marks in this range')).toBeVisible();
  await phone.captureScreen('detail-inactive');
  await phone.setAirplaneMode(true);
  await pressButton(phone.page, 'Earlier');
  await expect(
    phone.page.getByRole('button', { name: /No connection/ }),
  ).toBeVisible();
  await phone.captureScreen('detail-history-offline');
});

test('edit form', async ({ org, openPhone }) => {
  await createDirectory(org);
  const phone = await openPhone({ signedInAs: org.admin });
  const { page } = phone;
  await openTab(page, 'Employees');
  await page.getByRole('button', { name: 'Amara Okafor 1001' }).click();
  await pressButton(page, 'Edit');
  await phone.captureScreen('edit', { includeTablet: true });

  await page.getByLabel('Full name').fill('Amara Okafor-Lind');
  await phone.setAirplaneMode(true);
  await pressButton(page, 'Save');
  await expect(page.getByRole('alert')).toBeVisible();
  await phone.captureScreen('edit-offline');

  await pressButton(page, 'Back');
  await expect(page.getByRole('dialog')).toBeVisible();
  await phone.captureScreen('edit-discard');
});

test('detail that is loading, failed or offline', async ({
  org,
  openPhone,
}) => {
  await org.createEmployee({ name: 'Amara Okafor' });
  const phone = await openPhone({ signedInAs: org.admin });
  await captureLoadStates(phone, {
    endpoint: 'GET /employees/*',
    openScreen: () => pressButton(phone.page, /Amara Okafor/),
    namePrefix: 'detail-',
  });
});
