import { randomBytes } from 'node:crypto';
import type { EmployeeWithPin, OrgClient } from '../../dev/api/OrgClient';
import type { LoginRequest } from '../../src/redux/api/endpoints.gen';
import { pressButton } from './buttons';
import { expect } from './fixtures';
import type { Phone } from './Phone';

export const LONG_NAME = 'María de los Ángeles Fernández-Villaverde Etxeberria';

export function createLogin(): LoginRequest {
  return {
    email: `amara.${randomBytes(3).toString('hex')}@example.com`,
    password: 'correct-horse-battery',
  };
}

/** Switches employee mode on and creates an employee with an approved account. */
export async function createEmployeeLogin(
  org: OrgClient,
  name = 'Amara Okafor',
): Promise<{ employee: EmployeeWithPin; login: LoginRequest }> {
  await org.updateSettings({ employeeModeAllowed: true });
  const employee = await org.createEmployee({ name });
  const login = createLogin();
  await org.createEmployeeAccount(employee, login);
  return { employee, login };
}

export function fillField(
  phone: Phone,
  label: string,
  value: string,
): Promise<void> {
  return phone.page
    .getByLabel(label, { exact: true })
    .filter({ visible: true })
    .fill(value);
}

export async function openJoinForm(phone: Phone): Promise<void> {
  await pressButton(phone.page, 'Sign in');
  await pressButton(phone.page, 'Join your organisation');
}

export async function submitJoinForm(
  phone: Phone,
  joinCode: string,
): Promise<void> {
  const { email, password } = createLogin();
  await fillField(phone, 'Join code', joinCode);
  await fillField(phone, 'E-mail', email);
  await fillField(phone, 'Password', password);
  await pressButton(phone.page, 'Create account');
}

/** Needs a picture of one face in front of the camera. */
export async function fillEnrollmentForm(
  phone: Phone,
  name: string,
  code: string,
): Promise<void> {
  await fillField(phone, 'Full name', name);
  await fillField(phone, 'Employee code', code);
  await fillField(phone, 'Choose a PIN', '9753');
  await fillField(phone, 'Repeat the PIN', '9753');
  await phone.page.getByText('Take your photo', { exact: true }).click();
  await expect(phone.page.getByText('Take it again')).toBeVisible();
}

/** Sets the phone's wall clock `offsetMs` from the real time. */
export function shiftClock(phone: Phone, offsetMs: number): Promise<void> {
  return phone.page.clock.setSystemTime(Date.now() + offsetMs);
}

/** Captures the screen once it shows `text`, which may be part of a longer text. */
export async function captureText(
  phone: Phone,
  text: string,
  name: string,
): Promise<void> {
  await expect(
    phone.page.getByText(text).filter({ visible: true }).first(),
  ).toBeVisible();
  await phone.captureScreen(name);
}
