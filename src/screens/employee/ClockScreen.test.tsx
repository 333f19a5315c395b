import { screen } from '@testing-library/react-native';
import { createApiError, createNetworkError } from '../../testing';
import { createMark, createPage } from '../../testing/employees';
import {
  createEmployeeAccount,
  renderEmployeeApp,
  clockIn,
  renderWithUnsentMark,
} from '../../testing/employeeScreen';
import { advanceTime, pressButton } from '../../testing/stationScreen';

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-01-13T13:01:00Z') });
});

afterEach(() => {
  jest.useRealTimers();
});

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
