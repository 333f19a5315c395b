import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  createApiError,
  createNetworkError,
  renderScreen,
} from '../../testing';
import { mockStationApi } from '../../testing/station';
import { StationSetupScreen } from './StationSetupScreen';

function enterCode(pairAnswer, options = { account: null }) {
  const api = mockStationApi();
  api.routes['POST /devices/pair'] = pairAnswer;
  const view = renderScreen(StationSetupScreen, { api, ...options });
  fireEvent.changeText(screen.getByLabelText('Pairing code'), '123456');
  return view;
}

const invalidCodeError = createApiError(422, 'pairing_code_invalid');

it('sends the code and the phone’s identity at the sixth digit', async () => {
  const { api } = enterCode(invalidCodeError);

  await waitFor(() =>
    expect(api.getRequests('POST /devices/pair')).toMatchObject([
      {
        body: {
          code: '123456',
          deviceUid: 'test-device-uid',
          model: 'Test phone',
        },
      },
    ]),
  );
});

it('says that the code is invalid', async () => {
  enterCode(invalidCodeError);

  expect(await screen.findByText('Code invalid')).toBeVisible();
});

it('offers another try without a connection', async () => {
  enterCode(createNetworkError());

  expect(await screen.findByText('No connection')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Try again' })).toBeEnabled();
});

it("erases a user's tokens before the phone is paired", async () => {
  const { services } = enterCode(invalidCodeError, {});

  await screen.findByText('Code invalid');

  expect(services.session.getAccessToken()).toBeUndefined();
});
