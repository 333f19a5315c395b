import AxeBuilder from '@axe-core/playwright';
import { expect, test, type Page } from '@playwright/test';
import path from 'node:path';
import { ROOT_DIRECTORY } from '../../dev/runner/paths';

export const PHONE_VIEWPORT = { width: 390, height: 844 };
const SMALL_PHONE_VIEWPORT = { width: 320, height: 640 };
const LANDSCAPE_TABLET_VIEWPORT = { width: 1024, height: 768 };

const LABEL_AND_CONTRAST_RULES = [
  'aria-command-name',
  'aria-input-field-name',
  'aria-progressbar-name',
  'aria-toggle-field-name',
  'button-name',
  'color-contrast',
  'image-alt',
  'label',
  'link-name',
  'role-img-alt',
];

export interface CaptureOptions {
  includeTablet?: boolean;
}

/**
 * Saves `screenshots/<area>/<name>-<theme>-<width>.png`, where the area is the
 * scenario file's name, and fails the test on a missing label or low contrast.
 */
export async function captureScreen(
  page: Page,
  name: string,
  { includeTablet = false }: CaptureOptions = {},
): Promise<void> {
  const [area] = path.basename(test.info().file).split('.');
  const viewports = [
    SMALL_PHONE_VIEWPORT,
    ...(includeTablet ? [LANDSCAPE_TABLET_VIEWPORT] : []),
    PHONE_VIEWPORT,
  ];
  for (const viewport of viewports) {
    await page.setViewportSize(viewport);
    for (const colorScheme of ['light', 'dark'] as const) {
      await page.emulateMedia({ colorScheme });
      await waitForStableLayout(page);
      const fileName = `${name}-${colorScheme}-${viewport.width}.png`;
      await page.screenshot({
        path: path.join(ROOT_DIRECTORY, 'screenshots', area, fileName),
        animations: 'disabled',
      });
      if (viewport === PHONE_VIEWPORT) {
        expect
          .soft(await findAccessibilityViolations(page), fileName)
          .toEqual([]);
      }
    }
  }
}

async function findAccessibilityViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    // The default mode opens a second page on each run, to merge results across frames.
    .setLegacyMode()
    .withRules(LABEL_AND_CONTRAST_RULES)
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(node => `${id}: ${node.any[0]?.message ?? ''} ${node.html}`),
  );
}

/** Waits for 10 frames without a DOM change, or for 90 frames if the screen keeps animating. */
async function waitForStableLayout(page: Page): Promise<void> {
  await page.evaluate(async () => {
    await document.fonts.ready;
    let stableFrameCount = 0;
    const observer = new MutationObserver(() => (stableFrameCount = 0));
    observer.observe(document.body, {
      subtree: true,
      childList: true,
      attributes: true,
    });
    for (
      let frameCount = 0;
      frameCount < 90 && stableFrameCount < 10;
      frameCount++
    ) {
      await new Promise(requestAnimationFrame);
      stableFrameCount += 1;
    }
    observer.disconnect();
  });
}
