import { createMark } from '../../testing/employees';
import { getWorkday } from './workday';

const rules = { timeZone: 'UTC', overnightEnabled: false };
const morningIn = createMark({ at: '2027-01-13T09:00:00Z' });
const noon = Date.parse('2027-01-13T12:00:00Z');
const queuedMark = {
  id: 'queued',
  at: '2027-01-13T11:00:00Z',
  type: 'out',
  typeOverridden: false,
};

it('counts an open IN up to now', () => {
  expect(getWorkday([morningIn], [], noon, rules)).toMatchObject({
    nextType: 'out',
    elapsedSeconds: 3 * 3600,
  });
});

it('closes the interval with a queued mark', () => {
  expect(getWorkday([morningIn], [queuedMark], noon, rules)).toMatchObject({
    nextType: 'in',
    elapsedSeconds: 2 * 3600,
  });
});

it('counts a mark once while it is both stored and queued', () => {
  const { marks } = getWorkday(
    [morningIn],
    [{ ...queuedMark, id: morningIn.id }],
    noon,
    rules,
  );

  expect(marks).toEqual([morningIn]);
});

it('ignores a voided mark', () => {
  expect(
    getWorkday([{ ...morningIn, voided: true }], [], noon, rules).marks,
  ).toEqual([]);
});

it('counts a mark from a clock that is seconds ahead', () => {
  const nowMs = Date.parse('2027-01-13T08:59:30Z');

  expect(getWorkday([morningIn], [], nowMs, rules)).toMatchObject({
    nextType: 'out',
    elapsedSeconds: 0,
  });
});

describe('after midnight', () => {
  const eveningIn = createMark({ at: '2027-01-13T22:00:00Z' });
  const nowMs = Date.parse('2027-01-14T02:00:00Z');

  it('starts an empty day', () => {
    expect(getWorkday([eveningIn], [], nowMs, rules)).toEqual({
      workDate: '2027-01-14',
      marks: [],
      nextType: 'in',
      elapsedSeconds: 0,
    });
  });

  it('continues an overnight shift', () => {
    expect(
      getWorkday([eveningIn], [], nowMs, { ...rules, overnightEnabled: true }),
    ).toMatchObject({
      workDate: '2027-01-13',
      nextType: 'out',
      elapsedSeconds: 4 * 3600,
    });
  });
});
