import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  createEmployee,
  createNetworkError,
  createPage,
  createShift,
  mockApi,
  renderScreen,
  pressButton,
} from '../../../testing';
import { AssignShiftScreen } from './AssignShiftScreen';
import { EmployeeShiftRow } from './EmployeeShiftRow';

const shift = createShift();
const lateShift = createShift({ id: 'shift-2', name: 'Late' });

function createApi(routes = {}) {
  return mockApi({
    'GET /shifts': { items: [shift, lateShift] },
    'GET /employees': createPage([
      createEmployee({ id: 'amara' }),
      createEmployee({ id: 'jonas', code: '7', name: 'Jonas Berg' }),
      createEmployee({ id: 'mei', name: 'Mei Tanaka', status: 'inactive' }),
    ]),
    'GET /shift-assignments': createPage([
      {
        employeeId: 'amara',
        shiftId: 'shift-1',
        from: '2027-01-04',
        to: '2027-01-17',
      },
      { employeeId: 'amara', shiftId: 'shift-2', from: '2027-01-18', to: null },
    ]),
    'POST /shift-assignments': '',
    ...routes,
  });
}

async function waitForAssignment(api) {
  await waitFor(() =>
    expect(api.getRequests('POST /shift-assignments')).toHaveLength(1),
  );
  return api.getRequests('POST /shift-assignments')[0].body;
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-01-14T09:12:00Z') });
});

afterEach(() => {
  jest.useRealTimers();
});

it('shows the current and next shift of each employee', async () => {
  renderScreen(AssignShiftScreen, { api: createApi(), params: { shift } });

  expect(
    await screen.findByText('1042 · Day, then Late from 18 Jan'),
  ).toBeVisible();
  expect(screen.getByText('7 · No shift')).toBeVisible();
});

it('leads to Employees when nobody can be assigned', async () => {
  const { onNavigate } = renderScreen(AssignShiftScreen, {
    api: createApi({ 'GET /employees': createPage([]) }),
    params: { shift },
  });

  await pressButton('Go to Employees');

  expect(onNavigate).toHaveBeenCalledWith('AdminTabs', { screen: 'Employees' });
});

it('assigns every active employee from the chosen date', async () => {
  const api = createApi();
  renderScreen(AssignShiftScreen, { api, params: { shift } });

  fireEvent.press(await screen.findByText('Select all 2'));
  await pressButton('Assign 2 employees');
  fireEvent(
    await screen.findByLabelText('From'),
    'change',
    new Date('2027-02-01T12:00Z'),
  );
  await pressButton('Save');

  expect(await waitForAssignment(api)).toEqual({
    shiftId: 'shift-1',
    employeeIds: ['amara', 'jonas'],
    from: '2027-02-01',
  });
});

it('keeps the selection when saving fails', async () => {
  const api = createApi({ 'POST /shift-assignments': createNetworkError() });
  renderScreen(AssignShiftScreen, { api, params: { shift } });

  fireEvent.press(await screen.findByText('Jonas Berg'));
  await pressButton('Assign 1 employee');
  await pressButton('Save');

  expect(await screen.findByText('No connection')).toBeVisible();
  expect(
    screen.getByRole('checkbox', {
      name: /Jonas Berg/,
      includeHiddenElements: true,
    }),
  ).toBeChecked();
});

it('takes one employee off their shift from today', async () => {
  const api = createApi();
  renderScreen(() => <EmployeeShiftRow employeeId="amara" />, { api });

  await pressButton(/Day, then Late/);
  fireEvent.press(await screen.findByRole('radio', { name: 'No shift' }));
  await pressButton('Save');

  expect(await waitForAssignment(api)).toEqual({
    employeeIds: ['amara'],
    from: '2027-01-14',
  });
});
