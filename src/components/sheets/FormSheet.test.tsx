import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderScreen } from '../../testing';
import { NameSheet } from './NameSheet';

function renderSheet() {
  const onClose = jest.fn();
  const onSave = jest.fn(() => new Promise(() => {}));
  renderScreen(() => (
    <NameSheet
      title="Rename"
      label="Name"
      initialName="Dock"
      onSave={onSave}
      onClose={onClose}
    />
  ));
  return { onClose, onSave };
}

function dismissSheet() {
  fireEvent(screen.getByLabelText('Rename'), 'accessibilityEscape');
}

it('can be dismissed before a field changes', async () => {
  const { onClose } = renderSheet();
  await screen.findByLabelText('Name');

  dismissSheet();

  expect(onClose).toHaveBeenCalled();
});

it('keeps typed text when it is dismissed', async () => {
  const { onClose } = renderSheet();
  fireEvent.changeText(await screen.findByLabelText('Name'), 'Loading dock');

  dismissSheet();

  expect(onClose).not.toHaveBeenCalled();
});

it('cannot be cancelled while it saves', async () => {
  renderSheet();
  const saveButton = await screen.findByRole('button', { name: 'Save' });

  await act(async () => {
    fireEvent.press(saveButton);
  });

  expect(screen.getByRole('button', { name: 'Cancel' })).toBeDisabled();
});

it('saves once when the return key is pressed during the request', async () => {
  const { onSave } = renderSheet();
  const field = await screen.findByLabelText('Name');

  await act(async () => {
    fireEvent(field, 'submitEditing');
  });
  await act(async () => {
    fireEvent(field, 'submitEditing');
  });

  expect(onSave).toHaveBeenCalledTimes(1);
});
