import { screen } from '@testing-library/react-native';
import { createNetworkError } from '../../../testing';
import {
  createEmployee,
  createMark,
  createPage,
} from '../../../testing/employees';
import {
  createEmployeeAccount,
  emitServerEvent,
  renderEmployeeApp,
} from '../../../testing/employeeScreen';

const morningIn = createMark({ at: '2027-01-13T09:00:00Z' });

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-01-13T13:01:00Z') });
});

afterEach(() => {
  jest.useRealTimers();
});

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

it('shows an error instead of an empty day when nothing has loaded', async () => {
  await renderEmployeeApp({ routes: { 'GET /marks': createNetworkError() } });

  expect(screen.getByText('Couldn’t load this')).toBeVisible();
  expect(screen.queryByText('0:00')).toBeNull();
});

it('keeps the clock button when nothing has loaded', async () => {
  await renderEmployeeApp({ routes: { 'GET /marks': createNetworkError() } });

  expect(screen.getByRole('button', { name: 'Clock in' })).toBeVisible();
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
