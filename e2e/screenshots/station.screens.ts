import type { OrgClient } from '../../dev/api/OrgClient';
import { pressButton } from '../support/buttons';
import { expect, test as baseTest } from '../support/fixtures';
import type { Phone } from '../support/Phone';
import {
  enterCodeAndPin,
  enterPairingCode,
  expectText,
  openKioskExit,
  pairPhone,
  pressKeys,
  submitKeys,
  submitKioskPassword,
  waitForKeypad,
} from '../support/station';

const RESULT_DURATION_MS = 3_000;
const IDLE_TIMEOUT_MS = 20_000;

const test = baseTest.extend<{ phone: Phone }>({
  async phone({ openPhone }, use) {
    const phone = await openPhone();
    await phone.suspendTimeouts(IDLE_TIMEOUT_MS);
    await use(phone);
  },
});

async function captureText(phone: Phone, text: string, name: string) {
  await expectText(phone, text);
  await phone.captureScreen(name, { includeTablet: true });
}

async function pairWithEmployee(
  phone: Phone,
  org: OrgClient,
  name = 'Amara Okafor',
) {
  const employee = await org.createEmployee({ name, code: '1042' });
  await pairPhone(phone, org);
  return employee;
}

test('setup', async ({ phone }) => {
  await pressButton(phone.page, 'Set up as station');
  await captureText(phone, 'Pair this phone', 'setup');
  await phone.page.getByLabel('Pairing code').fill('000000');
  await captureText(phone, 'Code invalid', 'setup-invalid');
  await phone.setAirplaneMode(true);
  await pressButton(phone.page, 'Pair this phone');
  await captureText(phone, 'Try again', 'setup-offline');
});

test('waiting for confirmation', async ({ phone, org }) => {
  // Reaching the real state would take 50 wrong codes, which would affect other tests.
  await phone.page.route(/\/devices\/(pair|heartbeat)$/, async route => {
    const answer = await (await route.fetch()).json();
    const device = { ...answer.device, status: 'pairing' };
    await route.fulfill({ json: { ...answer, device } });
  });
  await enterPairingCode(phone, (await org.createPairingCode()).code);
  await captureText(phone, 'Waiting for confirmation', 'waiting');
});

test('loading the roster', async ({ phone, org }) => {
  await phone.holdRequests('GET /devices/roster');
  await enterPairingCode(phone, (await org.createPairingCode()).code);
  await captureText(phone, 'Loading employees', 'loading');
});

test('keypad', async ({ phone, org }) => {
  await pairPhone(phone, org);
  await pressKeys(phone, '1042');
  await captureText(phone, '1042', 'keypad');
  await pressButton(phone.page, 'Letters');
  await pressButton(phone.page, 'Español');
  await captureText(phone, 'Código de empleado', 'letters-spanish');
});

test('PIN', async ({ phone, org }) => {
  await pairWithEmployee(phone, org);
  await enterCodeAndPin(phone, { code: '1042', pin: '0000' });
  await pressKeys(phone, '000');
  await captureText(phone, 'Wrong PIN. 4 tries left.', 'pin-wrong');
  for (const keys of ['0', '0000', '0000', '0000']) {
    await submitKeys(phone, keys);
  }
  await captureText(phone, 'Too many wrong PINs', 'pin-locked');
  await pressButton(phone.page, 'Forgot PIN?');
  await captureText(phone, 'Close', 'pin-forgotten');
});

test('change PIN', async ({ phone, org }) => {
  const { code, pin } = await pairWithEmployee(phone, org);
  await phone.suspendTimeouts(RESULT_DURATION_MS);
  await submitKeys(phone, code);
  await pressButton(phone.page, 'Change PIN');
  await submitKeys(phone, pin);
  await phone.page.getByLabel('New PIN', { exact: true }).fill('1357');
  await captureText(phone, 'Save PIN', 'pin-new');
  await phone.page.getByLabel('Repeat the new PIN').fill('1357');
  await pressButton(phone.page, 'Save PIN');
  await captureText(phone, 'PIN changed', 'pin-changed');
});

test('photo and confirmation', async ({ phone, org }) => {
  await org.updateSettings({ overnightEnabled: true });
  const employee = await pairWithEmployee(phone, org);
  await phone.suspendTimeouts(RESULT_DURATION_MS);
  await enterCodeAndPin(phone, employee);
  await captureText(phone, 'No face found', 'photo-no-face');
  await phone.showPicture('twoDrawnFaces');
  await captureText(phone, 'Only one person please', 'photo-two-faces');
  await phone.showPicture('drawnFace');
  await captureText(phone, 'IN', 'confirmation');
});

test('clocking out', async ({ phone, org }) => {
  const employee = await org.createEmployee({ name: 'Amara Okafor' });
  await org.addMark(employee, 'in', org.getInstant('09:00'));
  await pairPhone(phone, org);
  await phone.suspendTimeouts(RESULT_DURATION_MS);
  await phone.showPicture('drawnFace');
  await enterCodeAndPin(phone, employee);
  await captureText(phone, 'OUT', 'confirmation-out');
});

test('camera permission', async ({ phone, org }) => {
  const employee = await pairWithEmployee(phone, org);
  await phone.setCameraPermission('blocked');
  await enterCodeAndPin(phone, employee);
  await captureText(phone, 'Open settings', 'camera-permission');
});

test('already marked', async ({ phone, org }) => {
  const employee = await org.createEmployee({ name: 'Amara Okafor' });
  await (await org.pairStation()).recordMark(employee);
  await pairPhone(phone, org);
  await phone.suspendTimeouts(RESULT_DURATION_MS);
  await enterCodeAndPin(phone, employee);
  await captureText(phone, 'Already marked', 'already-marked');
});

test('not allowed', async ({ phone, org }) => {
  const employee = await org.createEmployee({ name: 'Amara Okafor' });
  await org.api.patch(`/employees/${employee.id}`, { status: 'inactive' });
  await pairPhone(phone, org);
  await phone.suspendTimeouts(RESULT_DURATION_MS);
  await enterCodeAndPin(phone, employee);
  await captureText(
    phone,
    'Not allowed – contact your administrator',
    'not-allowed',
  );
});

test('full disk', async ({ phone, org }) => {
  const employee = await pairWithEmployee(phone, org);
  await phone.suspendTimeouts(RESULT_DURATION_MS);
  await phone.setDiskFull(true);
  await phone.showPicture('drawnFace');
  await enterCodeAndPin(phone, employee);
  await captureText(phone, 'This phone’s storage is full', 'disk-full');
  expect(phone.consoleProblems.splice(0)).toEqual([
    expect.stringContaining('ENOSPC'),
  ]);
});

test('offline', async ({ phone, org }) => {
  const name = 'María de los Ángeles Fernández-Villaverde';
  const employee = await pairWithEmployee(phone, org, name);
  await phone.setAirplaneMode(true);
  await phone.showPicture('drawnFace');
  await enterCodeAndPin(phone, employee);
  await captureText(phone, 'Offline – 1 queued', 'offline');
  await pressButton(phone.page, 'Offline – 1 queued');
  await captureText(phone, name, 'unsent-marks');
});

test('wrong clock', async ({ phone, org }) => {
  await phone.page.clock.setFixedTime(Date.now() - 3_600_000);
  await pairPhone(phone, org);
  await phone.page.getByText('Clock is wrong').waitFor();
  await phone.captureScreen('wrong-clock', { includeTablet: true });
});

test('kiosk exit', async ({ phone, org }) => {
  await pairPhone(phone, org);
  await openKioskExit(phone);
  await submitKioskPassword(phone, 'not-the-password');
  await captureText(phone, 'Wrong password', 'exit');
  await submitKioskPassword(phone, org.admin.password);
  await pressButton(phone.page, 'Set up as station');
  await captureText(phone, 'Return to station', 'setup-still-paired');
  await pressButton(phone.page, 'Return to station');
  await waitForKeypad(phone);
});

test('disabled and revoked', async ({ phone, org }) => {
  const device = await pairPhone(phone, org);
  await org.api.patch(`/devices/${device.id}`, { status: 'disabled' });
  await captureText(phone, 'Station disabled', 'disabled');
  await org.api.patch(`/devices/${device.id}`, { status: 'revoked' });
  await captureText(phone, 'Set up again', 'revoked');
});
