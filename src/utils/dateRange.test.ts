import { findRangeError, getPresetRange } from './dateRange';

it.each([
  ['today', '2028-03-05', '2028-03-05'],
  ['yesterday', '2028-03-04', '2028-03-04'],
  ['thisWeek', '2028-02-28', '2028-03-05'],
  ['lastWeek', '2028-02-21', '2028-02-27'],
  ['last14Days', '2028-02-21', '2028-03-05'],
  ['thisMonth', '2028-03-01', '2028-03-05'],
  ['lastMonth', '2028-02-01', '2028-02-29'],
])('resolves %s on a Sunday of a leap year', (preset, from, to) => {
  expect(getPresetRange(preset, '2028-03-05', 1)).toEqual({ from, to });
});

it('starts a week on the given weekday', () => {
  expect(getPresetRange('lastWeek', '2028-03-05', 7)).toEqual({
    from: '2028-02-27',
    to: '2028-03-04',
  });
});

it.each([
  ['2027-01-01', undefined],
  ['2027-01-31', undefined],
  ['2027-02-01', 'range_too_long'],
  ['2026-12-31', 'range_reversed'],
])('checks the range from 2027-01-01 to %s', (to, expected) => {
  expect(findRangeError({ from: '2027-01-01', to })).toBe(expected);
});
