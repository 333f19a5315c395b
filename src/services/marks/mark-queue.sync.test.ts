import { rejectAfter, startQueue } from '../../testing/markQueue';
import { createMarkServer, invalidMarkError } from '../../testing/markServer';
import { createApiError, createNetworkError } from '../../testing/mockApi';
import { initialRetryDelayMs } from './mark-queue';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('reports the queued marks while offline', async () => {
  const { queue, recordOfflineMarks } = await startQueue();

  await recordOfflineMarks(2);

  expect(queue.status.getValue()).toMatchObject({
    isOffline: true,
    queuedCount: 2,
  });
});

it('uploads in order on reconnection', async () => {
  const context = await startQueue();
  await context.recordOfflineMarks(3);

  await context.reconnectNetwork();

  expect(context.listStoredIds()).toEqual(['mark-1', 'mark-2', 'mark-3']);
});

it('deletes the photo of a stored mark', async () => {
  const { adapters, recordMark } = await startQueue();

  await recordMark(1);

  expect(await adapters.files.listDocuments('queued-photos')).toEqual([]);
});

it('doubles the delay after each failure', async () => {
  const { sendRequest, recordMark } = await startQueue();
  jest.spyOn(Math, 'random').mockReturnValue(1);
  const startMs = Date.now();
  const attemptTimesMs = [];
  sendRequest.mockImplementation(async () => {
    attemptTimesMs.push(Date.now() - startMs);
    throw createNetworkError();
  });

  await recordMark(1);
  await jest.advanceTimersByTimeAsync(7 * initialRetryDelayMs);

  expect(attemptTimesMs).toEqual([0, 2_000, 6_000, 14_000]);
  jest.mocked(Math.random).mockRestore();
});

it.each([
  ["a captive portal's 200", async () => ({ success: true })],
  ["a proxy's 403", rejectAfter(0, createApiError(403, 'unexpected_response'))],
  [
    'a truncated body',
    rejectAfter(0, createApiError(400, 'malformed_request')),
  ],
  ['a 500', rejectAfter(0, createApiError(500, 'internal_error'))],
  ['a rate limit', rejectAfter(0, createApiError(429, 'rate_limited'))],
  [
    'a disabled station',
    rejectAfter(0, createApiError(403, 'station_disabled')),
  ],
])('keeps a confirmed mark queued after %s', async (_name, answerRequest) => {
  const context = await startQueue();
  await context.recordOfflineMarks(1);
  context.sendRequest.mockImplementation(answerRequest);

  await context.reconnectNetwork();

  expect(await context.queue.listLatestMarks(10)).toMatchObject([
    { id: 'mark-1', attempts: 1, rejectionCode: null },
  ]);
});

it('drops a mark that the server has as a duplicate', async () => {
  const server = createMarkServer(() => createApiError(409, 'already_marked'));
  const context = await startQueue({ server });
  await context.recordOfflineMarks(1);

  await context.reconnectNetwork();

  expect(await context.queue.listLatestMarks(10)).toEqual([]);
});

it('sets an invalid mark aside and sends the next', async () => {
  const server = createMarkServer(
    ({ id }) => id === 'mark-1' && invalidMarkError,
  );
  const context = await startQueue({ server });
  await context.recordOfflineMarks(2);

  await context.reconnectNetwork();

  expect(context.listStoredIds()).toEqual(['mark-2']);
  expect(await context.queue.listLatestMarks(10)).toMatchObject([
    { id: 'mark-1', rejectionCode: 'validation_failed' },
  ]);
});

it.each([
  ['deleted', (files, path) => files.deleteFile(files.getDocumentUri(path))],
  ['emptied', (files, path) => files.writeDocument(path, '')],
])(
  'sends the whole photo after a power loss has %s its file',
  async (_name, damageFile) => {
    const context = await startQueue();
    await context.recordOfflineMarks(1);
    const { files } = context.adapters;
    await damageFile(files, 'queued-photos/mark-1.jpg');
    const sentPhotos = [];
    context.sendRequest.mockImplementation(async request => {
      sentPhotos.push(await files.readText(request.form.files.photo.uri));
      return context.server.receiveMark(request);
    });

    await context.reconnectNetwork();

    expect(sentPhotos).toEqual(['photo 1']);
  },
);

it('sets aside a mark whose photo is gone and has no copy', async () => {
  const context = await startQueue();
  await context.recordOfflineMarks(1);
  const database = await context.adapters.openQueueDatabase();
  await database.run('UPDATE queued_marks SET photo_base64 = NULL');
  const { files } = context.adapters;
  await files.deleteFile(files.getDocumentUri('queued-photos/mark-1.jpg'));

  await context.reconnectNetwork();

  expect(await context.queue.listLatestMarks(10)).toMatchObject([
    { rejectionCode: 'photo_missing' },
  ]);
});

it('sends a set-aside mark again on request', async () => {
  const context = await startQueue();
  await context.recordOfflineMarks(1);
  context.sendRequest.mockRejectedValueOnce(invalidMarkError);
  await context.reconnectNetwork();

  await context.queue.retryAllMarks();

  expect(context.listStoredIds()).toEqual(['mark-1']);
});

it("never sends another owner's marks", async () => {
  const { queue, adapters, recordOfflineMarks } = await startQueue();
  await recordOfflineMarks(1);
  queue.stop();
  adapters.network.setConnected(true);

  const { sendRequest } = await startQueue({
    adapters,
    ownerKey: 'org:org-2',
  });

  expect(sendRequest).not.toHaveBeenCalled();
  expect(await queue.countMarks()).toMatchObject({ queuedCount: 1 });
});
