import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { sizes } from '../../src/themes/metrics';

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

const CONTROL_SELECTOR = [
  'button',
  'link',
  'tab',
  'checkbox',
  'radio',
  'switch',
]
  .map(role => `[role="${role}"]:not([aria-hidden="true"] *)`)
  .join();

export async function findLabelAndContrastViolations(
  page: Page,
): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    // The default mode opens a second page on each run, to merge results across frames.
    .setLegacyMode()
    .withRules(LABEL_AND_CONTRAST_RULES)
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(node => `${id}: ${node.any[0]?.message ?? ''} ${node.html}`),
  );
}

/** Describes each visible control whose width or height is below `sizes.touchTarget`. */
export function findSmallTouchTargets(page: Page): Promise<string[]> {
  return page
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll(
      (controls: HTMLElement[], minSize) =>
        controls
          .filter(
            control =>
              Math.min(control.offsetWidth, control.offsetHeight) < minSize,
          )
          .map(
            ({ ariaLabel, textContent, offsetWidth, offsetHeight }) =>
              `${ariaLabel ?? textContent}: ${offsetWidth}x${offsetHeight}`,
          ),
      sizes.touchTarget,
    );
}
