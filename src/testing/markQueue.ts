import { MarkQueue } from '../services/marks/mark-queue';
import { QueueStore } from '../services/marks/queue-store';
import { createFakeAdapters } from './fakeAdapters';
import { createMarkServer, createNewMark } from './markServer';

/** Starts a queue that uploads to `server`. Needs Jest's fake timers. */
export async function startQueue({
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

  async function recordMark(index, overrides) {
    const mark = createNewMark(index, overrides);
    const photoUri = await adapters.files.writeCacheFile(
      `${index}.jpg`,
      `photo ${index}`,
    );
    return queue.recordMark(mark, photoUri, null);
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

export function rejectAfter(delayMs, error) {
  return () =>
    new Promise((_resolve, reject) => setTimeout(reject, delayMs, error));
}
