import moment from 'moment-timezone';

// One zone for every two hours of UTC offset.
const TIME_ZONES = [
  'Pacific/Honolulu',
  'America/Anchorage',
  'America/Phoenix',
  'America/Bogota',
  'America/Sao_Paulo',
  'Atlantic/Cape_Verde',
  'Africa/Lagos',
  'Africa/Nairobi',
  'Asia/Karachi',
  'Asia/Bangkok',
  'Asia/Tokyo',
  'Pacific/Noumea',
  'Pacific/Tongatapu',
];

/**
 * A zone in which it is now between 18:00 and 21:00, so that today's working
 * hours are in the past and no test runs across midnight.
 */
export function findEveningTimeZone(): string {
  return findTimeZone(18);
}

/** A zone whose local hour is now `firstHour` or one of the next two. */
export function findTimeZone(firstHour: number): string {
  const hours = [firstHour, firstHour + 1, firstHour + 2];
  const timeZone = TIME_ZONES.find(name =>
    hours.includes(moment.tz(name).hour()),
  );
  if (timeZone === undefined) {
    throw new Error(
      `no zone has a local hour in [${hours}] at ${new Date().toISOString()}`,
    );
  }
  return timeZone;
}
