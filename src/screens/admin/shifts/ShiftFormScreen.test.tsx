import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  createApiError,
  createShift,
  mockApi,
  renderScreen,
} from '../../../testing';
import { ShiftFormScreen } from './ShiftFormScreen';

const shift = createShift();

function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
}

function pickTime(label, time) {
  fireEvent(
    screen.getByLabelText(label),
    'change',
    new Date(`2027-01-15T${time}Z`),
  );
}

it('sends the entered shift', async () => {
  const api = mockApi({ 'POST /shifts': shift });
  renderScreen(ShiftFormScreen, { api });

  fireEvent.changeText(screen.getByLabelText('Name'), 'Early');
  pickTime('Starts', '06:30');
  fireEvent.press(screen.getByRole('checkbox', { name: 'Mon' }));
  fireEvent.press(screen.getByRole('checkbox', { name: 'Sat' }));
  fireEvent.changeText(screen.getByLabelText('Grace minutes'), '10');
  pressButton('Save');

  await screen.findByText('Saved');
  expect(api.getRequests('POST /shifts')[0].body).toEqual({
    name: 'Early',
    startTime: '06:30',
    endTime: '17:00',
    weekdays: [2, 3, 4, 5, 6],
    graceMinutes: 10,
  });
});

it('refuses a shift without weekdays', async () => {
  renderScreen(ShiftFormScreen, {
    params: { shift: createShift({ weekdays: [1] }) },
  });

  fireEvent.press(screen.getByRole('checkbox', { name: 'Mon' }));
  pressButton('Save');

  expect(await screen.findByText('Choose at least one day')).toBeVisible();
});

it('says when the end equals the start', async () => {
  renderScreen(ShiftFormScreen);

  pickTime('Ends', '09:00');

  expect(
    await screen.findByText('The end must differ from the start'),
  ).toBeVisible();
});

it('offers to count hours past midnight for a night shift', async () => {
  renderScreen(ShiftFormScreen);

  pickTime('Starts', '22:00');

  expect(
    await screen.findByText('Hours past midnight aren’t counted yet'),
  ).toBeVisible();
});

it('shows a name in use beside its field', async () => {
  const api = mockApi({
    'PUT /shifts/shift-1': createApiError(409, 'shift_name_taken'),
  });
  renderScreen(ShiftFormScreen, { api, params: { shift } });

  pressButton('Save');

  expect(await screen.findByText('Another shift has this name')).toBeVisible();
});

it('removes the shift after a confirmation', async () => {
  const api = mockApi({ 'DELETE /shifts/shift-1': '' });
  const { onNavigate } = renderScreen(ShiftFormScreen, {
    api,
    params: { shift },
  });

  pressButton('Remove shift');
  await screen.findByText(/2 employees will have no shift from today/);
  pressButton('Remove');

  await waitFor(() =>
    expect(onNavigate).toHaveBeenCalledWith('GO_BACK', undefined),
  );
  expect(api.getRequests('DELETE /shifts/shift-1')).toHaveLength(1);
});
