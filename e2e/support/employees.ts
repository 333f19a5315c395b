import type { Page } from '@playwright/test';
import { pressButton } from './buttons';
import type { Phone } from './Phone';

export function openEmployeesTab(page: Page): Promise<void> {
  return page.getByRole('tab', { name: 'Employees' }).click();
}

/** Opens Import from an administrator's tabs and chooses `file`. */
export async function previewImport(
  phone: Phone,
  file: Parameters<Phone['pickFile']>[0],
): Promise<void> {
  await openEmployeesTab(phone.page);
  await pressButton(phone.page, 'Import from CSV');
  phone.pickFile(file);
  await pressButton(phone.page, 'Choose a file');
}
