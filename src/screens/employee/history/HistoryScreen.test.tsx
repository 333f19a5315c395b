import { fireEvent, screen } from '@testing-library/react-native';
import { createShiftDay } from '../../../testing';
import { createPage } from '../../../testing/employees';
import {
  createEmployeeAccount,
  renderEmployeeApp,
} from '../../../testing/employeeScreen';
import { advanceTime, pressButton } from '../../../testing/stationScreen';

function createDay(workDate, intervals, overrides = {}) {
  return {
    workDate,
    intervals,
    workedSeconds: 0,
    stillIn: false,
    flags: [],
    ...overrides,
  };
}

const openMonday = createDay('2027-01-11', [
  { in: '2027-01-11T09:03:00Z', out: null },
]);

async function openHistory() {
  fireEvent.press(screen.getByRole('tab', { name: 'History' }));
  await advanceTime(100);
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-01-13T13:01:00Z') });
});

afterEach(() => {
  jest.useRealTimers();
});

it('totals only the days of the week shown', async () => {
  const days = ['2027-01-12', '2027-01-11', '2027-01-10'].map(date =>
    createDay(date, [{ in: `${date}T09:00:00Z`, out: `${date}T17:30:00Z` }], {
      workedSeconds: 8.5 * 3600,
    }),
  );
  await renderEmployeeApp({ routes: { 'GET /reports': createPage(days) } });

  await openHistory();

  expect(screen.getByText('17 h 0 min')).toBeVisible();
});

it('shows a past day that was stored as still in as missing its OUT', async () => {
  await renderEmployeeApp({
    routes: {
      'GET /reports': createPage([{ ...openMonday, stillIn: true }]),
    },
  });

  await openHistory();

  expect(screen.getByText('missing out')).toBeVisible();
});

it('loads a week before the last one from the server', async () => {
  const { api } = await renderEmployeeApp();
  await openHistory();

  pressButton('Earlier');
  pressButton('Earlier');
  await advanceTime();

  expect(api.getRequests('GET /reports').at(-1).params).toMatchObject({
    from: '2026-12-28',
    to: '2027-01-03',
  });
});

it("sends a correction request from a day's card", async () => {
  const { api } = await renderEmployeeApp({
    routes: {
      'GET /reports': createPage([openMonday]),
      'POST /mark-requests': {},
    },
  });
  await openHistory();
  fireEvent.press(screen.getByText('missing out'));
  fireEvent.press(screen.getByText('Forgot to clock out?'));
  await advanceTime(500);

  fireEvent(
    screen.getByLabelText('Time'),
    'change',
    new Date('2027-01-11T17:30:00Z'),
  );
  fireEvent.press(screen.getByText('I forgot'));
  pressButton('Send request');
  await advanceTime();

  expect(api.getRequests('POST /mark-requests')[0].body).toEqual({
    type: 'out',
    at: '2027-01-11T17:30:00.000Z',
    reason: 'I forgot',
  });
});

it('shows why a request was declined', async () => {
  const request = {
    id: 'request-1',
    workDate: '2027-01-11',
    type: 'out',
    at: '2027-01-11T17:30:00Z',
    status: 'rejected',
    rejectionReason: 'You left at noon',
  };
  await renderEmployeeApp({
    routes: { 'GET /mark-requests': createPage([request]) },
  });
  await openHistory();

  fireEvent.press(screen.getByText('Request declined'));

  expect(screen.getByText('Declined: You left at noon')).toBeVisible();
});

describe('with shifts', () => {
  it.each([
    ['Day · 09:00 – 17:00 · 18 min late', { minutesLate: 18 }],
    ['Day off', { isDayOff: true }],
  ])('shows "%s" on a day card', async (expected, overrides) => {
    const items = [createShiftDay({ date: '2027-01-12', ...overrides })];
    await renderEmployeeApp({ routes: { 'GET /me/shift-days': { items } } });

    await openHistory();

    expect(screen.getByText(expected)).toBeVisible();
  });

  it('starts the week on the first day that the organisation set', async () => {
    const account = createEmployeeAccount();
    await renderEmployeeApp({
      account: { ...account, org: { ...account.org, weekStartDay: 7 } },
    });

    await openHistory();

    expect(screen.getByText('10 – 16 Jan')).toBeVisible();
  });
});
