import { screen } from '@testing-library/react-native';
import { renderScreen } from '../../testing';
import { createMark } from '../../testing/employees';
import { MarkSheet } from './MarkSheet';

async function renderSheet(markFields) {
  renderScreen(() => (
    <MarkSheet mark={createMark(markFields)} onClose={jest.fn()} />
  ));
  await screen.findByText('Recorded by');
}

it("says that a station's mark has lost its photo", async () => {
  await renderSheet({ source: 'station', photoRef: null });

  expect(screen.getByText('Photo deleted')).toBeOnTheScreen();
});

it("says nothing of a photo for an administrator's mark", async () => {
  await renderSheet({ source: 'admin', photoRef: null });

  expect(screen.queryByText('Photo deleted')).toBeNull();
});
