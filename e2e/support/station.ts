import type { OrgClient } from '../../dev/api/OrgClient';
import type { Device, DeviceList } from '../../src/redux/api/endpoints.gen';
import { pressButton } from './buttons';
import { expect } from './fixtures';
import type { Phone } from './Phone';

interface Credentials {
  code: string;
  pin: string;
}

export async function expectText(phone: Phone, text: string): Promise<void> {
  await expect(phone.page.getByText(text, { exact: true })).toBeVisible();
}

export function waitForKeypad(phone: Phone): Promise<void> {
  return expectText(phone, 'Employee code');
}

/** Starts at the Welcome screen. */
export async function enterPairingCode(
  phone: Phone,
  code: string,
): Promise<void> {
  await pressButton(phone.page, 'Set up as station');
  await phone.page.getByLabel('Pairing code').fill(code);
}

/** Takes a fresh install to the station's keypad. */
export async function pairPhone(phone: Phone, org: OrgClient): Promise<Device> {
  const pairingCode = await org.createPairingCode();
  await enterPairingCode(phone, pairingCode.code);
  await waitForKeypad(phone);
  const { items } = await org.api.get<DeviceList>('/devices');
  return items.find(device => device.pairingCodeId === pairingCode.id)!;
}

export async function pressKeys(phone: Phone, keys: string): Promise<void> {
  for (const key of keys) {
    await pressButton(phone.page, key);
  }
}

export async function submitKeys(phone: Phone, keys: string): Promise<void> {
  await pressKeys(phone, keys);
  await pressButton(phone.page, 'Continue');
}

export async function enterCodeAndPin(
  phone: Phone,
  { code, pin }: Credentials,
): Promise<void> {
  await waitForKeypad(phone);
  await submitKeys(phone, code);
  await submitKeys(phone, pin);
}

/** Ends when the confirmation shows `typeLabel`. */
export async function takeMark(
  phone: Phone,
  employee: Credentials,
  typeLabel: 'IN' | 'OUT' = 'IN',
): Promise<void> {
  await phone.showPicture('oneFace');
  await enterCodeAndPin(phone, employee);
  await expectText(phone, typeLabel);
}

export async function openKioskExit(phone: Phone): Promise<void> {
  await phone.page
    .getByRole('button', { name: 'Main site' })
    .click({ delay: 1_000 });
}

export async function submitKioskPassword(
  phone: Phone,
  password: string,
): Promise<void> {
  await phone.page.getByLabel('Administrator’s password').fill(password);
  await pressButton(phone.page, 'Leave');
}
