import { act } from '@testing-library/react-native';
import { EmployeeNavigator } from '../navigation/EmployeeNavigator';
import { selectRole } from '../redux/slices/sessionSlice';
import { useAppSelector } from '../hooks/useStore';
import { createAccount } from './accounts';
import { createEmployee, createPage } from './employees';
import { createFakeAdapters } from './fakeAdapters';
import { createMarkServer } from './markServer';
import { mockApi } from './mockApi';
import { renderScreen } from './renderScreen';
import { advanceTime, pressButton, showFaces } from './stationScreen';

/** An employee's account, approved and with employee mode on unless overridden. */
export function createEmployeeAccount({
  employeeModeAllowed = true,
  ...overrides
} = {}) {
  const { user, org } = createAccount();
  return createAccount({
    user: { ...user, role: 'employee', email: 'amara@example.com' },
    org: { ...org, employeeModeAllowed },
    employee: createEmployee(),
    ...overrides,
  });
}

function EmployeeRoot() {
  return useAppSelector(selectRole) === 'employee' ? (
    <EmployeeNavigator />
  ) : null;
}

/** Renders the employee's navigator against `routes`. Needs Jest's fake timers. */
export async function renderEmployeeApp({
  account = createEmployeeAccount(),
  routes = {},
  ...options
} = {}) {
  const api = mockApi({
    'GET /marks': createPage([]),
    'GET /reports': createPage([]),
    'GET /mark-requests': createPage([]),
    'POST /marks': createMarkServer().receiveMark,
    ...routes,
  });
  const view = renderScreen(EmployeeRoot, { account, api, ...options });
  await advanceTime(100);
  return view;
}

export async function emitServerEvent(api, event) {
  act(() => api.emitEvent(event));
  await advanceTime(100);
}

export async function clockIn() {
  pressButton('Clock in');
  await advanceTime();
  await showFaces(1);
}

export async function renderWithUnsentMark() {
  const adapters = createFakeAdapters();
  adapters.network.setConnected(false);
  const view = await renderEmployeeApp({ adapters });
  await clockIn();
  await advanceTime(4_000);
  return view;
}
