import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { test as base } from './fixtures';

export interface WebhookReceiver {
  url: string;
  /** The status of each later answer. */
  status: number;
  requests: { headers: IncomingHttpHeaders; body: string }[];
}

/** Adds `receiver`, a loopback server. The organisation's webhooks are deleted before it stops. */
export const test = base.extend<{ receiver: WebhookReceiver }>({
  receiver: async ({ org }, use) => {
    const receiver: WebhookReceiver = { url: '', status: 200, requests: [] };
    const server = createServer(async (request, response) => {
      const body = await text(request);
      receiver.requests.push({ headers: request.headers, body });
      response.writeHead(receiver.status).end();
    }).listen(0, '127.0.0.1');
    await once(server, 'listening');
    receiver.url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;

    await use(receiver);

    // A retry must not reach whichever process takes the port next.
    const { items } = await org.api.get<{ items: { id: string }[] }>(
      '/webhooks',
    );
    for (const { id } of items) {
      await org.api.delete(`/webhooks/${id}`);
    }
    server.close().closeAllConnections();
  },
});
