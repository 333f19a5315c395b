import type { KeyValueStorage, MonotonicClock } from '../../platform/types';
import { normalizeCode } from './roster';

const maxFailedAttemptCount = 5;
export const lockoutDurationMs = 5 * 60_000;
const checkpointIntervalMs = 5_000;

const locksKey = 'locks';

interface Failures {
  count: number;
  /** The PIN that was missed, or null for an unknown code. A new PIN clears the failures. */
  pinHash: string | null;
}

/**
 * Locks a code after five wrong PINs. The wall clock can be changed, so a lock runs
 * on the monotonic clock, and its remaining time is saved for the next process.
 */
export class PinLockout {
  /** The monotonic time at which each locked code is released. */
  private readonly deadlines = new Map<string, number>();
  private checkpointTimer?: ReturnType<typeof setTimeout>;

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly clock: MonotonicClock,
  ) {
    const locks: [string, number][] = JSON.parse(
      storage.getString(locksKey) ?? '[]',
    );
    for (const [code, remainingMs] of locks) {
      this.deadlines.set(code, clock.getElapsedMs() + remainingMs);
    }
    if (locks.length > 0) {
      this.scheduleCheckpoint();
    }
  }

  /** Zero when `code` is not locked. */
  getRemainingMs(code: string, pinHash: string | null): number {
    if (this.getFailedAttemptCount(code, pinHash) < maxFailedAttemptCount) {
      return 0;
    }
    const deadline = this.deadlines.get(normalizeCode(code)) ?? 0;
    return Math.max(0, deadline - this.clock.getElapsedMs());
  }

  /** For a code that is not locked. Returns the attempts left; at zero it is locked. */
  recordFailure(code: string, pinHash: string | null): number {
    // A full count belongs to a lock that has expired.
    const count =
      (this.getFailedAttemptCount(code, pinHash) % maxFailedAttemptCount) + 1;
    if (count === maxFailedAttemptCount) {
      const deadline = this.clock.getElapsedMs() + lockoutDurationMs;
      this.deadlines.set(normalizeCode(code), deadline);
      this.saveLocks();
    }
    const failures: Failures = { count, pinHash };
    this.storage.setString(getFailuresKey(code), JSON.stringify(failures));
    return maxFailedAttemptCount - count;
  }

  clearFailures(code: string): void {
    this.storage.remove(getFailuresKey(code));
  }

  stop(): void {
    clearTimeout(this.checkpointTimer);
  }

  private getFailedAttemptCount(code: string, pinHash: string | null): number {
    const json = this.storage.getString(getFailuresKey(code));
    const failures: Failures | undefined = json && JSON.parse(json);
    return failures?.pinHash === pinHash ? failures.count : 0;
  }

  private saveLocks(): void {
    const nowMs = this.clock.getElapsedMs();
    const locks = [...this.deadlines]
      .map(([code, deadline]) => [code, deadline - nowMs] as const)
      .filter(([, remainingMs]) => remainingMs > 0);
    this.storage.setString(locksKey, JSON.stringify(locks));
    if (locks.length > 0) {
      this.scheduleCheckpoint();
    }
  }

  private scheduleCheckpoint(): void {
    clearTimeout(this.checkpointTimer);
    this.checkpointTimer = setTimeout(
      () => this.saveLocks(),
      checkpointIntervalMs,
    );
  }
}

function getFailuresKey(code: string): string {
  return `failures:${normalizeCode(code)}`;
}
