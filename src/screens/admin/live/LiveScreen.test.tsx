import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as avatarModule from '../../../components/images/Avatar';
import * as listModule from '../../../components/lists/SearchResultList';
import { useUserConnection } from '../../../hooks/useUserConnection';
import {
  createAccount,
  createNetworkError,
  createShiftDay,
  mockApi,
  renderScreen,
} from '../../../testing';
import { LiveScreen } from './LiveScreen';
import { latenessRefetchDelayMs, sortIntervalMs } from './useLiveBoard';

const account = createAccount({
  sites: [
    { id: 'shop', name: 'Harbour Shop' },
    { id: 'depot', name: 'North Depot' },
  ],
});

function createEntry(name, siteId, status, lastMarkAt = null) {
  return { employeeId: name, name, siteId, photoRef: null, status, lastMarkAt };
}

const entries = [
  createEntry('Amara', 'shop', 'in', '2027-01-14T08:58:00Z'),
  createEntry('Jonas', 'shop', 'absent'),
  createEntry('Ravi', 'depot', 'out', '2027-01-14T09:04:00Z'),
];
const live = { date: '2027-01-14', items: entries };
const jonasClocksIn = {
  employeeId: 'Jonas',
  status: 'in',
  lastMarkAt: '2027-01-14T09:12:00Z',
};

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-01-14T09:12:00Z') });
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

function ConnectedLiveScreen() {
  useUserConnection();
  return <LiveScreen />;
}

function renderLive(routes = {}) {
  const api = mockApi({
    'GET /live': live,
    'GET /devices': { items: [{ id: 'device-1' }], nextCursor: null },
    'GET /review/count': { count: 0 },
    ...routes,
  });
  return renderScreen(ConnectedLiveScreen, { api, account });
}

async function renderLoadedLive(routes) {
  const view = renderLive(routes);
  await screen.findByText('Amara');
  await advanceTime(1000);
  return view;
}

function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function emitEvent(api, event, data) {
  await act(async () => api.emitEvent(event, data));
  await advanceTime(100);
}

function getRow(name) {
  return screen.getByRole('button', { name: new RegExp(name) });
}

function getCountLabels() {
  return screen
    .getAllByLabelText(/^\d+ /)
    .map(count => count.props.accessibilityLabel);
}

it("shows each employee's status and last mark time", async () => {
  await renderLoadedLive();

  expect(getRow('Amara')).toHaveTextContent(/Harbour Shop08:58In$/);
  expect(getRow('Jonas')).toHaveTextContent(/Harbour ShopAbsent$/);
});

it('filters the rows and the counts by site', async () => {
  await renderLoadedLive();

  fireEvent.press(screen.getByRole('checkbox', { name: 'North Depot' }));

  expect(getCountLabels()).toEqual(['0 In', '1 Out', '0 Absent']);
  expect(screen.queryByText('Amara')).toBeNull();
});

it('filters the rows by the pressed count', async () => {
  await renderLoadedLive();

  fireEvent.press(screen.getByLabelText('1 Absent'));

  expect(screen.getByText('Jonas')).toBeOnTheScreen();
  expect(screen.queryByText('Amara')).toBeNull();
});

it("opens an employee's detail", async () => {
  const { onNavigate } = await renderLoadedLive();

  fireEvent.press(getRow('Ravi'));

  expect(onNavigate).toHaveBeenCalledWith('EmployeeDetail', {
    employeeId: 'Ravi',
  });
});

it('applies a mark event to the row and the counts', async () => {
  const { api } = await renderLoadedLive();

  await emitEvent(api, 'mark:created', jonasClocksIn);

  expect(getRow('Jonas')).toHaveTextContent(/09:12In$/);
  expect(getCountLabels()).toEqual(['2 In', '1 Out', '0 Absent']);
});

it("re-renders the event's row, not the list or other rows", async () => {
  const renderAvatar = jest.spyOn(avatarModule, 'Avatar');
  const renderList = jest.spyOn(listModule, 'SearchResultList');
  const { api } = await renderLoadedLive();
  renderAvatar.mockClear();
  renderList.mockClear();

  await emitEvent(api, 'mark:created', jonasClocksIn);

  expect(renderAvatar.mock.calls.map(([{ name }]) => name)).toEqual(['Jonas']);
  expect(renderList).not.toHaveBeenCalled();
});

it('moves the latest mark to the top after the sort interval', async () => {
  const renderList = jest.spyOn(listModule, 'SearchResultList');
  const { api } = await renderLoadedLive();

  await emitEvent(api, 'mark:created', jonasClocksIn);
  await advanceTime(sortIntervalMs);

  expect(renderList.mock.lastCall[0].data).toEqual(['Jonas', 'Ravi', 'Amara']);
});

it('keeps an event that arrives before an older answer', async () => {
  let sendAnswer;
  const answer = new Promise(resolve => (sendAnswer = resolve));
  const { api } = renderLive({ 'GET /live': () => answer });

  await emitEvent(api, 'mark:created', jonasClocksIn);
  sendAnswer(live);

  await waitFor(() => expect(getRow('Jonas')).toHaveTextContent(/09:12In$/));
});

it('refetches after a reconnection', async () => {
  const { api } = await renderLoadedLive();
  api.routes['GET /live'] = { ...live, items: entries.slice(0, 1) };

  await emitEvent(api, 'ready');

  expect(getCountLabels()).toEqual(['1 In', '0 Out', '0 Absent']);
});

it('says that it is reconnecting while the socket is down', async () => {
  const { api } = await renderLoadedLive();

  act(() => api.sockets[0].onclose());

  expect(screen.getByText(/Reconnecting/)).toBeOnTheScreen();
});

it("loads the new day at the organisation's midnight", async () => {
  jest.setSystemTime(new Date('2027-01-14T23:59:50Z'));
  const { api } = await renderLoadedLive();
  api.routes['GET /live'] = { ...live, date: '2027-01-15' };

  await advanceTime(20_000);

  expect(await screen.findByText('Friday, 15 January')).toBeOnTheScreen();
});

it('loads again after a failure', async () => {
  const { api } = renderLive({ 'GET /live': createNetworkError() });
  await screen.findByText('No connection');
  api.routes['GET /live'] = live;

  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(await screen.findByText('Amara')).toBeOnTheScreen();
});

it('counts the marks that need review', async () => {
  renderLive({ 'GET /review/count': { count: 3 } });

  expect(await screen.findByText('3 marks need a look')).toBeOnTheScreen();
});

it('shows the first-run checklist without employees', async () => {
  renderLive({ 'GET /live': { ...live, items: [] } });

  await screen.findByText('No employees yet – import or add');
  expect(screen.getByText('Shifts can run past midnight')).toBeOnTheScreen();
});

it('keeps the checklist until a station is paired', async () => {
  await renderLoadedLive({ 'GET /devices': { items: [], nextCursor: null } });

  expect(screen.getByText('Pair a station')).toBeOnTheScreen();
});

it('hides the checklist with employees and a station', async () => {
  await renderLoadedLive();

  expect(screen.queryByText('Pair a station')).toBeNull();
});

describe('with shifts', () => {
  const lateDay = createShiftDay({
    arrivedAt: '2027-01-14T09:12:00Z',
    minutesLate: 12,
  });
  const laterDay = createShiftDay({
    startsAt: '2027-01-14T09:10:00Z',
    lateFrom: '2027-01-14T09:13:00Z',
  });

  function createLive(shift, status = 'absent') {
    return { ...live, items: [entries[0], { ...entries[1], status, shift }] };
  }

  it.each([
    ['Not arrived', createShiftDay(), 'absent'],
    ['Day off', createShiftDay({ isDayOff: true }), 'absent'],
    ['Due 09:10', laterDay, 'absent'],
    ['12 min late', lateDay, 'in'],
  ])('labels a row "%s"', async (expected, shift, status) => {
    renderLive({ 'GET /live': createLive(shift, status) });

    expect(await screen.findByText(expected)).toBeVisible();
  });

  it('shows "Not arrived" once the grace has passed', async () => {
    renderLive({ 'GET /live': createLive(laterDay) });
    await screen.findByText('Due 09:10');

    await act(() => jest.advanceTimersByTimeAsync(75_000));

    expect(screen.getByText('Not arrived')).toBeVisible();
  });

  it('filters by a count', async () => {
    renderLive({ 'GET /live': createLive(createShiftDay()) });

    fireEvent.press(await screen.findByText('1 not arrived'));

    expect(screen.queryByText('Amara')).toBeNull();
    expect(screen.getByText('Jonas')).toBeVisible();
  });

  it.each([
    ['a late', createShiftDay(), 2],
    ['no punctual', laterDay, 1],
  ])('refetches after %s arrival', async (_, shift, expectedRequestCount) => {
    const { api } = renderLive({ 'GET /live': createLive(shift) });
    await screen.findByText('Jonas');

    await act(async () => api.emitEvent('mark:created', jonasClocksIn));
    await act(() => jest.advanceTimersByTimeAsync(latenessRefetchDelayMs));

    expect(api.getRequests('GET /live')).toHaveLength(expectedRequestCount);
  });
});
