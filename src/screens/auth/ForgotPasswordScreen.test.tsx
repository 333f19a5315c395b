import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { mockApi, renderScreen } from '../../testing';
import { ForgotPasswordScreen } from './ForgotPasswordScreen';

const email = 'admin@example.com';

function renderForgotPassword(isConfigured: boolean) {
  const api = mockApi({
    'GET /mail-status': { isConfigured },
    'POST /auth/request-password-reset': '',
  });
  return renderScreen(ForgotPasswordScreen, {
    api,
    account: null,
    params: { email },
  });
}

it('requests a code for the address typed on Sign in', async () => {
  const { onNavigate } = renderForgotPassword(true);

  fireEvent.press(screen.getByRole('button', { name: 'Send code' }));

  await waitFor(() =>
    expect(onNavigate).toHaveBeenCalledWith('ResetPassword', { email }),
  );
});

it('says whom to ask without a mail server', async () => {
  renderForgotPassword(false);

  expect(await screen.findByText(/Ask your administrator/)).toBeVisible();
});
