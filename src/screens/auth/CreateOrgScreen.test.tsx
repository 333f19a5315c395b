import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  createAccount,
  createApiError,
  mockApi,
  renderScreen,
  testTokens,
} from '../../testing';
import { CreateOrgScreen } from './CreateOrgScreen';

const route = 'POST /auth/register-org';

function renderFilledForm({
  answer = testTokens,
  password = 'correct horse',
} = {}) {
  const api = mockApi({ [route]: answer, 'GET /me': createAccount() });
  renderScreen(CreateOrgScreen, { api, account: null });
  fireEvent.changeText(screen.getByLabelText('Organisation name'), ' Acme ');
  fireEvent.changeText(screen.getByLabelText('E-mail'), 'ana@example.com');
  fireEvent.changeText(screen.getByLabelText('Password'), password);
  return api;
}

function submitForm() {
  fireEvent.press(screen.getByRole('button', { name: 'Create organisation' }));
}

it("registers the organisation in the phone's time zone", async () => {
  const api = renderFilledForm();

  submitForm();

  await waitFor(() =>
    expect(api.getRequests(route)[0]?.body).toEqual({
      orgName: 'Acme',
      timeZone: 'Europe/London',
      email: 'ana@example.com',
      password: 'correct horse',
    }),
  );
});

it('registers the time zone found by searching', async () => {
  const api = renderFilledForm();

  fireEvent.press(screen.getByRole('button', { name: /Time zone/ }));
  fireEvent.changeText(
    await screen.findByLabelText('Search for a city'),
    'são paulo',
  );
  fireEvent.press(await screen.findByText('Sao Paulo'));
  submitForm();

  await waitFor(() =>
    expect(api.getRequests(route)[0]?.body.timeZone).toBe('America/Sao_Paulo'),
  );
});

it.each([
  ['short', 'Use at least 8 characters'],
  ['ñ'.repeat(37), 'This password is too long'],
])('rejects the password %s', async (password, message) => {
  renderFilledForm({ password });

  submitForm();

  expect(await screen.findByText(message)).toBeVisible();
});

it('says that the e-mail address is taken', async () => {
  renderFilledForm({ answer: createApiError(409, 'email_taken') });

  submitForm();

  expect(
    await screen.findByText('This e-mail already has an account'),
  ).toBeVisible();
});

it("shows the server's reason for a rejected field", async () => {
  const fields = { timeZone: 'unknown time zone' };
  renderFilledForm({
    answer: createApiError(422, 'validation_failed', fields),
  });

  submitForm();

  expect(
    await screen.findByText('This was not accepted. Check it and try again.'),
  ).toBeVisible();
});
