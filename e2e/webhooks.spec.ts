import { createHmac } from 'node:crypto';
import { pressButton } from './support/buttons';
import { expect } from './support/fixtures';
import { expectText } from './support/station';
import { test } from './support/webhookReceiver';

test('a webhook added in Settings receives a signed mark', async ({
  org,
  openPhone,
  receiver,
}) => {
  const employee = await org.createEmployee({ name: 'Amara Okafor' });
  const station = await org.pairStation();
  const phone = await openPhone({ signedInAs: org.admin });
  await pressButton(phone.page, 'Settings');
  await pressButton(phone.page, 'Webhooks');
  await pressButton(phone.page, 'New webhook');
  await phone.page.getByLabel('URL').fill(receiver.url);
  await pressButton(phone.page, 'Add webhook');
  await pressButton(phone.page, 'Copy or share');
  const secret = (await phone.waitForShare()).text;
  await pressButton(phone.page, 'Done');

  const mark = await station.recordMark(employee);

  await expect.poll(() => receiver.requests).toHaveLength(1);
  const [{ headers, body }] = receiver.requests;
  const signature = createHmac(
    'sha256',
    Buffer.from(secret.replace('whsec_', ''), 'base64'),
  )
    .update(`${headers['webhook-id']}.${headers['webhook-timestamp']}.${body}`)
    .digest('base64');
  expect(headers['webhook-signature']).toBe(`v1,${signature}`);
  expect(JSON.parse(body)).toMatchObject({ type: 'mark.created', data: mark });
});

test('a test that fails is delivered after the URL is edited', async ({
  org,
  openPhone,
  receiver,
}) => {
  receiver.status = 404;
  await org.api.post('/webhooks', {
    url: `${receiver.url}/old`,
    events: ['mark.created'],
  });
  const phone = await openPhone({ signedInAs: org.admin });
  await pressButton(phone.page, 'Settings');
  await pressButton(phone.page, 'Webhooks');
  await phone.page.getByRole('button', { name: '/old' }).click();
  await pressButton(phone.page, 'Send test');
  await expectText(phone, 'The tool answered with error 404');

  receiver.status = 200;
  await pressButton(phone.page, 'Edit webhook');
  await phone.page.getByLabel('URL').fill(`${receiver.url}/new`);
  await pressButton(phone.page, 'Save');
  await pressButton(phone.page, 'Send test');

  await expectText(phone, 'Delivered');
  await expect(
    phone.page.getByText('/new').filter({ visible: true }),
  ).toBeVisible();
});
