import type { WebhookWithSecret } from '../../src/redux/api/endpoints.gen';
import { pressButton } from '../support/buttons';
import { expect } from '../support/fixtures';
import { expectText } from '../support/station';
import { test } from '../support/webhookReceiver';

test('adding a webhook', async ({ org, openPhone, receiver }) => {
  const phone = await openPhone({ signedInAs: org.admin });
  await pressButton(phone.page, 'Settings');
  const stopFailing = await phone.failRequests('GET /webhooks');
  const releaseRequests = await phone.holdRequests('GET /webhooks');
  await pressButton(phone.page, 'Webhooks');
  await phone.captureScreen('loading');
  await releaseRequests();
  await expectText(phone, 'Couldn’t load this');
  await phone.captureScreen('error');
  await stopFailing();
  await pressButton(phone.page, 'Try again');
  await expectText(phone, 'No webhooks yet');
  await phone.captureScreen('empty');

  await pressButton(phone.page, 'New webhook');
  await phone.captureScreen('form');
  for (const name of ['New mark', 'Mark voided', 'Mark changed']) {
    await phone.page.getByRole('checkbox', { name }).click();
  }
  await pressButton(phone.page, 'Add webhook');
  await expectText(phone, 'Choose at least one event');
  await phone.captureScreen('form-invalid');
  await phone.page.getByRole('checkbox', { name: 'New mark' }).click();
  await phone.page.getByLabel('URL').fill(`${receiver.url}/payroll`);
  await pressButton(phone.page, 'Add webhook');
  await expectText(phone, 'Signing secret');
  await phone.captureScreen('secret');
  await pressButton(phone.page, 'Done');
  await expectText(phone, 'Nothing sent yet');
  await phone.captureScreen('detail-empty');
});

test('webhooks in use', async ({ org, openPhone, receiver }) => {
  async function createWebhook(path: string, events: string[]) {
    const { webhook } = await org.api.post<WebhookWithSecret>('/webhooks', {
      url: receiver.url + path,
      events,
    });
    return `/webhooks/${webhook.id}`;
  }
  await createWebhook('/payroll', ['mark.created', 'employee.created']);
  await createWebhook('/integrations/shift-planner/events', ['mark.voided']);
  const pausedPath = await createWebhook('/rota', ['mark.created']);
  await org.api.patch(pausedPath, { isEnabled: false });
  const employee = await org.createEmployee({ name: 'Amara Okafor' });
  await expect.poll(() => receiver.requests).toHaveLength(1);
  receiver.status = 503;
  await (await org.pairStation()).recordMark(employee);

  const phone = await openPhone({ signedInAs: org.admin });
  await expect.poll(() => receiver.requests.length).toBeGreaterThan(1);
  await pressButton(phone.page, 'Settings');
  await pressButton(phone.page, 'Webhooks');
  await expectText(phone, 'Failing');
  await phone.captureScreen('list');
  await phone.page.getByRole('button', { name: '/payroll' }).click();
  await pressButton(phone.page, 'Send test');
  await expectText(phone, 'Failed');
  await phone.captureScreen('detail');
  for (const action of ['Pause', 'New secret', 'Delete']) {
    await pressButton(phone.page, action);
    await phone.captureScreen(action.toLowerCase().replace(' ', '-'));
    await pressButton(phone.page, 'Cancel');
    await expect(phone.page.getByRole('dialog')).toBeHidden();
  }
  await phone.setAirplaneMode(true);
  await expect(phone.page.getByText('No connection').last()).toBeVisible({
    timeout: 20_000,
  });
  await phone.captureScreen('detail-offline');
});
