import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  createAccount,
  createApiError,
  createPage,
  mockApi,
  renderScreen,
  pressButton,
} from '../../../testing';
import { LockHistoryScreen } from './LockHistoryScreen';
import { PayPeriodScreen } from './PayPeriodScreen';

const hours = {
  regularHours: 40,
  overtimeHours: 2.5,
  totalHours: 42.5,
  incompleteDayCount: 0,
};
const row = {
  employeeId: 'amara',
  code: '1042',
  name: 'Amara Okafor',
  dayCount: 5,
  ...hours,
};
const openTotals = { employeeCount: 1, locked: false, locks: [], ...hours };
const lock = {
  id: 'lock-1',
  from: '2027-01-04',
  to: '2027-01-10',
  lockedAt: '2027-01-11T10:00:00Z',
  lockedByEmail: 'admin@example.com',
  unlockedAt: null,
};
const lockedRoutes = {
  'GET /pay-periods/totals': { ...openTotals, locked: true, locks: [lock] },
};
const emptyCheck = {
  missingOutCount: 0,
  stillInCount: 0,
  openReviewCount: 0,
  stations: [],
};

function renderPayPeriod(routes = {}, orgSettings = {}) {
  const api = mockApi({
    'GET /pay-periods': createPage([row]),
    'GET /pay-periods/totals': openTotals,
    'GET /reports/export-check': emptyCheck,
    ...routes,
  });
  const account = createAccount({
    org: { ...createAccount().org, ...orgSettings },
  });
  renderScreen(PayPeriodScreen, { api, account });
  return api;
}

async function waitForBody(api, route) {
  await waitFor(() => expect(api.getRequests(route)).toHaveLength(1));
  return api.getRequests(route)[0].body;
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-01-14T09:12:00Z') });
});

afterEach(() => {
  jest.useRealTimers();
});

it('shows the days, regular hours and overtime of each employee', async () => {
  renderPayPeriod();

  expect(
    await screen.findByText('5 days · 40.00 + 2.50 overtime'),
  ).toBeVisible();
});

it('opens on the last whole week of the organisation', async () => {
  const api = renderPayPeriod({}, { weekStartDay: 7 });

  await screen.findByText('Amara Okafor');

  expect(api.getRequests('GET /pay-periods')[0].params).toMatchObject({
    from: '2027-01-03',
    to: '2027-01-09',
  });
});

it('locks the range', async () => {
  const api = renderPayPeriod({ 'POST /period-locks': lock });

  await pressButton('Lock');
  await pressButton('Lock period');

  expect(await waitForBody(api, 'POST /period-locks')).toEqual({
    from: '2027-01-04',
    to: '2027-01-10',
  });
});

it('warns of missing outs before a lock', async () => {
  renderPayPeriod({
    'GET /reports/export-check': { ...emptyCheck, missingOutCount: 2 },
  });

  await pressButton('Lock');

  expect(
    await screen.findByRole('button', { name: 'Lock anyway' }),
  ).toBeVisible();
});

it('says why a lock was refused', async () => {
  renderPayPeriod({
    'POST /period-locks': createApiError(409, 'period_already_locked'),
  });

  await pressButton('Lock');
  await pressButton('Lock period');

  expect(
    await screen.findByText('Some of these days are already locked'),
  ).toBeVisible();
});

it('offers no lock for a range that includes today', async () => {
  renderPayPeriod();

  await pressButton('4 – 10 Jan');
  fireEvent.press(await screen.findByText('This week'));

  expect(await screen.findByText(/once its last day is over/)).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Lock' })).toBeNull();
});

it('requires a reason to unlock', async () => {
  renderPayPeriod(lockedRoutes);

  await pressButton('Unlock');
  await pressButton('Unlock period');

  expect(await screen.findByText('Fill this in')).toBeVisible();
});

it('unlocks with the reason', async () => {
  const api = renderPayPeriod({
    ...lockedRoutes,
    'POST /period-locks/lock-1/unlock': lock,
  });

  await pressButton('Unlock');
  fireEvent.press(await screen.findByText('Locked by mistake'));
  await pressButton('Unlock period');

  expect(await waitForBody(api, 'POST /period-locks/lock-1/unlock')).toEqual({
    reason: 'Locked by mistake',
  });
});

it('saves a threshold typed with a decimal comma', async () => {
  const api = renderPayPeriod({ 'PATCH /org': {} });

  await pressButton('Overtime off');
  fireEvent.press(await screen.findByRole('switch'));
  fireEvent.changeText(screen.getByLabelText('Regular hours a week'), '37,5');
  await pressButton('Save');

  expect(await waitForBody(api, 'PATCH /org')).toEqual({
    weekStartDay: 1,
    overtimeThresholdHours: 37.5,
  });
});

it('turns overtime off whatever the threshold field holds', async () => {
  const api = renderPayPeriod(
    { 'PATCH /org': {} },
    { overtimeThresholdHours: 40 },
  );

  await pressButton('Overtime after 40 h');
  fireEvent.changeText(
    await screen.findByLabelText('Regular hours a week'),
    '',
  );
  fireEvent.press(screen.getByRole('switch'));
  await pressButton('Save');

  expect(await waitForBody(api, 'PATCH /org')).toMatchObject({
    overtimeThresholdHours: 0,
  });
});

it('keeps the reason for an unlocking in the history', async () => {
  const unlocked = {
    ...lock,
    unlockedAt: '2027-01-12T10:00:00Z',
    unlockedByEmail: 'admin@example.com',
    unlockReason: 'Late mark',
  };

  renderScreen(LockHistoryScreen, {
    api: mockApi({ 'GET /period-locks': createPage([unlocked]) }),
  });

  expect(await screen.findByText('“Late mark”')).toBeVisible();
});
