import moment from 'moment-timezone';
import type { OrgClient } from '../../dev/api/OrgClient';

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
