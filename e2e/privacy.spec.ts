import { pressButton } from './support/buttons';
import { createEmployeeLogin, fillField } from './support/employeeMode';
import { expect, test } from './support/fixtures';
import { expectText, pairPhone } from './support/station';

test('an offline station states the retention that an administrator chose', async ({
  org,
  openPhone,
}) => {
  const admin = await openPhone({ signedInAs: org.admin });
  await pressButton(admin.page, 'Settings');
  await admin.page.getByText('Keep photos').click();
  await admin.page.getByRole('radio', { name: '90 days' }).click();
  await pressButton(admin.page, 'Delete older photos');
  await expectText(admin, 'Saved');
  const station = await openPhone();
  await pairPhone(station, org);
  await station.setAirplaneMode(true);
  await station.restart();

  await pressButton(station.page, 'Privacy');

  await expect(station.page.getByText('deleted after 90 days')).toBeVisible();
});

test('a deleted account leaves its marks without their photos', async ({
  org,
  openPhone,
}) => {
  const { employee, login } = await createEmployeeLogin(org);
  const mark = await (await org.pairStation()).recordMark(employee);
  const phone = await openPhone({ signedInAs: login });

  await pressButton(phone.page, 'Profile');
  await pressButton(phone.page, 'Delete account');
  await fillField(phone, 'Current password', login.password);
  await pressButton(phone.page, 'Delete my account');

  await expectText(phone, 'Your account is deleted');
  await expectText(phone, 'Create organisation');
  expect(await org.listMarks(employee)).toEqual([{ ...mark, photoRef: null }]);
});

test('another administrator sees a scheduled deletion and undoes it', async ({
  org,
  openPhone,
}) => {
  const colleagueLogin = { ...org.admin, email: `second.${org.admin.email}` };
  await org.api.post('/admins', colleagueLogin);
  const colleague = await openPhone({ signedInAs: colleagueLogin });
  const admin = await openPhone({ signedInAs: org.admin });

  await pressButton(admin.page, 'Settings');
  await pressButton(admin.page, 'Delete organisation');
  await fillField(admin, 'Type “Harbour Foods” to confirm', org.details.name);
  await pressButton(admin.page, 'Delete in 30 days');
  await expectText(admin, 'Undo deletion');
  await colleague.page.getByText('This organisation will be erased').click();
  await pressButton(colleague.page, 'Keep organisation');

  await expectText(admin, 'Delete organisation');
});
