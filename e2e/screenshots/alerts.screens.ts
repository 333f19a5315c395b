import { randomUUID } from 'node:crypto';
import type { OrgClient } from '../../dev/api/OrgClient';
import { enableAlerts } from '../support/alerts';
import { pressButton } from '../support/buttons';
import { captureLoadStates } from '../support/captureLoadStates';
import { test } from '../support/fixtures';
import { expectText } from '../support/station';

const ABSENT_NAMES = [
  'Amara Okafor',
  'Ben Whitfield',
  'Chloé Marchand',
  'Diego Fernández de la Torre',
  'Elif Kaya',
];

async function createCauses(org: OrgClient): Promise<void> {
  const employeeIds = [];
  for (const name of ABSENT_NAMES) {
    employeeIds.push((await org.createEmployee({ name })).id);
  }
  const shift = await org.api.post<{ id: string }>('/shifts', {
    name: 'Evening',
    startTime: '17:00',
    endTime: '23:00',
    weekdays: [1, 2, 3, 4, 5, 6, 7],
    graceMinutes: 5,
  });
  await org.api.post('/shift-assignments', {
    shiftId: shift.id,
    employeeIds,
    from: org.getDate(),
  });
  await org.addMark({ id: employeeIds[0] }, 'in', org.getInstant('09:00', 2));
  const { api } = await org.pairStation('Loading dock');
  await api.post('/devices/heartbeat', {
    queuedMarkCount: 0,
    sentAt: new Date(Date.now() + 600_000),
  });
  await api.post('/devices/lockouts', {
    id: randomUUID(),
    employeeId: employeeIds[3],
    lockedAt: new Date(),
  });
  await org.enroll(
    { email: `${randomUUID()}@example.com`, password: 'a long password' },
    { name: 'Ravi Menon', code: '2001', pin: '9753' },
  );
}

test('alerts', async ({ org, openPhone }) => {
  await createCauses(org);
  await enableAlerts(org, { appKinds: ['station_offline'] });
  const phone = await openPhone({ signedInAs: org.admin });
  await pressButton(phone.page, 'Alerts');
  await expectText(phone, 'No alerts');
  await phone.captureScreen('empty');
  await pressButton(phone.page, 'Back');

  await enableAlerts(org, {
    appKinds: [
      'station_clock',
      'pin_lockout',
      'enrollment_waiting',
      'no_show',
      'digest',
    ],
  });
  await phone.page.getByLabel('Alerts, 5 unread').waitFor();
  await phone.captureScreen('live');
  await pressButton(phone.page, 'Alerts, 5 unread');
  await expectText(phone, 'Morning digest');
  await phone.captureScreen('list');
  await phone.page.getByText('5 people have not arrived').click();
  await phone.captureScreen('group');
});

test('loading, failed and offline', async ({ org, openPhone }) => {
  await enableAlerts(org, { appKinds: ['station_offline'] });
  const phone = await openPhone({ signedInAs: org.admin });
  await captureLoadStates(phone, {
    endpoint: 'GET /alerts',
    openScreen: () => pressButton(phone.page, 'Alerts'),
  });
});

test('settings loading, failed and offline', async ({ org, openPhone }) => {
  const phone = await openPhone({ signedInAs: org.admin });
  await pressButton(phone.page, 'Settings');
  await captureLoadStates(phone, {
    endpoint: 'GET /alert-settings',
    openScreen: () => pressButton(phone.page, 'Alerts'),
    namePrefix: 'settings-',
  });
});

test('alert settings', async ({ org, openPhone }) => {
  await enableAlerts(org, {
    appKinds: ['station_offline', 'no_show', 'digest'],
    emailKinds: ['digest'],
  });
  const phone = await openPhone({ signedInAs: org.admin });
  await pressButton(phone.page, 'Alerts');
  await pressButton(phone.page, 'Alert settings');
  await expectText(phone, 'In the app');
  await phone.captureScreen('settings');

  await phone.failRequests('PUT /alert-settings');
  await phone.page.getByText('Digest time').click();
  await phone.captureScreen('settings-digest-time');
  await phone.page.getByText('07:00').click();
  await phone.page.getByText(/^Not saved/).waitFor();
  await phone.page.getByRole('dialog').waitFor({ state: 'hidden' });
  await phone.captureScreen('settings-not-saved');
});

test('alert settings without a mail server', async ({ org, openPhone }) => {
  const phone = await openPhone({ signedInAs: org.admin });
  await phone.page.route('**/mail-status', route =>
    route.fulfill({ json: { isConfigured: false } }),
  );
  await pressButton(phone.page, 'Settings');
  await pressButton(phone.page, 'Alerts');
  await phone.page.getByText(/^E-mail is not set up/).scrollIntoViewIfNeeded();
  await phone.captureScreen('settings-no-mail');
});
