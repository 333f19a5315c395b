import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  createAccount,
  createApiError,
  createNetworkError,
  mockApi,
  renderScreen,
  pressButton,
} from '../../../testing';
import { SettingsScreen } from './SettingsScreen';

function renderSettings(routes = {}) {
  const org = { ...createAccount().org, joinCode: 'ABCDE23456' };
  const api = mockApi({
    'GET /org': () => ({ ...org }),
    'PATCH /org': ({ body }) => ({ ...Object.assign(org, body) }),
    'POST /org/join-code': () => Object.assign(org, { joinCode: 'NEWCODE789' }),
    ...routes,
  });
  return renderScreen(SettingsScreen, { api });
}

const overnightSwitch = { name: /Shifts can run past midnight/ };
const employeeModeSwitch = { name: /Employee mode/ };

it('renames the organisation', async () => {
  renderSettings();

  await pressButton(/Harbour Foods/);
  fireEvent.changeText(
    await screen.findByLabelText('Organisation name'),
    'Quay Foods',
  );
  await pressButton('Save');

  expect(await screen.findByText('Quay Foods')).toBeVisible();
});

it('changes the time zone after a confirmation', async () => {
  const { api } = renderSettings();

  await pressButton(/Time zone/);
  fireEvent.changeText(
    await screen.findByLabelText('Search for a city'),
    'Madrid',
  );
  fireEvent.press(await screen.findByText('Madrid'));
  await pressButton('Change time zone');

  await waitFor(() =>
    expect(api.getRequests('PATCH /org')[0]?.body).toEqual({
      timeZone: 'Europe/Madrid',
    }),
  );
});

it('enables overnight shifts after a confirmation', async () => {
  renderSettings();

  fireEvent.press(screen.getByRole('switch', overnightSwitch));
  await pressButton('Turn on');

  await waitFor(() =>
    expect(screen.getByRole('switch', overnightSwitch)).toBeChecked(),
  );
});

it.each([
  ['a timeout', createNetworkError('timeout')],
  ["a proxy's error page", createApiError(504, 'unexpected_response')],
])(
  'says that the overnight change may still finish after %s',
  async (_, error) => {
    renderSettings({ 'PATCH /org': error });

    fireEvent.press(screen.getByRole('switch', overnightSwitch));
    await pressButton('Turn on');

    expect(await screen.findByText(/it will finish it/)).toBeOnTheScreen();
  },
);

it('shows why the server refused the overnight change', async () => {
  renderSettings({ 'PATCH /org': createApiError(403, 'forbidden') });

  fireEvent.press(screen.getByRole('switch', overnightSwitch));
  await pressButton('Turn on');

  expect(
    await screen.findByText('Your account is not allowed to do this'),
  ).toBeOnTheScreen();
});

it('saves nothing when the overnight confirmation is cancelled', async () => {
  const { api } = renderSettings();

  fireEvent.press(screen.getByRole('switch', overnightSwitch));
  await pressButton('Cancel');

  expect(api.getRequests('PATCH /org')).toEqual([]);
});

it('enables employee mode', async () => {
  renderSettings();

  fireEvent.press(screen.getByRole('switch', employeeModeSwitch));

  await waitFor(() =>
    expect(screen.getByRole('switch', employeeModeSwitch)).toBeChecked(),
  );
});

it('leaves employee mode off when saving fails', async () => {
  renderSettings({ 'PATCH /org': createNetworkError() });

  fireEvent.press(screen.getByRole('switch', employeeModeSwitch));

  await screen.findByText('Employee mode was not changed. No connection');
  expect(screen.getByRole('switch', employeeModeSwitch)).not.toBeChecked();
});

it('shares the join code', async () => {
  const { adapters } = renderSettings();

  await pressButton(/Join code/);
  await pressButton('Share');

  expect(adapters.share.shareText).toHaveBeenCalledWith(
    expect.stringContaining('ABCDE23456'),
  );
});

it('shows the new join code after replacing it', async () => {
  renderSettings();

  await pressButton(/Join code/);
  await pressButton('Replace code');
  await screen.findByText('Replace the join code?');
  await pressButton('Replace code');

  expect(await screen.findByText('NEWCODE789')).toBeOnTheScreen();
});

it('translates the screen into the chosen language', async () => {
  renderSettings();

  await pressButton(/Language/);
  fireEvent.press(await screen.findByText('Español'));

  expect(await screen.findByText('Ajustes')).toBeVisible();
});

it('says that the current password is wrong', async () => {
  renderSettings({
    'POST /auth/change-password': createApiError(422, 'wrong_password'),
  });

  await pressButton('Change password');
  fireEvent.changeText(await screen.findByLabelText('Current password'), 'old');
  fireEvent.changeText(screen.getByLabelText('New password'), 'correct horse');
  await pressButton('Save');

  expect(await screen.findByText('Wrong password')).toBeOnTheScreen();
});
