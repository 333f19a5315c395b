import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  createAccount,
  createApiError,
  createNetworkError,
  mockApi,
  renderScreen,
  pressButton,
} from '../../../testing';
import { LiveScreen } from '../live/LiveScreen';
import { SettingsScreen } from '../settings/SettingsScreen';

const deletionDueAt = '2027-02-13T12:00:00Z';

function renderAsAdmin(component, orgFields = {}, routes = {}) {
  const org = { ...createAccount().org, deletionDueAt: null, ...orgFields };
  const updateOrg = changes => ({ ...Object.assign(org, changes) });
  const api = mockApi({
    'GET /org': () => ({ ...org }),
    'PATCH /org': ({ body }) => updateOrg(body),
    'POST /org/deletion': () => updateOrg({ deletionDueAt }),
    'DELETE /org/deletion': () => updateOrg({ deletionDueAt: null }),
    ...routes,
  });
  return renderScreen(component, {
    api,
    account: createAccount({ org: { ...org } }),
  });
}

async function chooseRetention(label) {
  await pressButton(/Keep photos/);
  fireEvent.press(await screen.findByRole('radio', { name: label }));
}

async function submitDeletion(typedName) {
  await pressButton('Delete organisation');
  fireEvent.changeText(
    await screen.findByLabelText('Type “Harbour Foods” to confirm'),
    typedName,
  );
  await pressButton('Delete in 30 days');
}

describe('notice', () => {
  it.each([
    [0, /kept with no time limit/],
    [90, /deleted after 90 days/],
  ])('states a retention of %i days', async (photoRetentionDays, expected) => {
    renderAsAdmin(SettingsScreen, { photoRetentionDays });

    await pressButton('What is collected');

    expect(await screen.findByText(expected)).toBeOnTheScreen();
  });
});

describe('photo retention', () => {
  it.each([0, 365])(
    'asks before shortening it from %i days',
    async photoRetentionDays => {
      const { api } = renderAsAdmin(SettingsScreen, { photoRetentionDays });

      await chooseRetention('90 days');

      await screen.findByText('Delete photos after 90 days?');
      expect(api.getRequests('PATCH /org')).toEqual([]);
    },
  );

  it('shortens it after the confirmation', async () => {
    renderAsAdmin(SettingsScreen);

    await chooseRetention('90 days');
    await pressButton('Delete older photos');

    expect(
      await screen.findByRole('button', { name: '90 days' }),
    ).toBeVisible();
  });

  it.each([
    ['1 year', 365],
    ['Always', 0],
  ])('extends it to "%s" without asking', async (label, photoRetentionDays) => {
    const { api } = renderAsAdmin(SettingsScreen, { photoRetentionDays: 90 });

    await chooseRetention(label);

    await screen.findByText('Saved');
    expect(api.getRequests('PATCH /org')[0].body).toEqual({
      photoRetentionDays,
    });
  });

  it('says that an extension was not saved', async () => {
    renderAsAdmin(
      SettingsScreen,
      { photoRetentionDays: 90 },
      { 'PATCH /org': createNetworkError() },
    );

    await chooseRetention('Always');

    expect(await screen.findByText('Not changed. No connection')).toBeVisible();
  });
});

describe('deletion of the organisation', () => {
  it('shows its date after the typed confirmation', async () => {
    renderAsAdmin(SettingsScreen);

    await submitDeletion('Harbour Foods');

    expect(
      await screen.findByText('Will be erased on 13 Feb 2027'),
    ).toBeVisible();
  });

  it('shows a wrong name beside the field', async () => {
    renderAsAdmin(
      SettingsScreen,
      {},
      { 'POST /org/deletion': createApiError(422, 'org_name_mismatch') },
    );

    await submitDeletion('Harbour');

    expect(
      await screen.findByText('This is not the organisation’s name'),
    ).toBeOnTheScreen();
  });

  it('can be undone from Live', async () => {
    renderAsAdmin(LiveScreen, { deletionDueAt });

    await pressButton(/will be erased on 13 Feb 2027/);
    await pressButton('Keep organisation');

    await waitFor(() =>
      expect(screen.queryByText(/will be erased/)).toBeNull(),
    );
  });

  it('says when it is too late to undo', async () => {
    renderAsAdmin(
      SettingsScreen,
      { deletionDueAt },
      { 'DELETE /org/deletion': createApiError(409, 'org_deletion_due') },
    );

    await pressButton(/Undo deletion/);
    await pressButton('Keep organisation');

    expect(
      await screen.findByText(/can no longer be undone/),
    ).toBeOnTheScreen();
  });
});
