import { randomUUID } from 'node:crypto';
import { createDemoOrg } from '../../dev/demo/createDemoOrg';
import { captureLoadStates } from '../support/captureLoadStates';
import { getServiceUrl } from '../support/environment';
import { expect, test } from '../support/fixtures';

test('without employees', async ({ org, openPhone }) => {
  const phone = await openPhone({ signedInAs: org.admin });
  await expect(phone.page.getByText('No employees yet')).toBeVisible();
  await phone.captureScreen('empty');
});

test('loading, failed and offline', async ({ org, openPhone }) => {
  const phone = await openPhone({ signedInAs: org.admin });
  await captureLoadStates(phone, {
    endpoint: 'GET /live',
    openScreen: () => phone.restart(),
  });
});

test('with employees', async ({ api, timeZone, openPhone }) => {
  const admin = {
    email: `${randomUUID()}@example.com`,
    password: 'a password',
  };
  await createDemoOrg(api, {
    admin,
    timeZone,
    databaseUrl: getServiceUrl('DATABASE'),
    dayCount: 1,
  });
  const phone = await openPhone({ signedInAs: admin });
  await expect(phone.page.getByText('All sites')).toBeVisible();
  await phone.captureScreen('live', { includeTablet: true });

  await phone.page.getByRole('checkbox', { name: 'Absent' }).click();
  await phone.setAirplaneMode(true);
  await expect(phone.page.getByText('Reconnecting')).toBeVisible();
  await phone.captureScreen('absent-offline');
});

test('with a 12-hour clock', async ({ org, openPhone }) => {
  const employee = await org.createEmployee({ name: 'Amara Okafor' });
  await org.addMark(employee, 'in', org.getInstant('10:45'));
  await org.addMark(employee, 'out', org.getInstant('12:30'));
  const phone = await openPhone({ signedInAs: org.admin, locale: 'en-US' });
  await expect(phone.page.getByText('12:30 PM')).toBeVisible();
  await phone.captureScreen('12-hour');

  await phone.page.getByRole('checkbox', { name: 'Absent' }).click();
  await phone.captureScreen('no-match');
});
