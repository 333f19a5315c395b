import type { AuthSession } from '../../src/redux/api/endpoints.gen';
import { pressButton, openTab } from '../support/buttons';
import {
  captureText,
  createEmployeeLogin,
  fillField,
  openJoinForm,
  submitJoinForm,
} from '../support/employeeMode';
import { test } from '../support/fixtures';
import { expectText, pairPhone } from '../support/station';

const IDLE_TIMEOUT_MS = 20_000;

test('the notice on a station', async ({ org, openPhone }) => {
  test.slow();
  await org.updateSettings({ photoRetentionDays: 90 });
  const phone = await openPhone();
  await pairPhone(phone, org);
  await phone.suspendTimeouts(IDLE_TIMEOUT_MS);
  await phone.captureScreen('station', { includeTablet: true });
  await pressButton(phone.page, 'Privacy');
  await captureText(phone, 'Your photos', 'notice');
  await pressButton(phone.page, 'Close');
  await pressButton(phone.page, 'Español');
  await captureText(phone, 'Privacidad', 'station-es');
  await pressButton(phone.page, 'Privacidad');
  await captureText(phone, 'Tus fotos', 'notice-es');
});

test('photo retention', async ({ org, openPhone }) => {
  test.slow();
  const phone = await openPhone({ signedInAs: org.admin });
  await pressButton(phone.page, 'Settings');
  await phone.page.getByText('Keep photos').click();
  await captureText(phone, '2 years', 'retention-options');
  await phone.page.getByRole('radio', { name: '90 days' }).click();
  await captureText(phone, 'Delete older photos', 'retention-confirmation');
  await phone.failRequests('PATCH /org');
  await pressButton(phone.page, 'Delete older photos');
  await captureText(phone, 'The server had a problem', 'retention-error');
  await pressButton(phone.page, 'Cancel');
  await phone.page.getByText('Sign out').scrollIntoViewIfNeeded();
  await captureText(phone, 'Not changed', 'settings');
});

test('deleting the organisation', async ({ org, openPhone }) => {
  test.slow();
  await org.createEmployee({ name: 'Amara Okafor' });
  const phone = await openPhone({ signedInAs: org.admin });
  await pressButton(phone.page, 'Settings');
  await pressButton(phone.page, 'Delete organisation');
  await captureText(phone, 'to confirm', 'delete-org');
  await fillField(phone, 'Type “Harbour Foods” to confirm', 'Harbour');
  await pressButton(phone.page, 'Delete in 30 days');
  await captureText(phone, 'This is not the', 'delete-org-wrong-name');
  await fillField(phone, 'Type “Harbour Foods” to confirm', org.details.name);
  await pressButton(phone.page, 'Delete in 30 days');
  await captureText(phone, 'Undo deletion', 'scheduled-settings');
  await pressButton(phone.page, 'Back');
  await captureText(phone, 'Amara Okafor', 'scheduled-live');
  await phone.page.getByRole('button', { name: /will be erased/ }).click();
  await captureText(phone, 'Keep organisation', 'undo');
});

test('deleting an account with an unsent mark', async ({ org, openPhone }) => {
  test.slow();
  const { login } = await createEmployeeLogin(org);
  const phone = await openPhone({ signedInAs: login });
  await expectText(phone, 'Not clocked in yet');
  await phone.failRequests('POST /marks');
  await phone.showPicture('drawnFace');
  await pressButton(phone.page, 'Clock in');
  await expectText(phone, 'IN');
  await pressButton(phone.page, 'Profile');
  await phone.page.getByText('Sign out').scrollIntoViewIfNeeded();
  await phone.captureScreen('profile');
  await pressButton(phone.page, 'Delete account');
  await captureText(phone, 'will be lost', 'delete-account');
  await fillField(phone, 'Current password', 'not the password');
  await pressButton(phone.page, 'Delete my account');
  await captureText(phone, 'Wrong password', 'delete-account-wrong-password');
  await fillField(phone, 'Current password', login.password);
  await pressButton(phone.page, 'Delete my account');
  await captureText(phone, 'Your account is deleted', 'account-deleted');
});

test('before enrollment', async ({ org, openPhone }) => {
  test.slow();
  const phone = await openPhone();
  await openJoinForm(phone);
  await submitJoinForm(phone, org.details.joinCode);
  await phone.page.getByText('Privacy').scrollIntoViewIfNeeded();
  await phone.captureScreen('enrollment');
  await pressButton(phone.page, 'Settings');
  await pressButton(phone.page, 'Delete account');
  await captureText(phone, 'erased for good', 'delete-unlinked-account');
});

test('marks whose photos are deleted', async ({ api, org, openPhone }) => {
  test.slow();
  const { employee, login } = await createEmployeeLogin(org);
  const station = await org.pairStation();
  await station.recordMark(employee, { clockSkewMs: -10 * 60_000 });
  await station.recordMark(await org.createEmployee({ name: 'Ravi Menon' }));
  const { accessToken } = await api.post<AuthSession>('/auth/login', login);
  await api
    .withToken(accessToken)
    .post('/auth/delete-account', { currentPassword: login.password });
  const phone = await openPhone({ signedInAs: org.admin });
  await openTab(phone.page, 'Corrections');
  await captureText(phone, 'Photo deleted', 'photo-deleted-review');
  await phone.page.getByRole('tab', { name: 'Photos' }).click();
  await captureText(phone, 'Ravi Menon', 'photo-deleted-grid');
  await phone.page
    .getByRole('button', { name: /Amara Okafor.*Photo deleted/ })
    .click();
  await captureText(phone, 'Recorded by', 'photo-deleted-sheet');
});
