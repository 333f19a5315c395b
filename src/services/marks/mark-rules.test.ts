import attendanceCases from '../../../testdata/attendance-cases.json';
import { isDuplicateMark, resolveMark, resolveNextType } from './mark-rules';

const casesInArrivalOrder = attendanceCases.filter(({ events }) =>
  events.every(
    ({ action, at }, index) =>
      action === 'mark' &&
      (index === 0 || Date.parse(at) > Date.parse(events[index - 1].at)),
  ),
);

describe.each(casesInArrivalOrder)(
  '$name',
  ({ events, expected, ...rules }) => {
    /** Takes the case's marks; `addMark` puts an accepted one in the history. */
    function takeMarks(addMark) {
      const history = { lastStoredMark: null, queuedMarks: [] };
      const result = { marks: [], rejected: [] };
      for (const { at } of events) {
        if (isDuplicateMark(history, at)) {
          result.rejected.push(at);
        } else {
          result.marks.push({ at, type: resolveNextType(history, at, rules) });
          addMark(history, { at });
        }
      }
      return result;
    }
    const expectedResult = {
      marks: expected.marks.map(({ at, type }) => ({ at, type })),
      rejected: expected.rejected,
    };

    it('agrees with the server while the marks are queued', () => {
      const result = takeMarks((history, mark) =>
        history.queuedMarks.push(mark),
      );

      expect(result).toEqual(expectedResult);
    });

    it('agrees with the server when each mark is stored at once', () => {
      const result = takeMarks((history, mark) => {
        history.lastStoredMark = resolveMark(
          history.lastStoredMark,
          mark,
          rules,
        );
      });

      expect(result).toEqual(expectedResult);
    });
  },
);

const dayRules = { timeZone: 'UTC', overnightEnabled: false };
const shiftRules = { timeZone: 'UTC', overnightEnabled: true };

function createStoredMark(type, at) {
  return { type, at, shiftStartedAt: at };
}

it('continues from the stored mark through the queued marks', () => {
  const history = {
    lastStoredMark: createStoredMark('in', '2026-07-13T08:00:00Z'),
    queuedMarks: [{ at: '2026-07-13T12:00:00Z' }],
  };

  expect(resolveNextType(history, '2026-07-13T13:00:00Z', dayRules)).toBe('in');
});

it('counts a mark once when it is both stored and still queued', () => {
  const at = '2026-07-13T08:00:00Z';
  const history = {
    lastStoredMark: createStoredMark('in', at),
    queuedMarks: [{ at }],
  };

  expect(resolveNextType(history, '2026-07-13T13:00:00Z', dayRules)).toBe(
    'out',
  );
});

it('ignores a later mark after the clock was set back', () => {
  const history = {
    lastStoredMark: createStoredMark('in', '2026-07-13T15:00:00Z'),
    queuedMarks: [],
  };

  expect(resolveNextType(history, '2026-07-13T09:00:00Z', dayRules)).toBe('in');
});

it('starts a shift at a chosen IN that follows an open IN', () => {
  const history = {
    lastStoredMark: createStoredMark('in', '2026-07-13T07:00:00Z'),
    queuedMarks: [{ at: '2026-07-13T19:00:00Z', chosenType: 'in' }],
  };

  const nextType = resolveNextType(history, '2026-07-14T07:00:00Z', shiftRules);

  expect(nextType).toBe('out');
});
