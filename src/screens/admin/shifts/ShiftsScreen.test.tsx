import { fireEvent, screen } from '@testing-library/react-native';
import {
  createNetworkError,
  createShift,
  mockApi,
  renderScreen,
} from '../../../testing';
import { ShiftsScreen } from './ShiftsScreen';

function renderShifts(answer) {
  return renderScreen(ShiftsScreen, {
    api: mockApi({ 'GET /shifts': answer }),
  });
}

it.each([
  [[1, 2, 3, 4, 5], 'Mon – Fri'],
  [[1, 2, 3, 6, 7], 'Mon – Wed, Sat, Sun'],
  [[1, 2, 3, 4, 5, 6, 7], 'Every day'],
])('words the weekdays %j', async (weekdays, expected) => {
  renderShifts({ items: [createShift({ weekdays })] });

  expect(await screen.findByText(`09:00 – 17:00 ${expected}`)).toBeVisible();
});

it('explains shifts while there are none', async () => {
  renderShifts({ items: [] });

  expect(await screen.findByText('No shifts yet')).toBeVisible();
});

it('offers a retry when the list fails to load', async () => {
  renderShifts(createNetworkError());

  expect(
    await screen.findByRole('button', { name: 'Try again' }),
  ).toBeVisible();
});

it('opens the assignment of a shift', async () => {
  const shift = createShift();
  const { onNavigate } = renderShifts({ items: [shift] });

  fireEvent.press(await screen.findByText('Assign'));

  expect(onNavigate).toHaveBeenCalledWith('AssignShift', { shift });
});
