import type { WebhookWithSecret } from '../../src/redux/api/endpoints.gen';
import { pressButton } from '../support/buttons';
import { captureLoadStates } from '../support/captureLoadStates';
import { expect } from '../support/fixtures';
import { expectText } from '../support/station';
import { test } from '../support/webhookReceiver';

test('adding a webhook', async ({ org, openPhone, receiver }) => {
  const phone = await openPhone({ signedInAs: org.admin });
  await pressButton(phone.page, 'Settings');
  await pressButton(phone.page, 'Webhooks');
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

test('loading, failed and offline', async ({ org, openPhone }) => {
  const phone = await openPhone({ signedInAs: org.admin });
  await pressButton(phone.page, 'Settings');
  await captureLoadStates(phone, {
    endpoint: 'GET /webhooks',
    openScreen: () => pressButton(phone.page, 'Webhooks'),
  });
});

test('deliveries loading and failed', async ({ org, openPhone, receiver }) => {
  await org.api.post('/webhooks', {
    url: `${receiver.url}/payroll`,
    events: ['mark.created'],
  });
  const phone = await openPhone({ signedInAs: org.admin });
  await pressButton(phone.page, 'Settings');
  await pressButton(phone.page, 'Webhooks');
  await captureLoadStates(phone, {
    endpoint: 'GET /webhooks/*/deliveries',
    openScreen: () => pressButton(phone.page, /\/payroll/),
    namePrefix: 'deliveries-',
  });
});
