import { createFakeKeyValueStorage } from '../../testing/fakeAdapters';
import { lockoutDurationMs, PinLockout } from './pin-lockout';

/** Each call is a new process, whose monotonic clock starts at zero. */
function createLockout(storage = createFakeKeyValueStorage()) {
  const originMs = performance.now();
  const clock = { getElapsedMs: () => performance.now() - originMs };
  return new PinLockout(storage, clock);
}

function recordFailures(lockout, count, code = 'a1') {
  return Array.from({ length: count }, () =>
    lockout.recordFailure(code, 'hash'),
  );
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('counts down the attempts and locks at the fifth wrong PIN', () => {
  const lockout = createLockout();

  expect(recordFailures(lockout, 5)).toEqual([4, 3, 2, 1, 0]);
  expect(lockout.getRemainingMs('a1', 'hash')).toBe(lockoutDurationMs);
});

it('locks a code in any letter case, and no other code', () => {
  const lockout = createLockout();

  recordFailures(lockout, 5);

  expect(lockout.getRemainingMs('A1', 'hash')).toBe(lockoutDurationMs);
  expect(lockout.getRemainingMs('a2', 'hash')).toBe(0);
});

it('gives five new attempts after five minutes', () => {
  const lockout = createLockout();
  recordFailures(lockout, 5);

  jest.advanceTimersByTime(lockoutDurationMs);

  expect(lockout.getRemainingMs('a1', 'hash')).toBe(0);
  expect(lockout.recordFailure('a1', 'hash')).toBe(4);
});

it('ignores a change of the wall clock', () => {
  const lockout = createLockout();
  recordFailures(lockout, 5);

  jest.setSystemTime(Date.now() + 2 * lockoutDurationMs);

  expect(lockout.getRemainingMs('a1', 'hash')).toBe(lockoutDurationMs);
});

it('keeps the remaining time across a restart', () => {
  const storage = createFakeKeyValueStorage();
  recordFailures(createLockout(storage), 5);
  jest.advanceTimersByTime(60_000);

  expect(createLockout(storage).getRemainingMs('a1', 'hash')).toBe(240_000);
});

it('keeps the count of wrong PINs across a restart', () => {
  const storage = createFakeKeyValueStorage();
  recordFailures(createLockout(storage), 3);

  expect(createLockout(storage).recordFailure('a1', 'hash')).toBe(1);
});

it('does not revive an expired lock at a restart', () => {
  const storage = createFakeKeyValueStorage();
  recordFailures(createLockout(storage), 5);
  jest.advanceTimersByTime(lockoutDurationMs);

  expect(createLockout(storage).getRemainingMs('a1', 'hash')).toBe(0);
});

it('is cleared by a PIN reset', () => {
  const lockout = createLockout();
  recordFailures(lockout, 5);

  expect(lockout.getRemainingMs('a1', 'new-hash')).toBe(0);
});
