import * as Sentry from '@sentry/react-native';
import { createCrashReporter } from './crashReporter';

// The real SDK runs here. Without its native module it sends through fetch.
const DSN = 'https://public@sentry.example.com/1';
const PIN = '739154';

const fetchMock = jest.fn();

async function readSentPayloads(): Promise<string> {
  await Sentry.flush();
  return fetchMock.mock.calls.map(([, request]) => request.body).join('\n');
}

async function readSentEvent(): Promise<Sentry.ErrorEvent> {
  const [_envelopeHeader, _itemHeader, event] = (
    await readSentPayloads()
  ).split('\n');
  return JSON.parse(event);
}

beforeEach(() => {
  fetchMock.mockReset().mockResolvedValue(new Response());
  jest.replaceProperty(globalThis, '__DEV__', false);
  jest.spyOn(globalThis, 'fetch').mockImplementation(fetchMock);
  Sentry.getIsolationScope().clear();
  Sentry.getCurrentScope().setClient(undefined);
});

afterEach(() => Sentry.close());

it('does not start Sentry without a DSN', () => {
  createCrashReporter('').captureError(new Error('render failed'));

  expect(Sentry.getClient()).toBeUndefined();
});

it('sends an error with the preceding sync failures', async () => {
  const reporter = createCrashReporter(DSN);

  reporter.addSyncBreadcrumb({ code: 'timeout', attemptCount: 3 });
  reporter.captureError(new TypeError('render failed'));

  expect(await readSentEvent()).toMatchObject({
    exception: { values: [{ type: 'TypeError', value: 'render failed' }] },
    breadcrumbs: [
      { category: 'sync', data: { code: 'timeout', attemptCount: 3 } },
    ],
  });
});

it('sends no digit of a PIN that was entered before a crash', async () => {
  const reporter = createCrashReporter(DSN);

  for (const digit of PIN) {
    Sentry.addBreadcrumb({ category: 'touch', message: `Key ${digit}` });
  }
  reporter.captureError(new Error(`invalid pin ${PIN}, last key 4`));

  const event = await readSentEvent();
  expect(event.breadcrumbs).toBeUndefined();
  expect(event.exception?.values?.[0].value).toBe('invalid pin #, last key #');
});

it('removes breadcrumbs that bypass beforeBreadcrumb', async () => {
  const reporter = createCrashReporter(DSN);

  Sentry.getIsolationScope().addBreadcrumb({
    category: 'ui.click',
    message: '7',
  });
  reporter.captureError(new Error('render failed'));

  expect((await readSentEvent()).breadcrumbs).toEqual([]);
});

it('omits the properties of a thrown object', async () => {
  createCrashReporter(DSN).captureError({ password: 'correct horse' });

  const payloads = await readSentPayloads();
  expect(payloads).toContain('"exception"');
  expect(payloads).not.toContain('correct horse');
});

it('redacts photo data that an error message quotes', async () => {
  const photoData = '/9j/4AAQSkZJRgAB'.repeat(20);

  createCrashReporter(DSN).captureError(new Error(`decode ${photoData}`));

  const event = await readSentEvent();
  expect(event.exception?.values?.[0].value).toBe('decode [data]');
});

it('enables no recording of the screen, touches or requests', () => {
  createCrashReporter(DSN);

  const options = Sentry.getClient()?.getOptions();
  expect(options).toMatchObject({
    enableAutoBreadcrumbTracking: false,
    enableNetworkBreadcrumbs: false,
    enableUserInteractionBreadcrumbs: false,
  });
  expect(Object.keys(options ?? {}).join()).not.toMatch(
    /screenshot|viewHierarchy|replay/i,
  );
});

it('ignores an unreachable Sentry', async () => {
  fetchMock.mockRejectedValue(new TypeError('Network request failed'));

  createCrashReporter(DSN).captureError(new Error('render failed'));

  await expect(Sentry.flush()).resolves.toBe(true);
  expect(fetchMock).toHaveBeenCalledTimes(1);
});
