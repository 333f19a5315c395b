import { fireEvent, screen } from '@testing-library/react-native';
import { selectOwnAttendance } from '../../../redux/slices/ownAttendanceSlice';
import { createMark, createPage } from '../../../testing/employees';
import {
  renderEmployeeApp,
  renderWithUnsentMark,
} from '../../../testing/employeeScreen';
import { advanceTime, pressButton } from '../../../testing/stationScreen';

const morningIn = createMark({ at: '2027-01-13T09:00:00Z' });

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-01-13T13:01:00Z') });
});

afterEach(() => {
  jest.useRealTimers();
});

async function openProfileRow(title) {
  pressButton('Profile');
  await advanceTime();
  fireEvent.press(screen.getByText(title));
  await advanceTime(500);
}

async function submitPins(currentPin, newPin, repeatedPin) {
  await openProfileRow('Change PIN');
  fireEvent.changeText(screen.getByLabelText('Current PIN'), currentPin);
  fireEvent.changeText(screen.getByLabelText('New PIN'), newPin);
  fireEvent.changeText(screen.getByLabelText('Repeat the PIN'), repeatedPin);
  pressButton('Save');
  await advanceTime();
}

it('changes the PIN', async () => {
  const { api } = await renderEmployeeApp({
    routes: { 'POST /me/pin': '' },
  });

  await submitPins('4821', '13579', '13579');

  expect(api.getRequests('POST /me/pin')[0].body).toEqual({
    currentPin: '4821',
    newPin: '13579',
  });
});

it('rejects a repeated PIN that differs', async () => {
  await renderEmployeeApp();

  await submitPins('4821', '13579', '13578');

  expect(screen.getByText('The two PINs are different')).toBeVisible();
});

it('warns of an unsent mark before signing out', async () => {
  await renderWithUnsentMark();

  await openProfileRow('Sign out');

  expect(screen.getByText(/^1 mark has not been sent yet/)).toBeVisible();
});

it('erases the saved attendance on signing out', async () => {
  const { store } = await renderEmployeeApp({
    routes: { 'GET /marks': createPage([morningIn]) },
  });
  await openProfileRow('Sign out');

  fireEvent.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1));
  await advanceTime();

  expect(selectOwnAttendance(store.getState()).recent).toBeNull();
});
