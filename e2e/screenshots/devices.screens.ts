import { randomUUID } from 'node:crypto';
import type { OrgClient } from '../../dev/api/OrgClient';
import type { DeviceList } from '../../src/redux/api/endpoints.gen';
import { pressButton } from '../support/buttons';
import { captureLoadStates } from '../support/captureLoadStates';
import { expect, test } from '../support/fixtures';
import type { Phone } from '../support/Phone';
import { expectText } from '../support/station';

const minuteMs = 60_000;

async function openDevices(phone: Phone): Promise<void> {
  await phone.page.getByRole('tab', { name: 'Devices' }).click();
}

async function openStation(phone: Phone, name: string): Promise<void> {
  await phone.page.getByRole('button', { name }).click();
}

async function createStations(org: OrgClient): Promise<void> {
  const shop = await org.createSite('Harbour Shop');
  const employee = await org.createEmployee({ name: 'Ravi Menon' });
  const report = {
    queuedMarkCount: 0,
    batteryPercent: 92,
    appVersion: '1.0.0',
  };

  const gate = await org.pairStation('Front gate');
  await gate.api.post('/devices/heartbeat', { ...report, sentAt: new Date() });

  const dock = await org.pairStation('Loading dock', undefined, 'Galaxy A15');
  const at = org.getInstant('08:12');
  await dock.api.post('/devices/heartbeat', {
    ...report,
    queuedMarkCount: 4,
    batteryPercent: 12,
    sentAt: new Date(Date.now() - 7 * minuteMs),
    setAsideMarkCount: 1,
    setAsideMarks: [
      { employeeName: 'Mei Tanaka', at, errorCode: 'validation_failed' },
    ],
  });
  await dock.api.post('/devices/lockouts', {
    id: randomUUID(),
    employeeId: employee.id,
    lockedAt: at,
  });

  for (const [name, status] of [
    ['Till', 'disabled'],
    ['Old staff room tablet by the back entrance', 'revoked'],
  ]) {
    const { device } = await org.pairStation(name, shop.id, 'iPhone 12');
    await org.api.patch(`/devices/${device.id}`, { status });
  }
  await org.pairStation('Yard', shop.id, 'Moto G54');
}

/** Shows two states that a shared server cannot be put in: 42 minutes of silence, and guessed codes. */
async function rewriteDeviceList(phone: Phone, org: OrgClient): Promise<void> {
  const json = await org.api.get<DeviceList>('/devices');
  const findDevice = (name: string) =>
    json.items.find(device => device.name === name)!;
  findDevice('Loading dock').lastSeenAt = new Date(
    Date.now() - 42 * minuteMs,
  ).toISOString();
  findDevice('Yard').status = 'pairing';
  await phone.page.route(/\/server\/devices(\?|$)/, route =>
    route.fulfill({ json }),
  );
  await phone.restart();
}

test('list and details', async ({ org, openPhone }) => {
  await createStations(org);
  const phone = await openPhone({ signedInAs: org.admin });
  await rewriteDeviceList(phone, org);
  await openDevices(phone);
  await expectText(phone, 'Front gate');
  await phone.captureScreen('list', { includeTablet: true });

  await openStation(phone, 'Front gate');
  await phone.captureScreen('detail');
  await pressButton(phone.page, 'Rename');
  await phone.captureScreen('rename');
  await pressButton(phone.page, 'Cancel');

  await openStation(phone, 'Loading dock');
  await expectText(phone, 'Ravi Menon');
  await phone.captureScreen('detail-warnings');
  await phone.page.getByText('Ravi Menon').last().scrollIntoViewIfNeeded();
  await phone.captureScreen('detail-incidents');
  await pressButton(phone.page, 'Revoke');
  await phone.captureScreen('revoke');
  await pressButton(phone.page, 'Cancel');

  await openStation(phone, 'Till');
  await phone.captureScreen('detail-disabled');
  await pressButton(phone.page, 'Close');

  await openStation(phone, 'Yard');
  await phone.captureScreen('confirm-pairing');
});

test('pairing', async ({ org, openPhone }) => {
  const phone = await openPhone({ signedInAs: org.admin });
  await openDevices(phone);
  await expectText(phone, 'No stations paired');
  await phone.captureScreen('empty');

  await pressButton(phone.page, 'Pair station');
  await phone.page.getByLabel('Station name').fill('Front gate');
  await phone.captureScreen('pair-form');
  await pressButton(phone.page, 'Show code');
  await expect(phone.page.getByText(/^Valid for/)).toBeVisible();
  await phone.captureScreen('pair-code');

  await phone.page.clock.setFixedTime(Date.now() + 11 * minuteMs);
  await expectText(phone, 'This code has expired');
  await phone.captureScreen('pair-code-expired');
});

test('loading, failed and offline', async ({ org, openPhone }) => {
  const phone = await openPhone({ signedInAs: org.admin });
  await captureLoadStates(phone, {
    endpoint: 'GET /devices',
    openScreen: async () => {
      await phone.restart();
      await openDevices(phone);
    },
  });
});
