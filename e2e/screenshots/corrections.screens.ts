import { randomUUID } from 'node:crypto';
import type { OrgClient } from '../../dev/api/OrgClient';
import { recordDay } from '../support/attendance';
import { pressButton, openTab } from '../support/buttons';
import { captureLoadStates } from '../support/captureLoadStates';
import { expect, test } from '../support/fixtures';

const LONG_NAME = 'María de los Ángeles Fernández-Villaverde y Castellanos';

async function createReviewItems(org: OrgClient) {
  const station = await org.pairStation('Front gate');
  const [skewed, forgetful, held, late] = await Promise.all(
    ['Amara Okafor', LONG_NAME, 'Jonas Berg', 'Mei Tanaka'].map(name =>
      org.createEmployee({ name }),
    ),
  );
  await org.createEmployeeAccount(skewed, {
    email: `${randomUUID()}@example.com`,
    password: 'a password',
  });
  await station.recordMark(skewed, {
    at: org.getInstant('09:41'),
    clockSkewMs: 40 * 60_000,
  });
  await recordDay(org, station, forgetful, ['08:45']);
  await recordDay(org, station, { ...held, pin: '0000' }, ['07:30'], 2);
  await recordDay(org, station, late, ['06:00', '21:30'], 5);
  return { station, employees: [skewed, forgetful, held, late] };
}

test('loading, failed and offline', async ({ org, openPhone }) => {
  const phone = await openPhone({ signedInAs: org.admin });
  await expect(phone.page.getByText('No employees yet')).toBeVisible();
  await captureLoadStates(phone, {
    endpoint: 'GET /review',
    openScreen: () => openTab(phone.page, 'Corrections'),
  });
});

test('history that is loading, failed or offline', async ({
  org,
  openPhone,
}) => {
  const phone = await openPhone({ signedInAs: org.admin });
  await openTab(phone.page, 'Corrections');
  await captureLoadStates(phone, {
    endpoint: 'GET /corrections',
    openScreen: () => openTab(phone.page, 'History'),
    namePrefix: 'history-',
  });
});

test('photos that are loading, failed or offline', async ({
  org,
  openPhone,
}) => {
  const phone = await openPhone({ signedInAs: org.admin });
  await openTab(phone.page, 'Corrections');
  await captureLoadStates(phone, {
    endpoint: 'GET /marks',
    openScreen: () => openTab(phone.page, 'Photos'),
    namePrefix: 'photos-',
  });
});

test('empty', async ({ org, openPhone }) => {
  const phone = await openPhone({ signedInAs: org.admin });
  const { page } = phone;
  await openTab(page, 'Corrections');
  await expect(page.getByText('Nothing to review')).toBeVisible();
  await phone.captureScreen('review-empty');

  await page.getByRole('tab', { name: 'History' }).click();
  await expect(page.getByText('No corrections yet')).toBeVisible();
  await phone.captureScreen('history-empty');

  await page.getByRole('tab', { name: 'Photos' }).click();
  await expect(page.getByText('No marks on this day')).toBeVisible();
  await phone.captureScreen('photos-empty');

  await pressButton(page, 'Add mark');
  await pressButton(page, 'Save mark');
  await phone.captureScreen('add-invalid');
});

test('to review', async ({ org, openPhone }) => {
  await createReviewItems(org);
  const phone = await openPhone({ signedInAs: org.admin });
  const { page } = phone;
  await openTab(page, 'Corrections');
  await expect(page.getByText('Missing out')).toBeVisible();
  await phone.captureScreen('review', { includeTablet: true });

  await page.getByText('Held for review').scrollIntoViewIfNeeded();
  await phone.captureScreen('review-held');

  await pressButton(page, 'Select');
  await pressButton(page, 'Select all');
  await phone.captureScreen('selecting');

  await pressButton(page, 'Accept');
  await phone.captureScreen('accept-selected');

  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Cancel' })
    .click();
  await pressButton(page, 'Void');
  await phone.captureScreen('void-selected');
});

test('corrections and their history', async ({ org, openPhone }) => {
  await createReviewItems(org);
  const phone = await openPhone({ signedInAs: org.admin });
  const { page } = phone;
  await openTab(page, 'Corrections');

  await pressButton(page, /Change to/);
  await expect(page.getByText('Same hours')).toBeVisible();
  await phone.captureScreen('change-time');
  await pressButton(page, 'Save new time');

  await pressButton(page, /Add OUT at/);
  await expect(page.getByText('Was 0.00 h')).toBeVisible();
  await phone.captureScreen('add');
  await pressButton(page, 'Save mark');

  await expect(page.getByText('Missing out')).toBeHidden();
  await page.getByRole('button', { name: 'Void' }).first().click();
  await page
    .getByLabel('Reason')
    .fill('A colleague typed this code while covering the early delivery');
  await phone.captureScreen('void');
  await pressButton(page, 'Void mark');

  await page.getByRole('tab', { name: 'History' }).click();
  await expect(page.getByText('Voided IN')).toBeVisible();
  await phone.captureScreen('history');
});

test('photos, in Spanish', async ({ org, openPhone }) => {
  const { station, employees } = await createReviewItems(org);
  for (const employee of employees) {
    await recordDay(org, station, employee, ['12:00', '13:00'], 0);
  }
  await org.addMark(employees[1], 'in', org.getInstant('14:00'));
  const phone = await openPhone({ signedInAs: org.admin, locale: 'es-ES' });
  const { page } = phone;
  await openTab(page, 'Correcciones');
  await pressButton(page, 'Seleccionar');
  await phone.captureScreen('selecting-es');

  await page.getByRole('tab', { name: 'Fotos' }).click();
  await expect(page.getByText('14:00').last()).toBeVisible();
  await phone.captureScreen('photos-es', { includeTablet: true });

  await pressButton(page, /Amara Okafor · SALIDA 12:00/);
  await expect(page.getByText('Foto del alta')).toBeVisible();
  await phone.captureScreen('photo-es');
});

test('a preview that is loading or offline', async ({ org, openPhone }) => {
  await createReviewItems(org);
  const phone = await openPhone({ signedInAs: org.admin });
  const { page } = phone;
  await openTab(page, 'Corrections');
  const releaseRequests = await phone.holdRequests('POST /corrections/preview');
  await pressButton(page, /Add OUT at/);
  await expect(page.getByLabel('Loading')).toBeVisible();
  await phone.captureScreen('preview-loading');

  await phone.setAirplaneMode(true);
  await releaseRequests();
  await expect(page.getByText('No connection').last()).toBeVisible();
  await phone.captureScreen('preview-offline');
});
