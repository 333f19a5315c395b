import { pressButton, openTab } from '../support/buttons';
import { captureLoadStates } from '../support/captureLoadStates';
import {
  captureText,
  createLogin,
  fillEnrollmentForm,
  LONG_NAME,
  openJoinForm,
  submitJoinForm,
} from '../support/employeeMode';
import { test } from '../support/fixtures';

test('joining and enrolling', async ({ org, openPhone }) => {
  test.slow();
  const phone = await openPhone();
  await openJoinForm(phone);
  await submitJoinForm(phone, 'ABCDE23456');
  await captureText(phone, 'This join code is not valid', 'join');
  await submitJoinForm(phone, org.details.joinCode);
  await captureText(phone, 'Take your photo', 'form');
  await pressButton(phone.page, 'Send for approval');
  await captureText(phone, 'Take your photo first', 'form-errors');
  await phone.showPicture('twoDrawnFaces');
  await phone.page.getByText('Take your photo', { exact: true }).click();
  await captureText(phone, 'Only one person please', 'photo');
  await pressButton(phone.page, 'Back');
  await phone.showPicture('drawnFace');
  await fillEnrollmentForm(phone, LONG_NAME, '2001');
  await phone.captureScreen('form-filled');
  await pressButton(phone.page, 'Send for approval');
  await captureText(phone, 'Pending approval', 'pending');
  const { items } = await org.api.get('/enrollments');
  await org.api.post(`/enrollments/${items[0].id}/reject`);
  await captureText(phone, 'Not approved', 'rejected');
});

test('approving', async ({ org, openPhone }) => {
  const phone = await openPhone({ signedInAs: org.admin });
  await openTab(phone.page, 'Employees');
  await openTab(phone.page, 'Pending approval');
  await captureText(phone, 'Nobody is waiting', 'approval-empty');
  const employee = await org.createEmployee({ name: 'Amara Okafor' });
  await org.enroll(createLogin(), { ...employee, pin: '9753' });
  await org.enroll(createLogin(), {
    name: LONG_NAME,
    code: '2001',
    pin: '9753',
  });
  await captureText(phone, 'Matches nobody', 'approval');
  await phone.page.getByRole('button', { name: 'Reject' }).last().click();
  await captureText(phone, 'Reject enrollment', 'approval-reject');
});

test('approvals loading, failed and offline', async ({ org, openPhone }) => {
  const phone = await openPhone();
  await captureLoadStates(phone, {
    endpoint: 'GET /enrollments',
    async openScreen() {
      await phone.signIn(org.admin);
      await openTab(phone.page, 'Employees');
      await openTab(phone.page, 'Pending approval');
    },
    namePrefix: 'approval-',
  });
});

test('waiting for approval while offline', async ({ org, openPhone }) => {
  const login = createLogin();
  await org.enroll(login, { name: 'Amara Okafor', code: '2001', pin: '9753' });
  const phone = await openPhone({ signedInAs: login });
  await phone.setAirplaneMode(true);
  await phone.restart();
  await captureText(phone, 'No connection', 'pending-offline');
  await pressButton(phone.page, 'Settings');
  await captureText(phone, 'Sign out', 'settings');
});
