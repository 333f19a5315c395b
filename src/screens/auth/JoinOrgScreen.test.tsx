import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { selectRole } from '../../redux/slices/sessionSlice';
import {
  createApiError,
  mockApi,
  renderScreen,
  testTokens,
} from '../../testing';
import { createEmployeeAccount } from '../../testing/employeeScreen';
import { JoinOrgScreen } from './JoinOrgScreen';

function submitForm(joinAnswer) {
  const api = mockApi({
    'POST /auth/join': joinAnswer,
    'GET /me': createEmployeeAccount({ employee: null }),
  });
  const view = renderScreen(JoinOrgScreen, { api, account: null });
  fireEvent.changeText(screen.getByLabelText('Join code'), 'ABCDE23456');
  fireEvent.changeText(screen.getByLabelText('E-mail'), 'amara@example.com');
  fireEvent.changeText(screen.getByLabelText('Password'), 'correct horse');
  fireEvent.press(screen.getByRole('button', { name: 'Create account' }));
  return view;
}

it("starts an employee's session", async () => {
  const { store } = submitForm(testTokens);

  await waitFor(() => expect(selectRole(store.getState())).toBe('employee'));
});

it('says that the join code is invalid', async () => {
  submitForm(createApiError(422, 'join_code_invalid'));

  expect(await screen.findByText(/^This join code is not valid/)).toBeVisible();
});
