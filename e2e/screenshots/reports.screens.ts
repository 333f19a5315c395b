import { randomUUID } from 'node:crypto';
import { createDemoOrg } from '../../dev/demo/createDemoOrg';
import { recordDay } from '../support/attendance';
import { pressButton, openTab } from '../support/buttons';
import { captureLoadStates } from '../support/captureLoadStates';
import { getServiceUrl } from '../support/environment';
import { expect, test } from '../support/fixtures';

const LONG_NAME = 'María de los Ángeles Fernández-Villaverde y Castellanos';

test('loading, failed and offline', async ({ org, openPhone }) => {
  const phone = await openPhone({ signedInAs: org.admin });
  await expect(phone.page.getByText('No employees yet')).toBeVisible();
  await captureLoadStates(phone, {
    endpoint: 'GET /reports',
    openScreen: () => openTab(phone.page, 'Reports'),
  });
});

test('empty', async ({ org, openPhone }) => {
  const phone = await openPhone({ signedInAs: org.admin });
  const { page } = phone;
  await openTab(page, 'Reports');
  await expect(page.getByText('No marks in this range')).toBeVisible();
  await phone.captureScreen('empty');
});

test('with hours', async ({ api, timeZone, openPhone }) => {
  const admin = {
    email: `${randomUUID()}@example.com`,
    password: 'a password',
  };
  const { org, stations } = await createDemoOrg(api, {
    admin,
    timeZone,
    databaseUrl: getServiceUrl('DATABASE'),
    dayCount: 6,
  });
  await stations[0].api.post('/devices/heartbeat', { queuedMarkCount: 3 });
  const phone = await openPhone({ signedInAs: admin });
  const { page } = phone;
  await openTab(page, 'Reports');
  await expect(page.getByText('hours', { exact: true })).toBeVisible();
  await phone.captureScreen('report', { includeTablet: true });

  await pressButton(page, 'Export CSV');
  await expect(page.getByRole('dialog')).toBeVisible();
  await phone.captureScreen('export-check');

  await phone.failRequests('GET /reports/export');
  await pressButton(page, 'Export anyway');
  await expect(page.getByRole('alert')).toBeVisible();
  await phone.captureScreen('export-failed');

  await page.getByRole('button', { name: /^\d+ (\w+ )?– \d+ \w+$/ }).click();
  await page.getByLabel('From').fill(org.getDate(31));
  await phone.captureScreen('range-too-long');

  await page.getByLabel('From').fill(org.getDate(30));
  await pressButton(page, 'Apply');
  await expect(page.getByText('hours', { exact: true })).toBeVisible();
  await phone.captureScreen('report-31-days');
});

test('a day', async ({ org, openPhone }) => {
  const station = await org.pairStation('Front gate');
  const employee = await org.createEmployee({ name: LONG_NAME });
  await recordDay(org, station, employee, ['06:00', '12:14', '22:00']);
  await org.api.post('/corrections', {
    action: 'void',
    markId: (await org.listMarks(employee))[1].id,
    reason: 'Wrong code typed',
  });
  await recordDay(org, station, employee, ['08:45'], 2);
  await recordDay(org, station, employee, ['09:00', '12:30', '13:15'], 0);
  const phone = await openPhone({ signedInAs: org.admin });
  const { page } = phone;
  await openTab(page, 'Reports');
  await expect(page.getByText('1 missing out')).toBeVisible();
  await phone.captureScreen('flags');

  await pressButton(page, /over 14 hours/i);
  await expect(page.getByText('Is this a night shift?')).toBeVisible();
  await phone.captureScreen('day');

  await page.getByText('Voided OUT').scrollIntoViewIfNeeded();
  await phone.captureScreen('day-corrections');

  await pressButton(page, /OUT · 22:00/);
  await phone.captureScreen('mark');
});

test('a day that is loading, failed or offline', async ({ org, openPhone }) => {
  const employee = await org.createEmployee({ name: 'Amara Okafor' });
  await recordDay(org, await org.pairStation(), employee, ['09:00', '17:30']);
  const phone = await openPhone({ signedInAs: org.admin });
  const { page } = phone;
  await openTab(page, 'Reports');
  await captureLoadStates(phone, {
    endpoint: 'GET /marks',
    openScreen: () => pressButton(page, /09:00 – 17:30/),
    namePrefix: 'day-',
  });
});

test('the employee picker', async ({ org, openPhone }) => {
  for (const name of ['Amara Okafor', 'Jonas Berg', LONG_NAME]) {
    await org.createEmployee({ name });
  }
  const phone = await openPhone({ signedInAs: org.admin });
  const { page } = phone;
  await openTab(page, 'Reports');
  await pressButton(page, 'Everyone');
  await expect(page.getByRole('radio', { name: 'Jonas Berg' })).toBeVisible();
  await phone.captureScreen('picker');

  await page.getByLabel(/^Search/).fill('zzz');
  await expect(page.getByText('Nobody matches')).toBeVisible();
  await phone.captureScreen('picker-no-match');
});

test('an employee picker that is loading, failed or offline', async ({
  org,
  openPhone,
}) => {
  const phone = await openPhone({ signedInAs: org.admin });
  await openTab(phone.page, 'Reports');
  await captureLoadStates(phone, {
    endpoint: 'GET /employees',
    openScreen: () => pressButton(phone.page, 'Everyone'),
    namePrefix: 'picker-',
  });
});
