import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  createApiError,
  createEmployee,
  createNetworkError,
  mockApi,
  renderScreen,
} from '../../../testing';
import { EmployeeFormScreen } from './EmployeeFormScreen';

const employee = createEmployee({ email: 'amara@example.com' });

function submitNewEmployee({
  answer = { employee, temporaryPin: '481907' },
  code = '1042',
  pin = '',
} = {}) {
  const view = renderScreen(EmployeeFormScreen, {
    api: mockApi({ 'POST /employees': answer }),
  });
  fireEvent.changeText(screen.getByLabelText('Full name'), ' Amara Okafor ');
  fireEvent.changeText(screen.getByLabelText('Employee code'), code);
  fireEvent.changeText(screen.getByLabelText('PIN (optional)'), pin);
  fireEvent.press(screen.getByRole('button', { name: 'Add employee' }));
  return view;
}

it('adds an employee at the only site', async () => {
  const { api } = submitNewEmployee();

  await screen.findByText('Temporary PIN');

  expect(api.getRequests('POST /employees')[0].body).toEqual({
    name: 'Amara Okafor',
    code: '1042',
    siteId: 'site-1',
    email: '',
  });
});

it('shares the code and the temporary PIN', async () => {
  const { adapters } = submitNewEmployee();

  fireEvent.press(await screen.findByRole('button', { name: 'Share' }));

  expect(adapters.share.shareText).toHaveBeenCalledWith(
    'Amara Okafor, to clock in at Harbour Foods, use the code 1042 and the PIN 481907.',
  );
});

it('empties the form for another employee', async () => {
  submitNewEmployee();

  fireEvent.press(await screen.findByRole('button', { name: 'Add another' }));

  expect(screen.getByLabelText('Full name')).toHaveDisplayValue('');
});

it('closes after adding an employee with a chosen PIN', async () => {
  const { onNavigate } = submitNewEmployee({
    answer: { employee },
    pin: '2468',
  });

  await waitFor(() =>
    expect(onNavigate).toHaveBeenCalledWith('GO_BACK', undefined),
  );
});

it('rejects a code with a hyphen', async () => {
  submitNewEmployee({ code: 'HR-6' });

  expect(await screen.findByText('Use 1–20 letters and digits')).toBeVisible();
});

it('says that the code is taken', async () => {
  submitNewEmployee({ answer: createApiError(409, 'employee_code_taken') });

  expect(
    await screen.findByText('Another employee has this code'),
  ).toBeVisible();
});

it('keeps the values when saving fails', async () => {
  submitNewEmployee({ answer: createNetworkError() });

  await screen.findByText('No connection');

  expect(screen.getByLabelText('Employee code')).toHaveDisplayValue('1042');
});

it('removes the e-mail address of an employee', async () => {
  const route = `PATCH /employees/${employee.id}`;
  const { api } = renderScreen(EmployeeFormScreen, {
    api: mockApi({ [route]: employee }),
    params: { employee },
  });

  fireEvent.changeText(screen.getByLabelText('E-mail (optional)'), '');
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  await screen.findByText('Saved');
  expect(api.getRequests(route)[0].body.email).toBe('');
});
