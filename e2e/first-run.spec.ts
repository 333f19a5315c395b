import type { Locator } from '@playwright/test';
import { pressButton, pressSheetButton } from './support/buttons';
import { createLogin } from './support/employeeMode';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/Phone';
import { enterPairingCode, takeMark } from './support/station';

/** Returns a function that describes the taps and typed characters on `phone` since this call. */
async function startInputCounter({ page }: Phone) {
  let tapCount = 0;
  let characterCount = 0;
  await page.exposeFunction('countTap', () => (tapCount += 1));
  await page.exposeFunction(
    'countText',
    (text: string) => (characterCount += text.length),
  );
  await page.evaluate(`
    document.addEventListener('pointerdown', () => countTap(), true);
    document.addEventListener('input', event => countText(event.data ?? ''), true);
  `);
  return () => `${tapCount} taps and ${characterCount} characters`;
}

async function tapAndFill(field: Locator, text: string): Promise<void> {
  await field.click();
  await field.fill(text);
}

async function createOrg({ page }: Phone): Promise<void> {
  const { email, password } = createLogin();
  await pressButton(page, 'Create organisation');
  await tapAndFill(page.getByLabel('Organisation name'), 'Harbour Foods');
  await tapAndFill(page.getByLabel('E-mail'), email);
  await tapAndFill(page.getByLabel('Password'), password);
  await pressButton(page, 'Create organisation');
}

/** Starts on an empty Live, and resolves to the temporary PIN. */
async function addEmployee({ page }: Phone, code: string): Promise<string> {
  await pressButton(page, 'Add employee');
  await tapAndFill(page.getByLabel('Full name'), 'Amara Okafor');
  await tapAndFill(page.getByLabel('Employee code'), code);
  await pressButton(page, 'Add employee');
  const pin = await page.getByLabel(/Temporary PIN( \d){6}/).textContent();
  await pressSheetButton(page, 'Done');
  return pin!;
}

/** Follows the checklist on Live, and resolves to the code. */
async function createPairingCode({ page }: Phone): Promise<string> {
  await pressButton(page, /^Pair a station/);
  await pressButton(page, 'Show code');
  const code = await page
    .getByRole('img', { name: /^Pairing code/ })
    .textContent();
  return code!;
}

test('a new administrator gets from a fresh install to the first mark', async ({
  openPhone,
}) => {
  const admin = await openPhone();
  const station = await openPhone();
  const describeAdminInput = await startInputCounter(admin);
  const describeStationInput = await startInputCounter(station);
  const startedAtMs = Date.now();

  await createOrg(admin);
  const pin = await addEmployee(admin, '1042');
  await enterPairingCode(station, await createPairingCode(admin));
  await takeMark(station, { code: '1042', pin });

  const elapsedSeconds = Math.round((Date.now() - startedAtMs) / 1000);
  console.log(
    `First mark after ${elapsedSeconds} s, ${describeAdminInput()} on the administrator's phone, ${describeStationInput()} on the station`,
  );
  await expect(
    admin.page.getByRole('checkbox', { name: '1 In' }),
  ).toBeVisible();
});
