import { act, fireEvent, screen } from '@testing-library/react-native';
import { useUserConnection } from '../../../hooks/useUserConnection';
import { api as cachedApi } from '../../../redux/api';
import { useGetLiveBoardQuery } from '../../../redux/api/liveApi';
import { checklistLifetimeMs } from '../../../redux/slices/checklistSlice';
import { sessionEnded } from '../../../redux/slices/sessionSlice';
import {
  createAccount,
  createNetworkError,
  createTestStore,
  mockApi,
  renderScreen,
} from '../../../testing';
import { RollCallScreen } from './RollCallScreen';
import { batchIntervalMs, useRollCallSync } from './useRollCallSync';

const account = createAccount({
  sites: [
    { id: 'shop', name: 'Harbour Shop' },
    { id: 'depot', name: 'North Depot' },
  ],
});
const clockedInAt = '2027-01-14T08:58:00Z';
const items = [
  { employeeId: 'a', code: '11', name: 'Amara', siteId: 'shop', clockedInAt },
  { employeeId: 'r', code: '12', name: 'Ravi', siteId: 'depot', clockedInAt },
];
const jonas = { employeeId: 'j', code: '13', name: 'Jonas', siteId: 'shop' };

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-01-14T09:12:00Z') });
});

afterEach(() => {
  jest.useRealTimers();
});

function ConnectedScreen(props) {
  useUserConnection();
  useGetLiveBoardQuery();
  useRollCallSync();
  return <RollCallScreen {...props} />;
}

function renderRollCall(answer: unknown = { items }) {
  const api = mockApi({
    'GET /roll-call': answer,
    'GET /live': { items: [...items, jonas] },
  });
  return renderScreen(ConnectedScreen, { api, account });
}

function advanceTime(durationMs: number) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function toggleCheck(name: RegExp) {
  fireEvent.press(await screen.findByRole('checkbox', { name }));
}

function pressButton(name: string) {
  fireEvent.press(screen.getByRole('button', { name }));
}

async function emitMark(api, fields) {
  await screen.findByText('Amara');
  const at = '2027-01-14T09:12:00Z';
  act(() => api.emitEvent('mark:created', { at, lastMarkAt: at, ...fields }));
  await advanceTime(batchIntervalMs);
}

it('lists only the people at the chosen site', async () => {
  renderRollCall();
  await screen.findByText('Amara');

  fireEvent.press(screen.getByText('All sites'));
  fireEvent.press(screen.getByText('North Depot'));

  expect(screen.getByText('Ravi')).toBeVisible();
  expect(screen.queryByText('Amara')).toBeNull();
});

it('narrows the list to those not accounted for', async () => {
  renderRollCall();
  await toggleCheck(/Amara/);

  await toggleCheck(/1 Not accounted for/);

  expect(screen.getByText('Ravi')).toBeVisible();
  expect(screen.queryByText('Amara')).toBeNull();
});

it('shares the missing first, with the time of the list', async () => {
  const { adapters } = renderRollCall();
  await toggleCheck(/Amara/);

  pressButton('Share roll call');

  expect(adapters.share.shareText.mock.calls[0][0].split('\n')).toEqual([
    `Roll call · ${account.org.name}`,
    '14 Jan, 09:12',
    'List as of 14 Jan, 09:12',
    '',
    'Not accounted for (1)',
    '- Ravi · 12 · North Depot',
    '',
    'Safe (1)',
    '- Amara · 11 · Harbour Shop',
  ]);
});

it('keeps the list and states its age without a connection', async () => {
  const { api } = renderRollCall();
  await screen.findByText('Amara');
  api.routes['GET /roll-call'] = createNetworkError();

  await advanceTime(3 * 60_000);

  expect(screen.getByText(/Last updated 3 minutes ago/)).toBeVisible();
  expect(screen.getByText('Amara')).toBeVisible();
});

it('shows an error, not an empty list, when none was ever loaded', async () => {
  renderRollCall(createNetworkError());

  expect(await screen.findByText('No connection')).toBeVisible();
  expect(screen.queryByText('Nobody is clocked in')).toBeNull();
});

it('adds a clock-in at the site of its mark, without a request', async () => {
  const { api } = renderRollCall();

  await emitMark(api, { employeeId: 'j', siteId: 'depot', status: 'in' });

  expect(screen.getByText('North Depot · In since 09:12')).toBeVisible();
  expect(api.getRequests('GET /roll-call')).toHaveLength(1);
});

it('removes a person who clocks out', async () => {
  const { api } = renderRollCall();

  await emitMark(api, { employeeId: 'r', status: 'out' });

  expect(screen.queryByText('Ravi')).toBeNull();
});

it('loads the list again after a voided mark', async () => {
  const { api } = renderRollCall();

  await emitMark(api, { employeeId: 'r', status: 'absent', voided: true });

  expect(api.getRequests('GET /roll-call')).toHaveLength(2);
});

it('clears the ticks after confirmation', async () => {
  renderRollCall();
  await toggleCheck(/Amara/);

  pressButton('Start again');
  pressButton('Clear ticks');

  expect(screen.getByRole('checkbox', { name: /Amara/ })).not.toBeChecked();
});

it('drops the ticks of an earlier roll call', async () => {
  renderRollCall();
  await toggleCheck(/Amara/);

  jest.setSystemTime(Date.now() + checklistLifetimeMs);
  await advanceTime(30_000);

  expect(screen.getByRole('checkbox', { name: /Amara/ })).not.toBeChecked();
});

it('does not store an answer that arrives after a sign-out', async () => {
  const { store } = createTestStore({
    api: mockApi({
      'GET /roll-call': () => {
        store.dispatch(sessionEnded({ hasExpired: false }));
        return { items };
      },
    }),
  });

  await store.dispatch(cachedApi.endpoints.getRollCall.initiate());

  expect(store.getState().rollCall.snapshot).toBeNull();
});
