import { createFakeAdapters } from '../../testing/fakeAdapters';
import {
  createMarkServer,
  createNewMark,
  invalidMarkError,
} from '../../testing/markServer';
import { createApiError, createNetworkError } from '../../testing/mockApi';
import {
  confirmationTimeoutMs,
  initialRetryDelayMs,
  MarkQueue,
} from './mark-queue';
import { QueueStore } from './queue-store';

const notAllowedError = createApiError(403, 'employee_not_allowed');

async function startQueue({
  server = createMarkServer(),
  adapters = createFakeAdapters(),
  ownerKey = 'org:org-1',
} = {}) {
  const sendRequest = jest.fn(async request => server.receiveMark(request));
  const store = new QueueStore(adapters);
  const queue = new MarkQueue({
    ownerKey,
    store,
    platform: adapters,
    sendRequest,
  });
  queue.start();
  await queue.flush();

  function recordMark(index, overrides) {
    const mark = createNewMark(index, overrides);
    return queue.recordMark(mark, `file:///cache/${index}.jpg`, null);
  }

  async function recordOfflineMarks(markCount) {
    adapters.network.setConnected(false);
    for (let index = 1; index <= markCount; index += 1) {
      await recordMark(index);
    }
  }

  async function reconnectNetwork() {
    adapters.network.setConnected(true);
    await jest.advanceTimersByTimeAsync(0);
  }

  return {
    queue,
    server,
    adapters,
    sendRequest,
    recordMark,
    recordOfflineMarks,
    reconnectNetwork,
    listStoredIds: () => server.listMarks().map(mark => mark.id),
  };
}

function rejectAfter(delayMs, error) {
  return () =>
    new Promise((_resolve, reject) => setTimeout(reject, delayMs, error));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('confirmation', () => {
  it("shows the server's type when it answers in time", async () => {
    const { sendRequest, recordMark } = await startQueue();
    sendRequest.mockResolvedValue({ id: 'mark-1', type: 'out' });

    expect(await recordMark(1, { type: 'in' })).toMatchObject({
      kind: 'confirmed',
      type: 'out',
      isQueued: false,
    });
  });

  it('sends a mark as online while its person waits', async () => {
    const { server, recordMark } = await startQueue();

    await recordMark(1);

    expect(server.listMarks()).toMatchObject([{ offline: false }]);
  });

  it('uses its own result after two seconds', async () => {
    const { sendRequest, recordMark } = await startQueue();
    sendRequest.mockReturnValue(new Promise(() => {}));

    const outcome = recordMark(1);
    await jest.advanceTimersByTimeAsync(confirmationTimeoutMs);

    expect(await outcome).toMatchObject({ kind: 'confirmed', isQueued: true });
  });

  it('does not wait behind a backlog', async () => {
    const context = await startQueue();
    await context.recordOfflineMarks(1);
    context.sendRequest.mockReturnValue(new Promise(() => {}));
    await context.reconnectNetwork();

    expect(await context.recordMark(2)).toMatchObject({ isQueued: true });
  });

  it('removes a mark that is refused before its confirmation', async () => {
    const server = createMarkServer(() => notAllowedError);
    const { queue, recordMark } = await startQueue({ server });

    expect(await recordMark(1)).toEqual({
      kind: 'refused',
      code: 'employee_not_allowed',
    });
    expect(await queue.listLatestMarks(10)).toEqual([]);
  });

  it('sends a mark again as offline when it is refused after its confirmation', async () => {
    const { server, sendRequest, recordMark } = await startQueue();
    sendRequest.mockImplementationOnce(rejectAfter(5_000, notAllowedError));

    const outcome = recordMark(1);
    await jest.advanceTimersByTimeAsync(5_000);

    expect(await outcome).toMatchObject({ kind: 'confirmed' });
    expect(server.listMarks()).toMatchObject([{ id: 'mark-1', offline: true }]);
  });

  it('refuses a duplicate of a queued mark', async () => {
    const { recordMark, recordOfflineMarks } = await startQueue();
    await recordOfflineMarks(1);

    expect(await recordMark(2, { employeeId: 'employee-1' })).toEqual({
      kind: 'refused',
      code: 'already_marked',
    });
  });

  it('queues a mark that meets a 401 while its person waits', async () => {
    const { sendRequest, recordMark } = await startQueue();
    sendRequest.mockRejectedValue(createApiError(401, 'unauthenticated'));

    expect(await recordMark(1)).toMatchObject({
      kind: 'confirmed',
      isQueued: true,
    });
  });

  it('confirms nothing when the disk is full', async () => {
    const { adapters, sendRequest, recordMark } = await startQueue();
    jest
      .spyOn(adapters.files, 'moveToDocuments')
      .mockRejectedValue(new Error('ENOSPC'));

    expect(await recordMark(1)).toEqual({
      kind: 'refused',
      code: 'storage_full',
    });
    expect(sendRequest).not.toHaveBeenCalled();
  });
});

describe('sync', () => {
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
    [
      "a proxy's 403",
      rejectAfter(0, createApiError(403, 'unexpected_response')),
    ],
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
    const server = createMarkServer(() =>
      createApiError(409, 'already_marked'),
    );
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

  it('sets aside a mark whose photo is gone', async () => {
    const context = await startQueue();
    await context.recordOfflineMarks(1);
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
});
