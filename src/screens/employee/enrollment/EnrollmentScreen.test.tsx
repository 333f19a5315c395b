import { fireEvent, screen } from '@testing-library/react-native';
import { createApiError, createNetworkError } from '../../../testing';
import {
  createEmployeeAccount,
  emitServerEvent,
  renderEmployeeApp,
} from '../../../testing/employeeScreen';
import {
  advanceTime,
  pressButton,
  showFaces,
} from '../../../testing/stationScreen';

function createUnlinkedAccount(status) {
  const enrollment = status
    ? {
        id: 'enrollment-1',
        status,
        name: 'Ravi Menon',
        code: '2001',
        siteId: 'site-1',
      }
    : null;
  return createEmployeeAccount({ employee: null, enrollment });
}

function renderEnrollment(status, routes = {}) {
  return renderEmployeeApp({ account: createUnlinkedAccount(status), routes });
}

function fillFields() {
  fireEvent.changeText(screen.getByLabelText('Full name'), 'Ravi Menon');
  fireEvent.changeText(screen.getByLabelText('Employee code'), '2001');
  fireEvent.changeText(screen.getByLabelText('Choose a PIN'), '9753');
  fireEvent.changeText(screen.getByLabelText('Repeat the PIN'), '9753');
}

async function submitForm() {
  pressButton('Send for approval');
  await advanceTime(100);
}

async function submitEnrollment() {
  fillFields();
  fireEvent.press(screen.getByText('Take your photo'));
  await advanceTime();
  await advanceTime(1_500);
  await showFaces(1);
  await submitForm();
}

beforeEach(() => {
  jest.useFakeTimers();
});

afterEach(() => {
  jest.useRealTimers();
});

it('sends the details with the photo', async () => {
  const { api } = await renderEnrollment(null, { 'POST /enrollments': {} });

  await submitEnrollment();

  expect(api.getRequests('POST /enrollments')[0].form).toEqual({
    fields: { name: 'Ravi Menon', code: '2001', siteId: 'site-1', pin: '9753' },
    files: { photo: expect.objectContaining({ type: 'image/jpeg' }) },
  });
});

it('requires a photo', async () => {
  await renderEnrollment(null);
  fillFields();

  await submitForm();

  expect(screen.getByText('Take your photo first')).toBeVisible();
});

it('says that the code is taken', async () => {
  await renderEnrollment(null, {
    'POST /enrollments': createApiError(409, 'employee_code_taken'),
  });

  await submitEnrollment();

  expect(screen.getByText('Another employee has this code')).toBeVisible();
});

it('shows a stored enrollment as pending when its answer was lost', async () => {
  const { api } = await renderEnrollment(null, {
    'POST /enrollments': createNetworkError('timeout'),
  });
  api.routes['GET /me'] = createUnlinkedAccount('pending');

  await submitEnrollment();

  expect(screen.getByText('Pending approval')).toBeVisible();
});

it('fills the form with the values of a rejected enrollment', async () => {
  await renderEnrollment('rejected');

  pressButton('Enroll again');

  expect(screen.getByLabelText('Employee code')).toHaveDisplayValue('2001');
});

it('opens the home screen on approval', async () => {
  const { api } = await renderEnrollment('pending');

  api.routes['GET /me'] = createEmployeeAccount();
  await emitServerEvent(api, 'enrollment:changed');

  expect(screen.getByRole('button', { name: 'Clock in' })).toBeVisible();
});

it('shows a sent enrollment as pending although the account cannot be refreshed', async () => {
  const { api } = await renderEnrollment(null, {
    'POST /enrollments': createUnlinkedAccount('pending').enrollment,
  });
  api.routes['GET /me'] = createNetworkError();

  await submitEnrollment();

  expect(screen.getByText('Pending approval')).toBeVisible();
});
