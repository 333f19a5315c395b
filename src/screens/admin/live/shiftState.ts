import type { LiveEntry, MarkEvent } from '../../../redux/api';

/** How often the states are worked out again, since a shift becomes overdue without an event. */
export const shiftStateIntervalMs = 15_000;

export type ShiftState = 'late' | 'notArrived' | 'dayOff' | 'due';

/** What an entry's shift adds to its status at `nowMs`, if anything. */
export function getShiftState(
  { shift, status }: LiveEntry,
  nowMs: number,
): ShiftState | undefined {
  if (!shift) {
    return undefined;
  }
  if (shift.minutesLate > 0) {
    return 'late';
  }
  if (shift.arrivedAt || status === 'in') {
    return undefined;
  }
  if (!shift.isDayOff && nowMs >= Date.parse(shift.lateFrom)) {
    return 'notArrived';
  }
  if (status === 'out') {
    return undefined;
  }
  return shift.isDayOff ? 'dayOff' : 'due';
}

/**
 * Whether a mark event may have changed the entry's arrival or minutes late, which only the
 * server works out. It is false for the marks of a day that runs to plan.
 */
export function isLatenessStale(
  entry: LiveEntry | undefined,
  { status, lastMarkAt }: MarkEvent,
): boolean {
  if (!entry?.shift || entry.shift.isDayOff) {
    return false;
  }
  const { arrivedAt, lateFrom } = entry.shift;
  const markTimeMs = Date.parse(lastMarkAt ?? '');
  const isNewLastMark =
    status !== 'absent' &&
    (!entry.lastMarkAt || markTimeMs > Date.parse(entry.lastMarkAt));
  return !isNewLastMark || (!arrivedAt && markTimeMs >= Date.parse(lateFrom));
}
