import type { EmployeeWithPin, OrgClient } from '../../dev/api/OrgClient';
import type { StationClient } from '../../dev/api/StationClient';

/** Uploads a station's marks at the local `times` (HH:mm) of one day. */
export async function recordDay(
  org: OrgClient,
  station: StationClient,
  employee: EmployeeWithPin,
  times: string[],
  daysAgo = 1,
): Promise<void> {
  for (const [index, time] of times.entries()) {
    await station.recordMark(employee, {
      at: org.getInstant(time, daysAgo),
      type: index % 2 === 0 ? 'in' : 'out',
    });
  }
}
