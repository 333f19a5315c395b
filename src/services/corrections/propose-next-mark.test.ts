import { proposeNextMark } from './propose-next-mark';

const toInstant = (time: string | null) => time && `2027-01-13T${time}:00.000Z`;
const nextDay = new Date('2027-01-14T12:00:00Z');

function proposeFromPairs(pairs, now = nextDay, overnightEnabled = false) {
  const intervals = pairs.map(([start, end]) => ({
    in: toInstant(start),
    out: toInstant(end),
  }));
  return proposeNextMark(
    { workDate: '2027-01-13', intervals },
    { timeZone: 'UTC', overnightEnabled },
    now,
  );
}

it.each([
  ['an empty day', [], 'in', '09:00'],
  ['an open IN', [['08:30', null]], 'out', '16:30'],
  ['an open IN late in the day', [['22:00', null]], 'out', '23:59'],
  ['an OUT without an IN', [[null, '17:00']], 'in', '09:00'],
  ['a complete day', [['09:00', '12:00']], 'in', '13:00'],
])('proposes a mark for %s', (_, pairs, type, time) => {
  expect(proposeFromPairs(pairs)).toEqual({ type, at: toInstant(time) });
});

it('proposes no future time', () => {
  const now = new Date('2027-01-13T10:15:40Z');

  expect(proposeFromPairs([['09:00', null]], now).at).toBe(toInstant('10:15'));
});

it('proposes an OUT after midnight when shifts can run past it', () => {
  expect(proposeFromPairs([['22:00', null]], nextDay, true).at).toBe(
    '2027-01-14T06:00:00.000Z',
  );
});
