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
  const timeZone = TIME_ZONES.find(name =>
    [18, 19, 20].includes(moment.tz(name).hour()),
  );
  if (timeZone === undefined) {
    throw new Error(
      `no zone has a local hour of 18 to 20 at ${new Date().toISOString()}`,
    );
  }
  return timeZone;
}
