import { pressButton } from './support/buttons';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/Phone';
import {
  enterPairingCode,
  expectText,
  pairPhone,
  waitForKeypad,
} from './support/station';

async function openDevices(phone: Phone): Promise<Phone> {
  await phone.page.getByRole('tab', { name: 'Devices' }).click();
  return phone;
}

function getStationCard(phone: Phone, name: string) {
  return phone.page.getByRole('button', { name: new RegExp(`^${name}`) });
}

async function changeStatus(phone: Phone, action: string): Promise<void> {
  await getStationCard(phone, 'Front desk').click();
  await pressButton(phone.page, action);
  await pressButton(phone.page, `${action} station`);
}

test('a code from Devices pairs a second phone and closes its sheet', async ({
  org,
  openPhone,
}) => {
  const admin = await openDevices(await openPhone({ signedInAs: org.admin }));
  const station = await openPhone();
  await expectText(admin, 'No stations paired');
  await pressButton(admin.page, 'Pair station');
  await admin.page.getByLabel('Station name').fill('Loading dock');
  await pressButton(admin.page, 'Show code');
  const codeTiles = admin.page.getByRole('img', { name: /^Pairing code/ });

  await enterPairingCode(station, (await codeTiles.textContent())!);

  await expectText(station, 'Main site');
  await expect(codeTiles).toBeHidden();
  await expect(getStationCard(admin, 'Loading dock')).toContainText('Active');
});

test('a heartbeat updates the open list', async ({ org, openPhone }) => {
  const station = await org.pairStation();
  const admin = await openDevices(await openPhone({ signedInAs: org.admin }));
  await expect(getStationCard(admin, 'Front desk')).toBeVisible();

  await station.api.post('/devices/heartbeat', { queuedMarkCount: 3 });

  await expectText(admin, '3 marks unsent');
});

test('a renamed station shows its new name', async ({ org, openPhone }) => {
  await org.pairStation();
  const admin = await openDevices(await openPhone({ signedInAs: org.admin }));
  await getStationCard(admin, 'Front desk').click();
  await pressButton(admin.page, 'Rename');

  await admin.page.getByLabel('Station name').fill('Side door');
  await pressButton(admin.page, 'Save');

  await expect(getStationCard(admin, 'Side door')).toBeVisible();
});

test('a disabled station stops at once and works again when enabled', async ({
  org,
  openPhone,
}) => {
  const station = await openPhone();
  await pairPhone(station, org);
  const admin = await openDevices(await openPhone({ signedInAs: org.admin }));

  await changeStatus(admin, 'Disable');
  await expectText(station, 'Station disabled');
  await changeStatus(admin, 'Enable');

  await waitForKeypad(station);
});

test('a station revoked on Devices shows "Station disabled"', async ({
  org,
  openPhone,
}) => {
  const station = await openPhone();
  await pairPhone(station, org);
  const admin = await openDevices(await openPhone({ signedInAs: org.admin }));

  await changeStatus(admin, 'Revoke');

  await expectText(station, 'Station disabled');
  await expect(getStationCard(admin, 'Front desk')).toContainText('Revoked');
});
