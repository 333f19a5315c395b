import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { selectRole } from '../../redux/slices/sessionSlice';
import {
  createAccount,
  createApiError,
  mockApi,
  renderScreen,
  testTokens,
} from '../../testing';
import { ResetPasswordScreen } from './ResetPasswordScreen';

const email = 'admin@example.com';

function renderResetPassword(resetAnswer: unknown = testTokens) {
  const api = mockApi({
    'POST /auth/reset-password': resetAnswer,
    'POST /auth/request-password-reset': '',
    'GET /me': createAccount(),
  });
  const view = renderScreen(ResetPasswordScreen, {
    api,
    account: null,
    params: { email },
  });
  return { ...view, api };
}

function submitCode(code: string) {
  fireEvent.changeText(screen.getByLabelText('8-digit code'), code);
  fireEvent.changeText(screen.getByLabelText('New password'), 'correct horse');
  fireEvent.press(screen.getByRole('button', { name: 'Save and sign in' }));
}

it('signs in with a code that was pasted with spaces', async () => {
  const { store, api } = renderResetPassword();

  submitCode(' 0123 4567 ');

  await waitFor(() => expect(selectRole(store.getState())).toBe('admin'));
  expect(api.getRequests('POST /auth/reset-password')[0].body).toEqual({
    email,
    code: '01234567',
    newPassword: 'correct horse',
  });
});

it('refuses a short code without using an attempt', async () => {
  const { api } = renderResetPassword();

  submitCode('1234');

  expect(await screen.findByText('Enter the 8 digits')).toBeVisible();
  expect(api.getRequests('POST /auth/reset-password')).toEqual([]);
});

it('says that the code is wrong or expired', async () => {
  renderResetPassword(createApiError(422, 'reset_code_invalid'));

  submitCode('01234567');

  expect(await screen.findByText(/wrong or has expired/)).toBeVisible();
});

it('requests a new code', async () => {
  const { api } = renderResetPassword();

  fireEvent.press(screen.getByRole('button', { name: 'Send a new code' }));

  await screen.findByText(/^New code requested/);
  expect(api.getRequests('POST /auth/request-password-reset')).toMatchObject([
    { body: { email } },
  ]);
});
