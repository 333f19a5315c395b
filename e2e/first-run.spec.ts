import type { Locator } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { pressButton, pressSheetButton, openTab } from './support/buttons';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/Phone';
import { enterPairingCode, takeMark } from './support/station';

/** Returns a function that reads the number of taps on `phone` since this call. */
async function startTapCounter({ page }: Phone) {
  let tapCount = 0;
  await page.exposeFunction('countTap', () => (tapCount += 1));
  await page.evaluate(
    "document.addEventListener('pointerdown', () => countTap(), true)",
  );
  return () => tapCount;
}

async function tapAndFill(field: Locator, text: string): Promise<void> {
  await field.click();
  await field.fill(text);
}

async function createOrg({ page }: Phone): Promise<void> {
  await pressButton(page, 'Create organisation');
  await tapAndFill(page.getByLabel('Organisation name'), 'Harbour Foods');
  await tapAndFill(page.getByLabel('E-mail'), `${randomUUID()}@example.com`);
  await tapAndFill(page.getByLabel('Password'), 'correct-horse-battery');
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
  await pressButton(page, 'Pair station');
  await tapAndFill(page.getByLabel('Station name'), 'Front desk');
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
  const getAdminTapCount = await startTapCounter(admin);
  const getStationTapCount = await startTapCounter(station);
  const startedAtMs = Date.now();

  await createOrg(admin);
  const pin = await addEmployee(admin, '1042');
  await enterPairingCode(station, await createPairingCode(admin));
  await takeMark(station, { code: '1042', pin });

  const elapsedSeconds = Math.round((Date.now() - startedAtMs) / 1000);
  console.log(
    `First mark after ${elapsedSeconds} s, ${getAdminTapCount()} taps on the administrator's phone and ${getStationTapCount()} on the station`,
  );
  await openTab(admin.page, 'Live');
  await expect(
    admin.page.getByRole('checkbox', { name: '1 In' }),
  ).toBeVisible();
});
