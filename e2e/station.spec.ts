import { pressButton } from './support/buttons';
import { expect, test as baseTest } from './support/fixtures';
import type { EmployeeWithPin } from '../dev/api/OrgClient';
import type { Phone } from './support/Phone';
import {
  enterCodeAndPin,
  enterPairingCode,
  expectText,
  openKioskExit,
  pairPhone,
  submitKeys,
  submitKioskPassword,
  takeMark,
  waitForKeypad,
} from './support/station';

interface StationFixtures {
  employee: EmployeeWithPin;
  /** A phone that is paired as "Front desk" and knows `employee`. */
  station: Phone;
  admin: Phone;
}

const test = baseTest.extend<StationFixtures>({
  async employee({ org }, use) {
    await use(await org.createEmployee({ name: 'Amara Okafor' }));
  },
  async station({ org, openPhone, employee: _employee }, use) {
    const phone = await openPhone();
    await pairPhone(phone, org);
    await use(phone);
  },
  async admin({ org, openPhone }, use) {
    await use(await openPhone({ signedInAs: org.admin }));
  },
});

async function openDevices(admin: Phone) {
  await admin.page.getByRole('tab', { name: 'Devices' }).click();
}

async function revokeStation(admin: Phone) {
  await openDevices(admin);
  await admin.page.getByRole('button', { name: 'Front desk' }).click();
  await pressButton(admin.page, 'Revoke');
  await pressButton(admin.page, 'Revoke station');
  await expectText(admin, 'Front desk is revoked');
}

test('check 3: a pairing code turns a second phone into a station', async ({
  admin,
  openPhone,
}) => {
  const phone = await openPhone();
  await openDevices(admin);
  await pressButton(admin.page, 'Pair station');
  await admin.page.getByLabel('Name').fill('Front desk');
  await pressButton(admin.page, 'Show code');
  const codeLabel = await admin.page
    .getByRole('img', { name: 'Pairing code' })
    .getAttribute('aria-label');

  await enterPairingCode(phone, codeLabel!.replace(/\D/g, ''));

  await waitForKeypad(phone);
  await expectText(phone, 'Main site');
  await expect(
    admin.page.getByRole('button', { name: 'Front desk' }),
  ).toContainText('Active');
});

test('a used pairing code is invalid', async ({ org, api, openPhone }) => {
  const { code } = await org.createPairingCode();
  await api.post('/devices/pair', { code, deviceUid: 'first', model: 'Pixel' });
  const phone = await openPhone();

  await enterPairingCode(phone, code);

  await expectText(phone, 'Code invalid');
});

test('check 4: the first mark is confirmed as IN and shows on Live', async ({
  station,
  admin,
  employee,
}) => {
  const row = admin.page.getByRole('button', { name: employee.name });
  await expect(row).toContainText('Absent');

  await takeMark(station, employee, 'IN');

  await expect(row).toContainText(/In$/, { timeout: 5_000 });
});

test('check 5: a second mark within 60 seconds is not saved', async ({
  station,
  org,
  employee,
}) => {
  await takeMark(station, employee);

  await enterCodeAndPin(station, employee);

  await expectText(station, 'Already marked');
  await waitForKeypad(station);
  expect(await org.listMarks(employee)).toHaveLength(1);
});

test('check 6: two faces save nothing', async ({ station, org, employee }) => {
  await station.showPicture('twoFaces');

  await enterCodeAndPin(station, employee);

  await expectText(station, 'Only one person please');
  await pressButton(station.page, 'Back');
  await waitForKeypad(station);
  expect(await org.listMarks(employee)).toEqual([]);
});

test('check 7: an offline mark is queued and arrives flagged offline', async ({
  station,
  admin,
  org,
  employee,
}) => {
  await station.setAirplaneMode(true);
  await takeMark(station, employee);
  await expectText(station, 'Offline – 1 queued');

  await station.setAirplaneMode(false);

  await expect(
    admin.page.getByRole('button', { name: employee.name }),
  ).toContainText(/In$/);
  expect(await org.listMarks(employee)).toMatchObject([
    { type: 'in', offline: true, voided: false },
  ]);
  await expect(station.page.getByText('queued')).toBeHidden();
});

test('a station keeps its queue through an offline restart', async ({
  station,
  employee,
}) => {
  await station.setAirplaneMode(true);
  await takeMark(station, employee);

  await station.restart();

  await expectText(station, 'Offline – 1 queued');
});

test('check 10: a revoked station says "Station disabled" at once', async ({
  station,
  admin,
}) => {
  await revokeStation(admin);

  await expectText(station, 'Station disabled');
});

test('check 10: a station that missed its revocation is refused at its next mark', async ({
  station,
  admin,
  org,
  employee,
}) => {
  await station.page.routeWebSocket(/\/ws$/, () => {});
  await station.holdRequests('POST /devices/heartbeat');
  await station.restart();
  await station.showPicture('oneFace');
  await revokeStation(admin);

  await enterCodeAndPin(station, employee);

  await expectText(station, 'Station disabled');
  expect(await org.listMarks(employee)).toEqual([]);
});

test('a revoked station delivers its queue after it is set up again', async ({
  station,
  admin,
  org,
  employee,
}) => {
  await station.setAirplaneMode(true);
  await takeMark(station, employee);
  await revokeStation(admin);
  await station.setAirplaneMode(false);

  await pressButton(station.page, 'Set up again');
  const { code } = await org.createPairingCode('Back door');
  await station.page.getByLabel('Pairing code').fill(code);

  await expect
    .poll(() => org.listMarks(employee))
    .toMatchObject([{ deviceName: 'Front desk', flags: ['pending_review'] }]);
});

test('a changed PIN works at once', async ({ station, employee }) => {
  await submitKeys(station, employee.code);
  await pressButton(station.page, 'Change PIN');
  await submitKeys(station, employee.pin);
  await station.page.getByLabel('New PIN', { exact: true }).fill('97531');
  await station.page.getByLabel('Repeat the new PIN').fill('97531');

  await pressButton(station.page, 'Save PIN');

  await takeMark(station, { code: employee.code, pin: '97531' });
});

test('a switched type is kept when shifts can run past midnight', async ({
  station,
  org,
  employee,
}) => {
  await org.updateSettings({ overnightEnabled: true });
  await enterCodeAndPin(station, employee);

  await pressButton(station.page, 'Clock out instead');
  await station.showPicture('oneFace');

  await expect
    .poll(() => org.listMarks(employee))
    .toMatchObject([{ type: 'out' }]);
});

test('an administrator leaves kiosk mode and returns without a new code', async ({
  station,
  org,
  employee,
}) => {
  await openKioskExit(station);
  await submitKioskPassword(station, org.admin.password);

  await pressButton(station.page, 'Set up as station');
  await pressButton(station.page, 'Return to station');

  await takeMark(station, employee);
});
