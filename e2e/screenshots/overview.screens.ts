import { randomUUID } from 'node:crypto';
import path from 'node:path';
import { createDemoOrg } from '../../dev/demo/createDemoOrg';
import { ROOT_DIRECTORY } from '../../dev/runner/paths';
import type { Live, LiveStatus } from '../../src/redux/api/endpoints.gen';
import { pressButton, openTab } from '../support/buttons';
import { waitForStableLayout } from '../support/captureScreen';
import { getServiceUrl } from '../support/environment';
import { expect, test } from '../support/fixtures';
import type { Phone } from '../support/Phone';
import {
  enterPairingCode,
  expectText,
  pressKeys,
  submitKeys,
  waitForKeypad,
} from '../support/station';
import { findTimeZone } from '../support/timeZone';

const RESULT_DURATION_MS = 3_000;
const IDLE_TIMEOUT_MS = 20_000;

const PAGE_STYLE = `
  main { display: inline-flex; gap: 24px; padding: 32px; background: #3A3D3F; }
  img { border-radius: 36px; }
`;

test.use({ timeZone: findTimeZone(13) });

function createLogin() {
  return { email: `${randomUUID()}@example.com`, password: 'a password' };
}

async function takePicture({ page }: Phone): Promise<string> {
  await waitForStableLayout(page);
  const picture = await page.screenshot({ animations: 'disabled' });
  return `<img src="data:image/png;base64,${picture.toString('base64')}">`;
}

test('the picture in the README', async ({
  api,
  timeZone,
  openPhone,
  page,
}) => {
  const [admin, employeeLogin] = [createLogin(), createLogin()];
  const { org, employees } = await createDemoOrg(api, {
    admin,
    timeZone,
    databaseUrl: getServiceUrl('DATABASE'),
    dayCount: 13,
  });
  const { items } = await org.api.get<Live>('/live');
  const findEmployee = (status: LiveStatus) =>
    employees.find(({ id }) =>
      items.some(entry => entry.employeeId === id && entry.status === status),
    )!;
  const [employee, colleague] = [findEmployee('in'), findEmployee('absent')];
  await org.createEmployeeAccount(employee, employeeLogin);
  const pictures = [];

  const station = await openPhone();
  await station.suspendTimeouts(IDLE_TIMEOUT_MS);
  await station.suspendTimeouts(RESULT_DURATION_MS);
  await enterPairingCode(station, (await org.createPairingCode()).code);
  await waitForKeypad(station);
  await pressKeys(station, colleague.code);
  pictures.push(await takePicture(station));
  await station.showPicture('drawnFace');
  await pressButton(station.page, 'Continue');
  await submitKeys(station, colleague.pin);
  await expectText(station, colleague.name);
  pictures.push(await takePicture(station));

  const adminPhone = await openPhone({ signedInAs: admin });
  await expectText(adminPhone, colleague.name);
  pictures.push(await takePicture(adminPhone));
  await adminPhone.page.emulateMedia({ colorScheme: 'light' });
  await openTab(adminPhone.page, 'Reports');
  await expectText(adminPhone, 'hours');
  pictures.push(await takePicture(adminPhone));

  const employeePhone = await openPhone({ signedInAs: employeeLogin });
  await expect(employeePhone.page.getByText('This week')).toBeVisible();
  pictures.push(await takePicture(employeePhone));

  await page.setContent(
    `<style>${PAGE_STYLE}</style><main>${pictures.join('')}</main>`,
  );
  await page.setViewportSize({ width: 2200, height: 1000 });
  await page.getByRole('main').screenshot({
    path: path.join(ROOT_DIRECTORY, 'screenshots/overview.png'),
  });
});
