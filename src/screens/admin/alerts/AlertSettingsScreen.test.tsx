import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createNetworkError, mockApi, renderScreen } from '../../../testing';
import { AlertSettingsScreen } from './AlertSettingsScreen';

const settings = {
  appKinds: ['digest'],
  emailKinds: [],
  digestHour: 8,
  language: 'en',
};

function renderSettings(routes = {}) {
  const api = mockApi({
    'GET /mail-status': { isConfigured: true },
    'GET /alert-settings': settings,
    'PUT /alert-settings': ({ body }) =>
      (api.routes['GET /alert-settings'] = body),
    ...routes,
  });
  renderScreen(AlertSettingsScreen, { api });
  return api;
}

/** Returns the switch for the app, then the one for e-mail. */
function findSwitches(name: RegExp) {
  return screen.findAllByRole('switch', { name });
}

it('turns a kind on for e-mail alone', async () => {
  const api = renderSettings();

  fireEvent.press((await findSwitches(/No-shows/))[1]);

  await waitFor(() =>
    expect(api.routes['GET /alert-settings']).toEqual({
      ...settings,
      emailKinds: ['no_show'],
    }),
  );
});

it('turns a kind off for the app', async () => {
  const api = renderSettings();

  fireEvent.press((await findSwitches(/Morning digest/))[0]);

  await waitFor(() =>
    expect(api.routes['GET /alert-settings'].appKinds).toEqual([]),
  );
});

it('changes the time of the digest', async () => {
  const api = renderSettings();

  fireEvent.press(await screen.findByText('Digest time'));
  fireEvent.press(await screen.findByText('06:00'));

  await waitFor(() =>
    expect(api.routes['GET /alert-settings'].digestHour).toBe(6),
  );
});

it('reports a failed save and keeps the stored value', async () => {
  renderSettings({ 'PUT /alert-settings': createNetworkError() });

  fireEvent.press((await findSwitches(/No-shows/))[0]);

  expect(await screen.findByText('Not saved. No connection')).toBeVisible();
  expect((await findSwitches(/No-shows/))[0]).not.toBeChecked();
});

it('replaces the e-mail switches with a notice without a mail server', async () => {
  renderSettings({ 'GET /mail-status': { isConfigured: false } });

  expect(await screen.findByText(/^E-mail is not set up/)).toBeVisible();
  expect(await findSwitches(/No-shows/)).toHaveLength(1);
});
