import { fireEvent, screen } from '@testing-library/react-native';
import {
  createApiError,
  createEmployee,
  mockApi,
  renderScreen,
} from '../../../../testing';
import { AccountAction } from './AccountAction';

const employeePath = '/employees/employee-1';
const email = 'amara@example.com';

function renderAction(routes) {
  const api = mockApi({
    [`GET ${employeePath}/account`]: { email: null },
    'GET /mail-status': { isConfigured: true },
    ...routes,
  });
  const employee = createEmployee({ email });
  renderScreen(() => <AccountAction employee={employee} />, { api });
  return api;
}

async function sendInvitation() {
  fireEvent.press(await screen.findByText('Invite to the app'));
  fireEvent.press(await screen.findByText('Send invitation'));
}

it('shows the temporary password after a confirmation', async () => {
  renderAction({
    [`GET ${employeePath}/account`]: { email },
    [`POST ${employeePath}/reset-password`]: {
      email,
      temporaryPassword: 'abcd-efgh-2345',
    },
  });

  fireEvent.press(await screen.findByText('Reset password'));
  fireEvent.press(screen.getAllByText('Reset password').at(-1));

  expect(await screen.findByText('abcd-efgh-2345')).toBeVisible();
});

it('shows the temporary PIN after unlinking the account', async () => {
  let accountEmail = email;
  renderAction({
    [`GET ${employeePath}/account`]: () => ({ email: accountEmail }),
    [`POST ${employeePath}/unlink-account`]: () => {
      accountEmail = null;
      return { temporaryPin: '482913' };
    },
  });

  fireEvent.press(await screen.findByText('Unlink account'));
  fireEvent.press(screen.getAllByText('Unlink account').at(-1));

  await screen.findByText('Invite to the app');
  expect(screen.getByText('Temporary PIN')).toBeVisible();
});

it('invites an employee without an account', async () => {
  const api = renderAction({ [`POST ${employeePath}/invite`]: '' });

  await sendInvitation();

  await screen.findByText('The invitation is on its way');
  expect(api.getRequests(`POST ${employeePath}/invite`)).toMatchObject([
    { body: { language: 'en' } },
  ]);
});

it("says when the day's invitations are used up", async () => {
  renderAction({
    [`POST ${employeePath}/invite`]: createApiError(429, 'rate_limited'),
  });

  await sendInvitation();

  expect(await screen.findByText(/^Too many invitations/)).toBeVisible();
});

it('offers the join code without a mail server', async () => {
  renderAction({
    'GET /mail-status': { isConfigured: false },
    'GET /org': { name: 'Harbour Foods', joinCode: 'ABCDEFGH23' },
  });

  fireEvent.press(await screen.findByText('Invite to the app'));
  fireEvent.press(await screen.findByText('Show join code'));

  expect(await screen.findByText('ABCDEFGH23')).toBeVisible();
});
