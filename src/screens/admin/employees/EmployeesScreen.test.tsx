import { fireEvent, screen } from '@testing-library/react-native';
import {
  createAccount,
  createEmployee,
  createNetworkError,
  createPage,
  mockApi,
  renderScreen,
} from '../../../testing';
import { EmployeesScreen } from './EmployeesScreen';

const amara = createEmployee();
const tomas = createEmployee({
  id: 'employee-2',
  code: '0078',
  name: 'Tomás Rivera',
  siteId: 'site-2',
  status: 'inactive',
});
const account = createAccount({
  sites: [
    { id: 'site-1', name: 'Main site' },
    { id: 'site-2', name: 'Harbour Shop' },
  ],
});

function renderEmployees(answer: unknown = createPage([amara, tomas])) {
  return renderScreen(EmployeesScreen, {
    account,
    api: mockApi({ 'GET /employees': answer }),
  });
}

it('offers the import when there are no employees', async () => {
  const { onNavigate } = renderEmployees(createPage([]));

  expect(
    await screen.findByText('No employees yet – import or add'),
  ).toBeVisible();
  fireEvent.press(screen.getByRole('button', { name: 'Import from CSV' }));

  expect(onNavigate).toHaveBeenCalledWith('ImportEmployees', undefined);
});

it('lists the employees of every page', async () => {
  renderEmployees(({ params }) =>
    params.cursor
      ? createPage([tomas])
      : { items: [amara], nextCursor: 'next' },
  );

  expect(await screen.findByText('1042 · Main site')).toBeVisible();
  expect(screen.getByText('0078 · Harbour Shop')).toBeVisible();
});

it('finds a name typed with a typo and without its accent', async () => {
  renderEmployees();

  fireEvent.changeText(await screen.findByLabelText(/^Search/), 'tomas rivira');

  expect(screen.getByText('Tomás Rivera')).toBeVisible();
  expect(screen.queryByText('Amara Okafor')).toBeNull();
});

it.each([
  ['All sites', 'Harbour Shop'],
  ['Any status', 'Inactive'],
])('narrows %s to %s', async (chipLabel, optionLabel) => {
  renderEmployees();

  fireEvent.press(await screen.findByRole('button', { name: chipLabel }));
  fireEvent.press(screen.getByRole('radio', { name: optionLabel }));

  expect(screen.getByText('Tomás Rivera')).toBeVisible();
  expect(screen.queryByText('Amara Okafor')).toBeNull();
});

it('clears a search that matches nobody', async () => {
  renderEmployees();
  fireEvent.changeText(await screen.findByLabelText(/^Search/), '9999');

  fireEvent.press(screen.getByRole('button', { name: 'Show everyone' }));

  expect(screen.getByText('Amara Okafor')).toBeVisible();
});

it('opens the detail of a row', async () => {
  const { onNavigate } = renderEmployees();

  fireEvent.press(await screen.findByText('Amara Okafor'));

  expect(onNavigate).toHaveBeenCalledWith('EmployeeDetail', {
    employeeId: amara.id,
  });
});

it('loads again after a failure', async () => {
  const { api } = renderEmployees(createNetworkError());
  await screen.findByText('No connection');
  api.routes['GET /employees'] = createPage([amara]);

  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(await screen.findByText('Amara Okafor')).toBeVisible();
});
