import { createDateFormat } from './dateFormat';

const instant = '2027-01-15T02:05:42Z';

function createFormat(options = {}) {
  return createDateFormat({
    timeZone: 'America/New_York',
    language: 'en',
    uses24HourClock: true,
    ...options,
  });
}

it("formats a time in the organisation's zone", () => {
  expect(createFormat().formatTime(instant)).toBe('21:05');
});

it('follows a 12-hour clock', () => {
  expect(createFormat({ uses24HourClock: false }).formatTime(instant)).toBe(
    '9:05 PM',
  );
});

it('applies daylight saving time', () => {
  expect(createFormat().formatTime('2027-07-15T02:05:42Z')).toBe('22:05');
});

it('derives the local date from an instant', () => {
  expect(createFormat().formatIsoDate(instant)).toBe('2027-01-14');
});

it.each(['Pacific/Kiritimati', 'Pacific/Pago_Pago'])(
  'keeps the day of a plain date in %s',
  timeZone => {
    expect(createFormat({ timeZone }).formatLongDate('2027-01-14')).toBe(
      'Thursday, 14 January',
    );
  },
);

it('writes dates in Spanish', () => {
  expect(createFormat({ language: 'es' }).formatLongDate(instant)).toBe(
    'Jueves, 14 de enero',
  );
});

it.each([
  ['2027-01-14', '2027-01-14', '14 Jan'],
  ['2027-01-01', '2027-01-14', '1 – 14 Jan'],
  ['2026-12-28', '2027-01-03', '28 Dec – 3 Jan'],
])('formats the range from %s to %s', (from, to, expected) => {
  expect(createFormat().formatDateRange(from, to)).toBe(expected);
});
