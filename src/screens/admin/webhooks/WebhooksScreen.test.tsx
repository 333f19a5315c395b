import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  createApiError,
  createNetworkError,
  mockApi,
  renderScreen,
  pressButton,
} from '../../../testing';
import { WebhookDetailScreen } from './WebhookDetailScreen';
import { WebhookFormScreen } from './WebhookFormScreen';
import { WebhooksScreen } from './WebhooksScreen';

const url = 'https://127.0.0.1/payroll';
const secret = 'whsec_c2VjcmV0';
const webhook = {
  id: 'hook-1',
  url,
  events: ['mark.created'],
  isEnabled: true,
  isFailing: false,
};
const delivery = {
  id: 'delivery-1',
  event: 'mark.created',
  status: 'delivered',
  attemptCount: 1,
  createdAt: '2027-01-14T09:05:00Z',
};

function renderWithApi(component, routes = {}, params = undefined) {
  const api = mockApi({
    'GET /webhooks': { items: [webhook] },
    'POST /webhooks': { webhook, secret },
    'PATCH /webhooks/hook-1': webhook,
    'GET /webhooks/hook-1/deliveries': { items: [] },
    ...routes,
  });
  return renderScreen(component, { api, params });
}

async function submitUrl(text: string) {
  fireEvent.changeText(screen.getByLabelText('URL'), text);
  await pressButton('Add webhook');
}

function toggleEvent(name: RegExp) {
  fireEvent.press(screen.getByRole('checkbox', { name }));
}

describe('the list', () => {
  it('says when there is no webhook', async () => {
    renderWithApi(WebhooksScreen, { 'GET /webhooks': { items: [] } });

    expect(await screen.findByText('No webhooks yet')).toBeVisible();
  });

  it('labels a webhook whose latest attempt failed', async () => {
    renderWithApi(WebhooksScreen, {
      'GET /webhooks': { items: [{ ...webhook, isFailing: true }] },
    });

    expect(await screen.findByText('Failing')).toBeVisible();
  });

  it('loads again after a failure', async () => {
    const { api } = renderWithApi(WebhooksScreen, {
      'GET /webhooks': createNetworkError(),
    });
    await screen.findByText('No connection');
    api.routes['GET /webhooks'] = { items: [webhook] };

    await pressButton('Try again');

    expect(await screen.findByText('/payroll · 1 event')).toBeVisible();
  });
});

describe('the form', () => {
  it('sends the chosen events and shows the secret', async () => {
    const { api } = renderWithApi(WebhookFormScreen);
    toggleEvent(/Mark changed/);
    toggleEvent(/Station offline/);

    await submitUrl(` ${url} `);

    expect(await screen.findByText(secret)).toBeVisible();
    expect(api.getRequests('POST /webhooks')[0].body).toEqual({
      url,
      events: ['mark.created', 'mark.voided', 'station.offline'],
    });
  });

  it('refuses a URL without a scheme', async () => {
    renderWithApi(WebhookFormScreen);

    await submitUrl('127.0.0.1/payroll');

    expect(
      await screen.findByText('Enter a URL that starts with https://'),
    ).toBeVisible();
  });

  it('keeps a URL that the server refuses', async () => {
    renderWithApi(WebhookFormScreen, {
      'POST /webhooks': createApiError(422, 'webhook_url_invalid', { url: '' }),
    });

    await submitUrl(url);

    expect(await screen.findByText(/holds no user name/)).toBeVisible();
    expect(screen.getByLabelText('URL')).toHaveDisplayValue(url);
  });

  it('requires an event', async () => {
    renderWithApi(WebhookFormScreen, {}, { webhook });
    toggleEvent(/New mark/);

    await pressButton('Save');

    expect(await screen.findByText('Choose at least one event')).toBeVisible();
  });
});

describe('the detail', () => {
  const renderDetail = (routes = {}) =>
    renderWithApi(WebhookDetailScreen, routes, { webhook });

  it('gives the cause and the next attempt of a failed delivery', async () => {
    const retried = {
      ...delivery,
      status: 'pending',
      failure: 'error_status',
      responseStatus: 503,
      nextAttemptAt: '2027-01-14T09:10:00Z',
    };
    renderDetail({ 'GET /webhooks/hook-1/deliveries': { items: [retried] } });

    expect(
      await screen.findByText(/error 503\sNext attempt at 09:10/),
    ).toBeVisible();
  });

  it('says why a test failed', async () => {
    renderDetail({
      'POST /webhooks/hook-1/test': {
        ...delivery,
        status: 'failed',
        failure: 'timeout',
      },
    });

    await pressButton('Send test');

    expect(
      await screen.findByText('No answer within 10 seconds'),
    ).toBeVisible();
  });

  it('pauses after confirmation', async () => {
    const { api } = renderDetail();
    await pressButton('Pause');
    api.routes['GET /webhooks'] = { items: [{ ...webhook, isEnabled: false }] };

    await pressButton('Pause webhook');

    expect(await screen.findByText('Paused')).toBeVisible();
    expect(api.getRequests('PATCH /webhooks/hook-1')[0].body).toEqual({
      isEnabled: false,
    });
  });

  it('forgets a new secret when its sheet closes', async () => {
    const { store } = renderDetail({
      'POST /webhooks/hook-1/secret': { webhook, secret },
    });
    await pressButton('New secret');
    await pressButton('Replace secret');
    await screen.findByText(secret);

    await pressButton('Done');

    await waitFor(() =>
      expect(JSON.stringify(store.getState())).not.toContain(secret),
    );
  });
});
