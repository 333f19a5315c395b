import { rejectAfter, startQueue } from '../../testing/markQueue';
import { createMarkServer } from '../../testing/markServer';
import { createApiError } from '../../testing/mockApi';
import { confirmationTimeoutMs } from './mark-queue';

const notAllowedError = createApiError(403, 'employee_not_allowed');

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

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
