import { pressButton, openTab } from './buttons';
import type { Phone } from './Phone';

/** Opens Import from an administrator's tabs and chooses `file`. */
export async function previewImport(
  phone: Phone,
  file: Parameters<Phone['pickFile']>[0],
): Promise<void> {
  await openTab(phone.page, 'Employees');
  await pressButton(phone.page, 'Import from CSV');
  phone.pickFile(file);
  await pressButton(phone.page, 'Choose a file');
}
