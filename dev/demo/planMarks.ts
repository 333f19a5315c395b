import moment from 'moment-timezone';
import { createHash } from 'node:crypto';
import type { MarkType } from '../../src/redux/api/endpoints.gen';
import type { DemoShift } from './demoSites';

const ABSENCE_RATE = 0.04;
const LATE_RATE = 0.08;
const MISSING_OUT_RATE = 0.012;

export interface PlannedMark {
  type: MarkType;
  at: Date;
}

/** A number in [0, 1) that depends only on `seed`, so every load has the same pattern. */
function hashToFraction(seed: string): number {
  return createHash('sha256').update(seed).digest().readUInt32BE() / 2 ** 32;
}

/** The marks of the shift's weekdays, from `dayCount` days ago until now. */
export function planMarks(
  employeeIndex: number,
  shift: DemoShift,
  timeZone: string,
  dayCount: number,
): PlannedMark[] {
  const marks: PlannedMark[] = [];
  for (let daysAgo = dayCount; daysAgo >= 0; daysAgo--) {
    const day = moment.tz(timeZone).subtract(daysAgo, 'days').startOf('day');
    const seed = `${employeeIndex}/${daysAgo}`;
    const isDayOff = !shift.weekdays.includes(day.isoWeekday());
    if (isDayOff || hashToFraction(`${seed}/absence`) < ABSENCE_RATE) {
      continue;
    }
    const minutes = getScheduledMinutes(shift);
    if (
      daysAgo > 0 &&
      hashToFraction(`${seed}/missing out`) < MISSING_OUT_RATE
    ) {
      minutes.pop();
    }
    if (hashToFraction(`${seed}/late`) < LATE_RATE) {
      minutes[0] += 20;
    }
    minutes.forEach((minute, index) => {
      const type = index % 2 === 0 ? 'in' : 'out';
      // From 10 minutes early to 4 late on the way in, and the reverse on the way out.
      const offsetMinutes =
        (hashToFraction(`${seed}/${index}`) * 14 - 10) *
        (type === 'in' ? 1 : -1);
      const at = day
        .clone()
        .add(Math.round((minute + offsetMinutes) * 60), 'seconds')
        .toDate();
      marks.push({ type, at });
    });
  }
  return marks.filter(({ at }) => at.getTime() < Date.now());
}

function getScheduledMinutes({
  startMinute,
  durationMinutes,
  hasLunchBreak,
}: DemoShift): number[] {
  const lunchMinutes = hasLunchBreak
    ? [startMinute + 240, startMinute + 285]
    : [];
  return [startMinute, ...lunchMinutes, startMinute + durationMinutes];
}
