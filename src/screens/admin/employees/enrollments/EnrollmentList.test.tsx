import { fireEvent, screen } from '@testing-library/react-native';
import { createApiError, mockApi, renderScreen } from '../../../../testing';
import { createEmployee, createPage } from '../../../../testing/employees';
import { EmployeesScreen } from '../EmployeesScreen';

const enrollment = {
  id: 'enrollment-1',
  name: 'Ravi Menon',
  code: '2001',
  siteId: 'site-1',
  email: 'ravi@example.com',
  photoRef: 'photo-1',
  createdAt: '2027-01-13T09:00:00Z',
};

async function openPendingTab(overrides = {}, routes = {}) {
  const api = mockApi({
    'GET /employees': createPage([]),
    'GET /enrollments': createPage([{ ...enrollment, ...overrides }]),
    ...routes,
  });
  renderScreen(EmployeesScreen, { api });
  fireEvent.press(await screen.findByRole('tab', { name: 'Pending approval' }));
  await screen.findByText('Ravi Menon');
  return api;
}

it('counts the enrollments in its tab', async () => {
  await openPendingTab();

  expect(screen.getByRole('tab', { selected: true })).toHaveTextContent(
    'Pending approval1',
  );
});

it('says what matched and that the PIN differs', async () => {
  await openPendingTab({
    match: { field: 'email', employee: createEmployee(), isSamePin: false },
  });

  expect(
    screen.getByText(/^Same e-mail as Amara Okafor \(1042\)/),
  ).toBeVisible();
  expect(screen.getByText(/^They entered a different PIN/)).toBeVisible();
});

it('removes an approved enrollment', async () => {
  const api = await openPendingTab(
    {},
    { 'POST /enrollments/enrollment-1/approve': {} },
  );
  api.routes['GET /enrollments'] = createPage([]);

  fireEvent.press(screen.getByRole('button', { name: 'Approve' }));

  expect(await screen.findByText('Nobody is waiting')).toBeVisible();
});

it('shows why an approval was refused', async () => {
  await openPendingTab(
    {},
    {
      'POST /enrollments/enrollment-1/approve': createApiError(
        409,
        'employee_has_account',
      ),
    },
  );

  fireEvent.press(screen.getByRole('button', { name: 'Approve' }));

  expect(
    await screen.findByText('This employee already has an account'),
  ).toBeVisible();
});

it('rejects after a confirmation', async () => {
  await openPendingTab({}, { 'POST /enrollments/enrollment-1/reject': {} });

  fireEvent.press(screen.getByRole('button', { name: 'Reject' }));
  fireEvent.press(
    await screen.findByRole('button', { name: 'Reject enrollment' }),
  );

  expect(await screen.findByText('Ravi Menon rejected')).toBeVisible();
});
