import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createAccount, mockApi, renderScreen } from '../../../testing';
import { AdminsScreen } from './AdminsScreen';

const currentUser = createAccount().user;
const otherAdmin = { ...currentUser, id: 'user-2', email: 'ben@example.com' };

function renderAdmins() {
  let items = [currentUser, otherAdmin];
  const api = mockApi({
    'GET /admins': () => ({ items, nextCursor: null }),
    'POST /admins': ({ body }) => {
      items = [...items, { ...otherAdmin, id: 'user-3', email: body.email }];
      return items.at(-1);
    },
    'DELETE /admins/user-2': () => {
      items = [currentUser];
      return '';
    },
  });
  renderScreen(AdminsScreen, { api });
  return screen.findByText(otherAdmin.email);
}

it('lists an added administrator', async () => {
  await renderAdmins();

  fireEvent.press(screen.getByRole('button', { name: 'Add administrator' }));
  fireEvent.changeText(
    await screen.findByLabelText('E-mail'),
    'cy@example.com',
  );
  fireEvent.changeText(screen.getByLabelText('First password'), 'long enough');
  fireEvent.press(screen.getByRole('button', { name: 'Add' }));

  expect(await screen.findByText('cy@example.com')).toBeVisible();
});

it('removes another administrator after a confirmation', async () => {
  await renderAdmins();

  fireEvent.press(screen.getByLabelText('Remove ben@example.com'));
  fireEvent.press(await screen.findByRole('button', { name: 'Remove' }));

  await waitFor(() => expect(screen.queryByText(otherAdmin.email)).toBeNull());
});

it('does not offer to remove the current user', async () => {
  await renderAdmins();

  expect(screen.queryByLabelText(`Remove ${currentUser.email}`)).toBeNull();
});
