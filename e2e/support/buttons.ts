import type { Locator, Page } from '@playwright/test';

/** A string must equal the button's whole name; a pattern can match a part of it. */
export function pressButton(
  scope: Page | Locator,
  name: string | RegExp,
): Promise<void> {
  return scope.getByRole('button', { name, exact: true }).click();
}

export function pressSheetButton(page: Page, name: string): Promise<void> {
  return pressButton(page.getByRole('dialog'), name);
}

export function openTab(page: Page, name: string): Promise<void> {
  return page.getByRole('tab', { name }).click();
}
