import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { selectRole } from '../../redux/slices/sessionSlice';
import {
  createAccount,
  createApiError,
  createNetworkError,
  mockApi,
  renderScreen,
  testTokens,
} from '../../testing';
import { SignInScreen } from './SignInScreen';

function submitCredentials(loginAnswer, email = 'admin@example.com') {
  const api = mockApi({
    'POST /auth/login': loginAnswer,
    'GET /me': createAccount(),
  });
  const view = renderScreen(SignInScreen, { api, account: null });
  fireEvent.changeText(screen.getByLabelText('E-mail'), email);
  fireEvent.changeText(screen.getByLabelText('Password'), 'correct horse');
  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));
  return view;
}

it('starts a session with valid credentials', async () => {
  const { store } = submitCredentials(testTokens);

  await waitFor(() => expect(selectRole(store.getState())).toBe('admin'));
});

it('shows a busy button while the server has not answered', async () => {
  submitCredentials(() => new Promise(() => {}));

  expect(await screen.findByRole('button', { busy: true })).toBeDisabled();
});

it('says that the e-mail or password is wrong', async () => {
  submitCredentials(createApiError(401, 'invalid_credentials'));

  expect(await screen.findByText('Wrong e-mail or password')).toBeVisible();
});

it('says that there is no connection', async () => {
  submitCredentials(createNetworkError('no_connection'));

  expect(await screen.findByText('No connection')).toBeVisible();
});

it('offers to try again after a timeout', async () => {
  submitCredentials(createNetworkError('timeout'));

  expect(
    await screen.findByRole('button', { name: 'Try again' }),
  ).toBeVisible();
});

it('rejects a malformed e-mail address without a request', async () => {
  const { api } = submitCredentials(testTokens, 'admin');

  await screen.findByText('Enter an e-mail address like name@example.com');
  expect(api.getRequests('POST /auth/login')).toEqual([]);
});
