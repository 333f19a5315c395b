// A weekday is an ISO number, from 1 for Monday to 7 for Sunday.

/** The seven weekdays, beginning with `weekStartDay`. */
export function listWeekdays(weekStartDay: number): number[] {
  return Array.from(
    { length: 7 },
    (_, index) => ((weekStartDay - 1 + index) % 7) + 1,
  );
}

/** `weekdays` in the order of the week, split wherever a day is left out. */
export function groupConsecutiveWeekdays(
  weekdays: number[],
  weekStartDay: number,
): number[][] {
  const groups: number[][] = [[]];
  for (const weekday of listWeekdays(weekStartDay)) {
    if (weekdays.includes(weekday)) {
      groups[groups.length - 1].push(weekday);
    } else {
      groups.push([]);
    }
  }
  return groups.filter(group => group.length > 0);
}
