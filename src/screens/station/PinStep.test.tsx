import { fireEvent, screen } from '@testing-library/react-native';
import {
  createRosterEmployee,
  mockStationApi,
  testPin,
} from '../../testing/station';
import {
  advanceTime,
  enterCodeAndPin,
  pressButton,
  renderStation,
  submitKeys,
} from '../../testing/stationScreen';

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-14T08:58:00Z') }));
afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

it('says how many tries are left', async () => {
  await renderStation();

  await enterCodeAndPin('1042', '0000');

  expect(screen.getByText('Wrong PIN. 4 tries left.')).toBeVisible();
});

it('counts down a lockout', async () => {
  await renderStation();
  await submitKeys('1042');
  for (let index = 0; index < 5; index += 1) {
    await submitKeys('0000');
  }

  await advanceTime(10_000);

  expect(screen.getByText('Try again in 4:50')).toBeVisible();
});

it('refuses an inactive employee', async () => {
  const employee = createRosterEmployee({ status: 'inactive' });
  await renderStation({ api: mockStationApi([employee]) });

  await enterCodeAndPin();

  expect(
    screen.getByText('Not allowed – contact your administrator'),
  ).toBeVisible();
});

async function submitNewPin(newPin, repeatedPin) {
  await submitKeys('1042');
  pressButton('Change PIN');
  await submitKeys(testPin);
  fireEvent.changeText(screen.getByLabelText('New PIN'), newPin);
  fireEvent.changeText(
    screen.getByLabelText('Repeat the new PIN'),
    repeatedPin,
  );
  pressButton('Save PIN');
  await advanceTime();
}

it('is changed after the current one is entered', async () => {
  const { api } = await renderStation();

  await submitNewPin('13579', '13579');

  expect(screen.getByText('PIN changed')).toBeVisible();
  expect(api.getRequests('POST /devices/change-pin')).toMatchObject([
    { body: { employeeId: 'employee-1', newPin: '13579' } },
  ]);
});

it('is not changed when the two entries differ', async () => {
  const { api } = await renderStation();

  await submitNewPin('13579', '13570');

  expect(screen.getByText('The two PINs are different')).toBeVisible();
  expect(api.getRequests('POST /devices/change-pin')).toEqual([]);
});
