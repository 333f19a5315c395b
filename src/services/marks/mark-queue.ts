import type { PlatformAdapters, Unsubscribe } from '../../platform/types';
import type { Mark } from '../../redux/api';
import { createSerialTask } from '../../utils/createSerialTask';
import { ObservableValue } from '../../utils/observableValue';
import {
  isDuplicateMark,
  type MarkHistory,
  type MarkType,
  type ResolvedMark,
} from './mark-rules';
import type {
  NewMark,
  QueueCounts,
  QueuedMark,
  QueueStore,
} from './queue-store';
import { getStorageErrorCode } from './storage-error';
import { uploadMark, type SendRequest, type UploadResult } from './upload-mark';

export const confirmationTimeoutMs = 2_000;
export const initialRetryDelayMs = 2_000;
export const maxRetryDelayMs = 60_000;

export interface QueueStatus extends QueueCounts {
  /** There is no network, or the latest upload did not get through. */
  isOffline: boolean;
}

export type MarkOutcome =
  | { kind: 'confirmed'; type: MarkType; at: string; isQueued: boolean }
  /** `code` is the server's error code, `storage_full` or `storage_failed`. */
  | { kind: 'refused'; code: string };

export interface MarkQueueOptions {
  /** `org:<id>` on a station, `user:<id>` on an employee's own phone. */
  ownerKey: string;
  store: QueueStore;
  platform: Pick<PlatformAdapters, 'files' | 'network' | 'crashReporter'>;
  sendRequest: SendRequest;
  /** Runs before the stored mark leaves the queue. */
  onMarkStored?(mark: Mark): void;
}

type AnswerListener = (result: UploadResult) => void;

/** One owner's marks: written to disk first, then uploaded in order, one at a time. */
export class MarkQueue {
  readonly status = new ObservableValue<QueueStatus>({
    queuedCount: 0,
    setAsideCount: 0,
    isOffline: false,
  });

  /** Marks whose person still waits for the answer. Any other mark is sent as offline. */
  private readonly unconfirmedMarks = new Map<string, AnswerListener>();
  private unsubscribeFromNetwork?: Unsubscribe;
  private isStarted = false;
  private isConnected = true;
  private failedFlushCount = 0;
  private retryTimer?: ReturnType<typeof setTimeout>;

  constructor(private readonly options: MarkQueueOptions) {}

  start(): void {
    if (this.isStarted) {
      return;
    }
    this.isStarted = true;
    this.unsubscribeFromNetwork = this.options.platform.network.subscribe(
      isConnected => {
        this.isConnected = isConnected;
        this.failedFlushCount = 0;
        void this.flush();
      },
    );
  }

  /** Stops after the upload in progress. The marks stay on disk. */
  stop(): void {
    this.isStarted = false;
    this.unsubscribeFromNetwork?.();
    clearTimeout(this.retryTimer);
  }

  /** Uploads until the queue is empty or an upload fails. Never rejects. */
  flush = createSerialTask(async () => {
    clearTimeout(this.retryTimer);
    const isBlocked = await this.uploadQueuedMarks().catch(error => {
      this.options.platform.crashReporter.captureError(error);
      return true;
    });
    this.failedFlushCount = isBlocked ? this.failedFlushCount + 1 : 0;
    await this.refreshStatus();
    if (isBlocked && this.isStarted) {
      this.scheduleRetry();
    }
  });

  /** Sends every mark now, the set-aside ones included. */
  async retryAllMarks(): Promise<void> {
    await this.options.store.requeueSetAsideMarks(this.options.ownerKey);
    await this.flush();
  }

  countMarks(): Promise<QueueCounts> {
    return this.options.store.countMarks(this.options.ownerKey);
  }

  /** Set-aside marks first, then the newest. */
  listLatestMarks(limit: number): Promise<QueuedMark[]> {
    return this.options.store.listLatestMarks(this.options.ownerKey, limit);
  }

  async getMarkHistory(
    employeeId: string,
    lastStoredMark: ResolvedMark | null,
  ): Promise<MarkHistory> {
    const { store, ownerKey } = this.options;
    const marks = await store.listEmployeeMarks(ownerKey, employeeId);
    const queuedMarks = marks.map(({ at, type, typeOverridden }) => ({
      at,
      chosenType: typeOverridden ? type : undefined,
    }));
    return { lastStoredMark, queuedMarks };
  }

  /**
   * Stores `mark`, consumes the file at `photoUri`, and resolves to what the person
   * is told. A confirmed mark is on disk or on the server. Never rejects.
   */
  async recordMark(
    mark: NewMark,
    photoUri: string,
    lastStoredMark: ResolvedMark | null,
  ): Promise<MarkOutcome> {
    const { store, ownerKey, platform } = this.options;
    try {
      const history = await this.getMarkHistory(
        mark.employeeId,
        lastStoredMark,
      );
      if (isDuplicateMark(history, mark.at)) {
        return { kind: 'refused', code: 'already_marked' };
      }
      const { queuedCount } = await this.countMarks();
      // Registered before the insert, because a running flush may pick the mark up at once.
      const answer =
        this.isConnected && queuedCount === 0
          ? new Promise<UploadResult>(resolve =>
              this.unconfirmedMarks.set(mark.id, resolve),
            )
          : undefined;
      await store.insertMark(ownerKey, mark, photoUri);
      void this.flush();
      return getOutcome(
        mark,
        answer && (await this.waitForAnswer(mark.id, answer)),
      );
    } catch (error) {
      this.unconfirmedMarks.delete(mark.id);
      platform.crashReporter.captureError(error);
      return { kind: 'refused', code: getStorageErrorCode(error) };
    } finally {
      await platform.files.deleteFile(photoUri).catch(() => undefined);
      await this.refreshStatus();
    }
  }

  private waitForAnswer(
    markId: string,
    answer: Promise<UploadResult>,
  ): Promise<UploadResult> {
    const timer = setTimeout(
      () => this.takeListener(markId)?.({ kind: 'failed', code: 'timeout' }),
      confirmationTimeoutMs,
    );
    return answer.finally(() => clearTimeout(timer));
  }

  /** The answer and the timeout compete for the listener; only the first gets it. */
  private takeListener(markId: string): AnswerListener | undefined {
    const listener = this.unconfirmedMarks.get(markId);
    this.unconfirmedMarks.delete(markId);
    return listener;
  }

  /** Resolves to whether a mark must wait for a retry. */
  private async uploadQueuedMarks(): Promise<boolean> {
    const { store, ownerKey } = this.options;
    while (this.isStarted && this.isConnected) {
      const mark = await store.findNextMark(ownerKey);
      if (!mark) {
        break;
      }
      if (!(await this.sendMark(mark))) {
        return true;
      }
      this.failedFlushCount = 0;
      await this.refreshStatus();
    }
    return false;
  }

  /** Resolves to whether the queue can continue. */
  private async sendMark(mark: QueuedMark): Promise<boolean> {
    const { store, platform, sendRequest, onMarkStored } = this.options;
    await store.restorePhoto(mark);
    const isOffline = !this.unconfirmedMarks.has(mark.id);
    const result = await uploadMark(
      mark,
      isOffline,
      sendRequest,
      platform.files,
    );
    const listener = this.takeListener(mark.id);
    try {
      if (result.kind === 'stored') {
        onMarkStored?.(result.mark);
        await store.deleteMark(mark);
        return true;
      }
      const isRefusedBeforeConfirmation = listener && result.kind !== 'failed';
      if (isRefusedBeforeConfirmation || result.code === 'already_marked') {
        await store.deleteMark(mark);
        return true;
      }
      platform.crashReporter.addSyncBreadcrumb({
        code: result.code,
        attemptCount: mark.attempts + 1,
      });
      await store.incrementAttempts(mark.id);
      // A confirmed mark that was refused as online is sent again as offline.
      if (result.kind === 'refused' && isOffline) {
        await store.setMarkAside(mark.id, result.code);
      }
      return result.kind === 'refused';
    } finally {
      listener?.(result);
    }
  }

  private scheduleRetry(): void {
    const delayMs = Math.min(
      initialRetryDelayMs * 2 ** (this.failedFlushCount - 1),
      maxRetryDelayMs,
    );
    // Jitter spreads the uploads of all stations after an outage.
    const jitteredDelayMs = delayMs * (0.5 + Math.random() / 2);
    this.retryTimer = setTimeout(this.flush, jitteredDelayMs);
  }

  /** Keeps the previous counts when the database cannot be read. */
  private async refreshStatus(): Promise<void> {
    const { queuedCount, setAsideCount } = await this.countMarks().catch(() =>
      this.status.getValue(),
    );
    const isOffline = !this.isConnected || this.failedFlushCount > 0;
    this.status.setValue({ queuedCount, setAsideCount, isOffline });
  }
}

function getOutcome(mark: NewMark, answer?: UploadResult): MarkOutcome {
  if (!answer || answer.kind === 'failed') {
    return { kind: 'confirmed', type: mark.type, at: mark.at, isQueued: true };
  }
  if (answer.kind === 'stored') {
    const { type } = answer.mark;
    return { kind: 'confirmed', type, at: mark.at, isQueued: false };
  }
  return { kind: 'refused', code: answer.code };
}
