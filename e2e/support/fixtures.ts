import { test as baseTest, expect } from '@playwright/test';
import { randomBytes, randomUUID } from 'node:crypto';
import { ApiClient } from '../../dev/api/ApiClient';
import { OrgClient } from '../../dev/api/OrgClient';
import type { LoginRequest } from '../../src/redux/api/endpoints.gen';
import { PHONE_VIEWPORT } from './captureScreen';
import { getServiceUrl } from './environment';
import { Phone } from './Phone';
import { createInitialStorage } from './phoneStorage';
import { findEveningTimeZone } from './timeZone';

interface PhoneOptions {
  /** Starts the app with a stored session of this account. */
  signedInAs?: LoginRequest;
  locale?: string;
}

interface Fixtures {
  /** The zone of `org` and of the phones, in which it is now early evening. */
  timeZone: string;
  /** The public API without a credential. */
  api: ApiClient;
  /** A new organisation with one site and no employees. */
  org: OrgClient;
  openPhone(options?: PhoneOptions): Promise<Phone>;
}

/** Capturing every variant of a loading state can take longer than a request's timeout. */
function disableRequestTimeouts(): void {
  Object.defineProperty(XMLHttpRequest.prototype, 'timeout', { set() {} });
}

export const test = baseTest.extend<Fixtures>({
  timeZone: ({}, use) => use(findEveningTimeZone()),

  // Rate limits count per client address, so each test reports its own from the documentation range.
  async api({}, use) {
    const [first, second] = randomUUID().split('-').slice(1);
    const headers = { 'X-Forwarded-For': `2001:db8:${first}:${second}::1` };
    await use(new ApiClient(getServiceUrl('SERVER'), headers));
  },

  async org({ api, timeZone }, use) {
    await use(
      await OrgClient.register(api, {
        email: `dana.${randomBytes(3).toString('hex')}@example.com`,
        password: 'correct-horse-battery',
        orgName: 'Harbour Foods',
        timeZone,
      }),
    );
  },

  async openPhone({ browser, api, timeZone }, use, testInfo) {
    const origin = getServiceUrl('PREVIEW');
    const phones: Phone[] = [];

    await use(async ({ signedInAs, locale = 'en-GB' } = {}) => {
      const phoneId = randomUUID();
      const localStorage = Object.entries(
        await createInitialStorage(api, signedInAs),
      ).map(([key, value]) => ({ name: `${phoneId}/${key}`, value }));
      const context = await browser.newContext({
        viewport: PHONE_VIEWPORT,
        colorScheme: 'dark',
        locale,
        timezoneId: timeZone,
        extraHTTPHeaders: api.headers,
        storageState: { cookies: [], origins: [{ origin, localStorage }] },
      });
      if (testInfo.project.name === 'screenshots') {
        await context.addInitScript(disableRequestTimeouts);
      }
      const phone = new Phone(await context.newPage());
      phones.push(phone);
      await phone.page.goto(`${origin}/phone.html?phone=${phoneId}`);
      await phone.waitForStart();
      return phone;
    });

    await Promise.all(phones.map(phone => phone.page.context().close()));
    const consoleProblems = phones.flatMap(phone => phone.consoleProblems);
    expect(consoleProblems, 'console errors and warnings').toEqual([]);
  },
});

export { expect };
