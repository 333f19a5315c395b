import concurrently from 'concurrently';
import path from 'node:path';
import { ApiClient } from '../api/ApiClient';
import { loadDemoOnce } from '../demo/loadDemoOnce';
import { DEMO_ADMIN, DEMO_EMPLOYEE, DEMO_PIN } from '../demo/testLogins';
import { getDevDatabaseUrl } from './database';
import { describeMailInbox } from './mailInbox';
import { ROOT_DIRECTORY } from './paths';
import {
  assertGoInstalled,
  assertPortFree,
  isListening,
  prepareDatabase,
} from './prerequisites';
import {
  buildServer,
  DEV_SECRETS,
  SERVER_BINARY_PATH,
  waitForUrl,
} from './server';

const serverHost = process.env.SERVER_HOST ?? '127.0.0.1';
const serverPort = Number(process.env.SERVER_PORT ?? 8080);
const metroPort = Number(process.env.METRO_PORT ?? 8081);
const previewPort = Number(process.env.PREVIEW_PORT ?? 5173);
const smtpPort = Number(process.env.SMTP_PORT ?? 1025);
const inboxPort = Number(process.env.INBOX_PORT ?? 1080);
const inbox = describeMailInbox(smtpPort, inboxPort);
const serverUrl = `http://${serverHost.replace(
  '0.0.0.0',
  '127.0.0.1',
)}:${serverPort}`;
const metroUrl = `http://127.0.0.1:${metroPort}`;
const previewUrl = `http://127.0.0.1:${previewPort}`;
const redisUrl = process.env.REDIS_URL ?? 'redis://127.0.0.1:6379';

async function checkPrerequisites(databaseUrl: string): Promise<void> {
  assertGoInstalled();
  await assertPortFree(serverPort, 'SERVER_PORT');
  await assertPortFree(metroPort, 'METRO_PORT');
  await assertPortFree(previewPort, 'PREVIEW_PORT');
  await assertPortFree(smtpPort, 'SMTP_PORT');
  await assertPortFree(inboxPort, 'INBOX_PORT');
  await prepareDatabase(databaseUrl);
  const { host, hostname, port } = new URL(redisUrl);
  if (!(await isListening(hostname, Number(port || 6379)))) {
    console.warn(
      `Redis is not running at ${host}. Background jobs wait until it is.`,
    );
  }
}

function startProcesses(databaseUrl: string): ReturnType<typeof concurrently> {
  return concurrently(
    [
      {
        name: 'server',
        command: `"${SERVER_BINARY_PATH}" serve`,
        env: {
          LOG_LEVEL: process.env.LOG_LEVEL ?? 'warn',
          ...DEV_SECRETS,
          ...inbox.serverEnv,
          DATABASE_URL: databaseUrl,
          HTTP_ADDRESS: `${serverHost}:${serverPort}`,
          PHOTO_DIRECTORY: path.join(ROOT_DIRECTORY, 'server/photos'),
          REDIS_URL: redisUrl,
        },
      },
      { name: 'mail', command: `"${inbox.command}" ${inbox.args.join(' ')}` },
      {
        name: 'metro',
        command: `react-native start --port ${metroPort} --no-interactive`,
      },
      {
        name: 'preview',
        command: `vite --config dev/vite.config.mts --host 127.0.0.1 --port ${previewPort} --strictPort --logLevel warn`,
        env: { SERVER_URL: serverUrl },
      },
    ],
    {
      cwd: ROOT_DIRECTORY,
      killOthersOn: ['success', 'failure'],
      prefixColors: ['auto'],
    },
  );
}

function printSummary(): void {
  console.log(`
Daymark is running. Press Ctrl-C to stop.

  Preview        ${previewUrl}
  Server         ${serverUrl}
  Mail inbox     ${inbox.webUrl}
  Metro          ${metroUrl} (npm run android, npm run ios)

  Administrator  ${DEMO_ADMIN.email} / ${DEMO_ADMIN.password}
  Employee       ${DEMO_EMPLOYEE.email} / ${DEMO_EMPLOYEE.password}
  Station        pair it from the administrator's Devices tab,
                 then use a code from 1001 to 1048 with PIN ${DEMO_PIN}
`);
}

async function runDev(): Promise<void> {
  const databaseUrl = getDevDatabaseUrl();
  await checkPrerequisites(databaseUrl);
  console.log('Building the server…');
  await buildServer();

  const { commands, result } = startProcesses(databaseUrl);
  const hasExited = () => commands.some(command => command.exited);
  result.catch(() => (process.exitCode = 1));
  try {
    await waitForUrl(`${serverUrl}/healthz`, hasExited);
    await loadDemoOnce(new ApiClient(serverUrl), databaseUrl);
    await waitForUrl(`${metroUrl}/status`, hasExited);
    await waitForUrl(previewUrl, hasExited);
    await waitForUrl(inbox.webUrl, hasExited);
  } catch (error) {
    commands.forEach(command => command.kill());
    throw error;
  }
  printSummary();
}

runDev().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
