import { fireEvent, screen } from '@testing-library/react-native';
import { useAppSelector } from '../../../hooks/useStore';
import { selectAccount } from '../../../redux/slices/sessionSlice';
import { createApiError, mockApi, renderScreen } from '../../../testing';
import { createNewMark } from '../../../testing/markServer';
import { DeleteAccountRow } from './DeleteAccountRow';

/** Like the root navigator, it unmounts the row when the session ends. */
function SignedInRow({ route }) {
  return (
    useAppSelector(selectAccount) && <DeleteAccountRow {...route.params} />
  );
}

function renderRow({ answer = undefined, unsentMarkCount = 0 } = {}) {
  const api = mockApi({ 'POST /auth/delete-account': answer });
  const view = renderScreen(SignedInRow, { api, params: { unsentMarkCount } });
  fireEvent.press(screen.getByRole('button', { name: 'Delete account' }));
  return view;
}

async function submitPassword() {
  fireEvent.changeText(
    await screen.findByLabelText('Current password'),
    'correct horse',
  );
  fireEvent.press(screen.getByRole('button', { name: 'Delete my account' }));
}

it('signs out after the deletion', async () => {
  const { store } = renderRow();

  await submitPassword();

  await screen.findByText('Your account is deleted');
  expect(store.getState().session).toEqual({
    account: null,
    hasExpired: false,
  });
});

it('says that the password is wrong', async () => {
  renderRow({ answer: createApiError(422, 'wrong_password') });

  await submitPassword();

  expect(await screen.findByText('Wrong password')).toBeOnTheScreen();
});

it("does not take a captive portal's page for a deletion", async () => {
  const { store } = renderRow({ answer: '<html></html>' });

  await submitPassword();

  await screen.findByText('No connection');
  expect(store.getState().session.account).not.toBeNull();
});

it('warns about unsent marks', async () => {
  renderRow({ unsentMarkCount: 2 });

  expect(
    await screen.findByText(/2 marks on this phone have not been sent/),
  ).toBeOnTheScreen();
});

it("erases the account's unsent marks and no other owner's", async () => {
  const { queueStore } = renderRow().services;
  await queueStore.insertMark('user:user-1', createNewMark(1), 'file:///1.jpg');
  await queueStore.insertMark('user:user-2', createNewMark(2), 'file:///2.jpg');

  await submitPassword();

  await screen.findByText('Your account is deleted');
  expect(await queueStore.findNextMark('user:user-1')).toBeUndefined();
  expect(await queueStore.findNextMark('user:user-2')).toBeDefined();
});
