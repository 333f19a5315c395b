import { fireEvent, screen } from '@testing-library/react-native';
import { selectOwnAttendance } from '../../redux/slices/ownAttendanceSlice';
import {
  createApiError,
  createFakeAdapters,
  createNetworkError,
  createShiftDay,
} from '../../testing';
import {
  createEmployee,
  createMark,
  createPage,
} from '../../testing/employees';
import {
  createEmployeeAccount,
  emitServerEvent,
  renderEmployeeApp,
} from '../../testing/employeeScreen';
import {
  advanceTime,
  pressButton,
  showFaces,
} from '../../testing/stationScreen';

const morningIn = createMark({ at: '2027-01-13T09:00:00Z' });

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

async function clockIn() {
  pressButton('Clock in');
  await advanceTime();
  await showFaces(1);
}

async function openHistory() {
  fireEvent.press(screen.getByRole('tab', { name: 'History' }));
  await advanceTime(100);
}

async function renderWithUnsentMark() {
  const adapters = createFakeAdapters();
  adapters.network.setConnected(false);
  const view = await renderEmployeeApp({ adapters });
  await clockIn();
  await advanceTime(4_000);
  return view;
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-01-13T13:01:00Z') });
});

afterEach(() => {
  jest.useRealTimers();
});

describe('Today', () => {
  it('shows the time worked since an open IN', async () => {
    await renderEmployeeApp({
      routes: { 'GET /marks': createPage([morningIn]) },
    });

    expect(screen.getByText('4:01')).toBeVisible();
    expect(screen.getByText('In since 09:00 · Main site')).toBeVisible();
  });

  it('follows a mark made at a station', async () => {
    const { api } = await renderEmployeeApp();

    api.routes['GET /marks'] = createPage([morningIn]);
    await emitServerEvent(api, 'mark:created');

    expect(screen.getByRole('button', { name: 'Clock out' })).toBeVisible();
  });

  it.each([
    [
      'Your organisation only allows clocking at a station',
      { employeeModeAllowed: false },
    ],
    [
      'Not allowed – contact your administrator',
      { employee: createEmployee({ status: 'inactive' }) },
    ],
  ])('says "%s" in place of the clock button', async (message, overrides) => {
    await renderEmployeeApp({ account: createEmployeeAccount(overrides) });

    expect(screen.getByText(message)).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Clock in' })).toBeNull();
  });
});

describe('clocking', () => {
  it('keeps an uploaded mark when the marks cannot be listed', async () => {
    await renderEmployeeApp({ routes: { 'GET /marks': createNetworkError() } });

    await clockIn();
    await advanceTime(4_000);

    expect(screen.getByRole('button', { name: 'Clock out' })).toBeVisible();
  });

  it('refuses a second mark within a minute before the camera opens', async () => {
    await renderEmployeeApp({
      routes: {
        'GET /marks': createPage([createMark({ at: '2027-01-13T13:00:30Z' })]),
      },
    });

    pressButton('Clock out');
    await advanceTime();

    expect(screen.getByText('Already marked')).toBeVisible();
  });

  it('links to the date settings when the clock is wrong', async () => {
    const { adapters } = await renderEmployeeApp({
      routes: { 'POST /marks': createApiError(403, 'clock_skew_exceeded') },
    });
    await clockIn();

    pressButton('Open settings');

    expect(adapters.system.openDateSettings).toHaveBeenCalled();
  });

  it('shows a mark made offline as unsent', async () => {
    await renderWithUnsentMark();

    expect(screen.getByText('In · unsent')).toBeVisible();
  });

  it("does not send another user's unsent mark", async () => {
    const { adapters, unmount } = await renderWithUnsentMark();
    unmount();
    adapters.network.setConnected(true);
    const account = createEmployeeAccount();

    const { api } = await renderEmployeeApp({
      adapters,
      account: { ...account, user: { ...account.user, id: 'user-2' } },
    });

    expect(api.getRequests('POST /marks')).toEqual([]);
  });
});

describe('History', () => {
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
});

describe('Profile', () => {
  async function openProfileRow(title) {
    pressButton('Profile');
    await advanceTime();
    fireEvent.press(screen.getByText(title));
    await advanceTime(500);
  }

  async function submitPins(currentPin, newPin, repeatedPin) {
    await openProfileRow('Change PIN');
    fireEvent.changeText(screen.getByLabelText('Current PIN'), currentPin);
    fireEvent.changeText(screen.getByLabelText('New PIN'), newPin);
    fireEvent.changeText(screen.getByLabelText('Repeat the PIN'), repeatedPin);
    pressButton('Save');
    await advanceTime();
  }

  it('changes the PIN', async () => {
    const { api } = await renderEmployeeApp({
      routes: { 'POST /me/pin': '' },
    });

    await submitPins('4821', '13579', '13579');

    expect(api.getRequests('POST /me/pin')[0].body).toEqual({
      currentPin: '4821',
      newPin: '13579',
    });
  });

  it('rejects a repeated PIN that differs', async () => {
    await renderEmployeeApp();

    await submitPins('4821', '13579', '13578');

    expect(screen.getByText('The two PINs are different')).toBeVisible();
  });

  it('warns of an unsent mark before signing out', async () => {
    await renderWithUnsentMark();

    await openProfileRow('Sign out');

    expect(screen.getByText(/^1 mark has not been sent yet/)).toBeVisible();
  });

  it('erases the saved attendance on signing out', async () => {
    const { store } = await renderEmployeeApp({
      routes: { 'GET /marks': createPage([morningIn]) },
    });
    await openProfileRow('Sign out');

    fireEvent.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1));
    await advanceTime();

    expect(selectOwnAttendance(store.getState()).recent).toBeNull();
  });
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
