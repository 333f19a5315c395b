import { mkdirSync } from 'node:fs';
import path from 'node:path';
import { CACHE_DIRECTORY } from '../../dev/runner/paths';
import { buildServer } from '../../dev/runner/server';
import { TemporaryServices } from '../../dev/runner/TemporaryServices';
import { buildPreview, servePreview } from './preview';

const LOG_PATH = path.join(CACHE_DIRECTORY, 'e2e-server.log');

/** Starts Redis, a mail inbox, the server on a new database and the preview, each on a free port. */
export default async function startServices(): Promise<() => Promise<void>> {
  mkdirSync(CACHE_DIRECTORY, { recursive: true });
  await Promise.all([buildServer(), buildPreview()]);

  const services = new TemporaryServices('e2e', LOG_PATH);
  try {
    const inbox = await services.startMailInbox();
    const { serverUrl, databaseUrl } = await services.startServer({
      ...inbox.serverEnv,
      DATABASE_POOL_SIZE: '8',
      TRUSTED_PROXIES: '127.0.0.1/32',
      WEBHOOK_ALLOWED_RANGES: '127.0.0.1/32',
    });
    const preview = await servePreview(serverUrl);
    services.addCleanup(preview.close);

    process.env.E2E_DATABASE_URL = databaseUrl;
    process.env.E2E_INBOX_URL = inbox.webUrl;
    process.env.E2E_SERVER_URL = serverUrl;
    process.env.E2E_PREVIEW_URL = preview.url;
  } catch (error) {
    await services.stop();
    throw new Error(`start services (server log: ${LOG_PATH})`, {
      cause: error,
    });
  }
  return () => services.stop();
}
