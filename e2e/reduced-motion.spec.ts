import type { Page } from '@playwright/test';
import { expect, test as baseTest } from './support/fixtures';
import type { Phone } from './support/Phone';

const test = baseTest.extend<{ phone: Phone }>({
  async phone({ org, openPhone }, use) {
    const phone = await openPhone({ signedInAs: org.admin });
    await phone.holdRequests('GET /live');
    await use(phone);
  },
});

/** Samples the skeleton's opacity on 30 frames and counts the distinct values. */
function countSkeletonOpacities(page: Page): Promise<number> {
  return page.getByLabel('Loading').evaluate(async skeleton => {
    const opacities = new Set<string>();
    for (let frameIndex = 0; frameIndex < 30; frameIndex++) {
      await new Promise(requestAnimationFrame);
      opacities.add(getComputedStyle(skeleton).opacity);
    }
    return opacities.size;
  });
}

test('a skeleton pulses by default', async ({ phone }) => {
  await phone.restart();

  await expect
    .poll(() => countSkeletonOpacities(phone.page))
    .toBeGreaterThan(2);
});

test('a skeleton does not animate with reduced motion', async ({ phone }) => {
  await phone.page.emulateMedia({ reducedMotion: 'reduce' });
  await phone.restart();

  await expect.poll(() => countSkeletonOpacities(phone.page)).toBe(1);
});
