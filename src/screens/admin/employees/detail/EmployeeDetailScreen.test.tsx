import { fireEvent, screen } from '@testing-library/react-native';
import {
  createEmployee,
  createMark,
  createNetworkError,
  createPage,
  mockApi,
  renderScreen,
} from '../../../../testing';
import { moment } from '../../../../utils/moment';
import { EmployeeDetailScreen } from './EmployeeDetailScreen';

const employeePath = '/employees/employee-1';

function renderDetail(routes = {}) {
  const api = mockApi({
    [`GET ${employeePath}`]: createEmployee(),
    'GET /marks': createPage([]),
    'GET /reports': createPage([]),
    ...routes,
  });
  return renderScreen(EmployeeDetailScreen, {
    api,
    params: { employeeId: 'employee-1' },
  });
}

async function confirmAction(name: string) {
  fireEvent.press(await screen.findByRole('button', { name }));
  fireEvent.press(screen.getAllByRole('button', { name }).at(-1));
}

it('shows since when the employee is in', async () => {
  renderDetail({
    'GET /live': {
      counts: { in: 1, out: 0, absent: 0 },
      items: [
        {
          employeeId: 'employee-1',
          status: 'in',
          lastMarkAt: '2027-01-14T08:58:00Z',
        },
      ],
    },
  });

  expect(await screen.findByText('In since 08:58')).toBeVisible();
});

it("shows a day's marks to the second, with its hours", async () => {
  renderDetail({
    'GET /marks': createPage([createMark()]),
    'GET /reports': createPage([{ workDate: '2027-01-13', workedHours: 8.5 }]),
  });

  expect(await screen.findByText('IN · 09:00:07')).toBeVisible();
  expect(await screen.findByText('8.50 h')).toBeVisible();
});

it('strikes through a voided mark and names the author and reason', async () => {
  const mark = createMark({
    voided: true,
    correctedBy: 'priya@example.com',
    reason: 'wrong code typed',
  });
  renderDetail({ 'GET /marks': createPage([mark]) });

  expect(await screen.findByText('IN · 09:00:07')).toHaveStyle({
    textDecorationLine: 'line-through',
  });
  expect(
    screen.getByText('Voided by priya@example.com: wrong code typed'),
  ).toBeVisible();
});

it('requests the period that ends the day before the current one starts', async () => {
  const { api } = renderDetail();
  await screen.findByText('No marks in this range');

  fireEvent.press(screen.getByRole('button', { name: 'Earlier' }));

  await screen.findByText('No marks in this range');
  const [current, earlier] = api.getRequests('GET /marks');
  expect(
    moment.utc(current.params.from).diff(moment.utc(earlier.params.to), 'days'),
  ).toBe(1);
});

it('shows the new PIN after a reset', async () => {
  renderDetail({
    [`POST ${employeePath}/reset-pin`]: { temporaryPin: '481907' },
  });

  await confirmAction('Reset PIN');

  expect(
    await screen.findByLabelText('Temporary PIN 4 8 1 9 0 7'),
  ).toBeVisible();
});

it('deactivates the employee after a confirmation', async () => {
  let employee = createEmployee();
  renderDetail({
    [`GET ${employeePath}`]: () => employee,
    [`PATCH ${employeePath}`]: ({ body }) => (employee = createEmployee(body)),
  });

  await confirmAction('Deactivate');

  expect(await screen.findByText('Inactive')).toBeVisible();
});

it('says that a deactivation failed', async () => {
  renderDetail({ [`PATCH ${employeePath}`]: createNetworkError() });

  await confirmAction('Deactivate');

  expect(await screen.findByText('No connection')).toBeVisible();
});
