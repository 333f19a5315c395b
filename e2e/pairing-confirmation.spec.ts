import { ApiClient } from '../dev/api/ApiClient';
import { runQuery } from '../dev/runner/database';
import { pressButton } from './support/buttons';
import { getServiceUrl } from './support/environment';
import { test as baseTest } from './support/fixtures';
import type { Phone } from './support/Phone';
import { enterPairingCode, expectText, takeMark } from './support/station';

const ADDRESS_COUNT = 6;
const FAILURES_PER_ADDRESS = 10;

/** `station` has entered a correct code after 60 wrong ones; `admin` has its sheet open. */
const test = baseTest.extend<{ station: Phone; admin: Phone }>({
  async station({ api, org, openPhone }, use) {
    const { code } = await org.createPairingCode();
    for (let index = 0; index < ADDRESS_COUNT; index += 1) {
      const guesser = new ApiClient(api.serverUrl, {
        'X-Forwarded-For': `192.0.2.${index}`,
      });
      for (let count = 0; count < FAILURES_PER_ADDRESS; count += 1) {
        await guesser.send('POST', '/devices/pair', {
          code: code === '000000' ? '000001' : '000000',
          deviceUid: 'guesser',
          model: 'Guesser',
        });
      }
    }
    const phone = await openPhone();
    await enterPairingCode(phone, code);
    await expectText(phone, 'Waiting for confirmation');
    await use(phone);
  },
  async admin({ org, openPhone, station: _station }, use) {
    const phone = await openPhone({ signedInAs: org.admin });
    await phone.page.getByRole('tab', { name: 'Devices' }).click();
    await pressButton(phone.page, /Front desk/);
    await use(phone);
  },
});

// The failure count is shared by every organisation, and so by the other tests.
test.afterEach(() =>
  runQuery(getServiceUrl('DATABASE'), 'DELETE FROM rate_limits'),
);

test('a confirmed phone takes marks', async ({ org, station, admin }) => {
  const employee = await org.createEmployee({ name: 'Amara Okafor' });

  await pressButton(admin.page, 'Yes, pair it');

  await takeMark(station, employee);
});

test('a rejected phone says "Station disabled"', async ({ station, admin }) => {
  await pressButton(admin.page, 'No, reject it');

  await expectText(station, 'Station disabled');
});
