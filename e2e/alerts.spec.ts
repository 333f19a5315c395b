import { randomUUID } from 'node:crypto';
import { enableAlerts } from './support/alerts';
import { pressButton } from './support/buttons';
import { expect, test } from './support/fixtures';
import { waitForMail } from './support/mail';
import { expectText } from './support/station';

// The scheduled scan runs once a minute.
const SCAN_TIMEOUT_MS = 90_000;

test('an enrollment raises an alert on Live and by e-mail', async ({
  org,
  openPhone,
}) => {
  test.slow();
  const { page } = await openPhone({ signedInAs: org.admin });
  const getButton = (name: string) =>
    page.getByRole('button', { name, exact: true });
  await getButton('Settings').click();
  await getButton('Alerts').click();
  for (const channel of ['In the app', 'By e-mail']) {
    await page
      .getByRole('group', { name: channel })
      .getByRole('switch', { name: 'Enrollment waiting' })
      .click();
  }
  await getButton('Back').click();
  await getButton('Back').click();

  await org.enroll(
    { email: `${randomUUID()}@example.com`, password: 'a long password' },
    { name: 'Ravi Menon', code: '2001', pin: '9753' },
  );

  await getButton('Alerts, 1 unread').click({ timeout: SCAN_TIMEOUT_MS });
  await page.getByText('Ravi Menon asked to enroll').click();
  await expect(page.getByRole('button', { name: /^Approve/ })).toBeVisible();
  await page.getByRole('tab', { name: 'Live' }).click();
  await expect(getButton('Alerts')).toBeVisible();
  expect((await waitForMail(org.admin.email)).text).toContain('Ravi Menon');
});

test('an alert about a wrong clock opens its station', async ({
  org,
  openPhone,
}) => {
  const station = await org.pairStation('Loading dock');
  await station.api.post('/devices/heartbeat', {
    queuedMarkCount: 0,
    sentAt: new Date(Date.now() + 600_000),
  });
  const phone = await openPhone({ signedInAs: org.admin });
  await expectText(phone, 'No employees yet – import or add');

  await enableAlerts(org, { appKinds: ['station_clock'] });

  await pressButton(phone.page, 'Alerts, 1 unread');
  await phone.page.getByText('Loading dock has the wrong time').click();
  await expect(phone.page.getByRole('dialog')).toContainText('Loading dock');
});
