import moment from 'moment-timezone';
import type { OrgClient } from '../../dev/api/OrgClient';
import { expect } from './fixtures';
import type { Phone } from './Phone';

/** Makes today the first day of the week, so that the last seven days are "last week". */
export async function startWeekToday(org: OrgClient): Promise<void> {
  await org.updateSettings({
    weekStartDay: moment.utc(org.getDate()).isoWeekday(),
  });
}

/** Adds an IN and an OUT at local times (HH:mm) on each of the days `daysAgo`. */
export async function addWorkedDays(
  org: OrgClient,
  employee: { id: string },
  [inTime, outTime]: string[],
  daysAgo: number[],
): Promise<void> {
  for (const dayCount of daysAgo) {
    await org.addMark(employee, 'in', org.getInstant(inTime, dayCount));
    await org.addMark(employee, 'out', org.getInstant(outTime, dayCount));
  }
}

/** Acting on a sheet that is still opening makes Playwright scroll the page, which offsets a capture. */
export async function waitForSheet({ page }: Phone): Promise<void> {
  await expect(page.getByRole('button', { name: 'Cancel' })).toBeInViewport({
    ratio: 0.9,
  });
}
