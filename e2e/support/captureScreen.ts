import { expect, test, type Page, type ViewportSize } from '@playwright/test';
import path from 'node:path';
import { ROOT_DIRECTORY } from '../../dev/runner/paths';
import {
  findLabelAndContrastViolations,
  findSmallTouchTargets,
} from './accessibility';
import { emulateFontScale } from './fontScale';

export const PHONE_VIEWPORT = { width: 390, height: 844 };
const SMALL_PHONE_VIEWPORT = { width: 320, height: 640 };
const LANDSCAPE_TABLET_VIEWPORT = { width: 1024, height: 768 };

interface Variant {
  viewport: ViewportSize;
  colorScheme: 'light' | 'dark';
}

export interface CaptureOptions {
  includeTablet?: boolean;
}

/**
 * Saves `screenshots/<area>/<name>-<variant>-<width>.png`, where the area is the
 * scenario file's name and the variant is a theme, Spanish or 200% text. Fails
 * the test on a missing label, low contrast or a small touch target.
 */
export async function captureScreen(
  page: Page,
  name: string,
  { includeTablet = false }: CaptureOptions = {},
): Promise<void> {
  const [area] = path.basename(test.info().file).split('.');

  async function saveScreenshot(
    label: string,
    { viewport, colorScheme }: Variant,
  ): Promise<void> {
    await page.setViewportSize(viewport);
    await page.emulateMedia({ colorScheme });
    await waitForStableLayout(page);
    const fileName = `${name}-${label}-${viewport.width}.png`;
    await page.screenshot({
      path: path.join(ROOT_DIRECTORY, 'screenshots', area, fileName),
      animations: 'disabled',
    });
  }

  const viewports = [
    ...(includeTablet ? [LANDSCAPE_TABLET_VIEWPORT] : []),
    SMALL_PHONE_VIEWPORT,
    PHONE_VIEWPORT,
  ];
  for (const viewport of viewports) {
    for (const colorScheme of ['light', 'dark'] as const) {
      await saveScreenshot(colorScheme, { viewport, colorScheme });
      if (viewport === PHONE_VIEWPORT) {
        expect
          .soft(await findLabelAndContrastViolations(page), name)
          .toEqual([]);
      }
    }
    expect.soft(await findSmallTouchTargets(page), name).toEqual([]);
  }

  const language = await page.evaluate(() => window.appI18n.language);
  await changeLanguage(page, 'es');
  await saveScreenshot('spanish', {
    viewport: SMALL_PHONE_VIEWPORT,
    colorScheme: 'light',
  });
  await changeLanguage(page, language);

  await page.setViewportSize(PHONE_VIEWPORT);
  await page.evaluate(() => window.reportFontScale(2));
  await waitForStableLayout(page);
  const resetFontScale = await emulateFontScale(page, 2);
  await saveScreenshot('large-text', {
    viewport: PHONE_VIEWPORT,
    colorScheme: 'dark',
  });
  await resetFontScale();
  await page.evaluate(() => window.reportFontScale(1));
}

async function changeLanguage(page: Page, language: string): Promise<void> {
  await page.evaluate(async code => {
    await window.appI18n.changeLanguage(code);
  }, language);
}

/** Waits for 10 frames without a DOM change, or for 90 frames if the screen keeps animating. */
export async function waitForStableLayout(page: Page): Promise<void> {
  await page.evaluate(async () => {
    await document.fonts.ready;
    let stableFrameCount = 0;
    const observer = new MutationObserver(records => {
      // A skeleton pulses without moving anything.
      if (
        records.some(({ target }) => (target as Element).role !== 'progressbar')
      ) {
        stableFrameCount = 0;
      }
    });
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
