import type { RandomSource } from '../../platform/types';
import type { RosterEmployee } from '../../redux/api';
import type { MarkOutcome, MarkQueue } from '../marks/mark-queue';
import {
  isDuplicateMark,
  resolveNextType,
  type MarkChoice,
  type MarkType,
  type WorkdayRules,
} from '../marks/mark-rules';
import type { LockoutReports } from './lockout-reports';
import { lockoutDurationMs, type PinLockout } from './pin-lockout';
import { computePinHash, computePinProof } from './pin-proof';
import type { Roster } from './roster';
import type { StationApi } from './station-api';
import type { StationBinding } from './station-binding';
import type { StationSync } from './station-sync';

/** An active employee who has entered their PIN. */
export interface VerifiedEmployee {
  id: string;
  name: string;
  pinProof: string;
}

export type PinResult =
  | { kind: 'accepted'; employee: VerifiedEmployee }
  | { kind: 'wrong'; remainingAttemptCount: number }
  | { kind: 'locked'; remainingMs: number }
  | { kind: 'not_allowed' };

export interface NextMark {
  type: MarkType;
  isDuplicate: boolean;
}

export interface StationClockingOptions {
  deviceId: string;
  random: RandomSource;
  binding: StationBinding;
  api: StationApi;
  sync: StationSync;
  roster: Roster;
  queue: MarkQueue;
  lockout: PinLockout;
  lockoutReports: LockoutReports;
}

/** What an employee does at a station. Only `changePin` needs a connection. */
export class StationClocking {
  constructor(private readonly options: StationClockingOptions) {}

  /** Zero when `code` is not locked. */
  getLockoutRemainingMs(code: string): number {
    const { roster, lockout } = this.options;
    const pinHash = roster.findByCode(code)?.pinHash ?? null;
    return lockout.getRemainingMs(code, pinHash);
  }

  /** An unknown code gives the same results as a wrong PIN. */
  async verifyPin(code: string, pin: string): Promise<PinResult> {
    const { roster, sync } = this.options;
    // Checked before the refresh, so that ending the app during it still costs an attempt.
    const result = this.checkPin(code, pin);
    if (result.kind === 'accepted') {
      return result;
    }
    const checkedPinHash = roster.findByCode(code)?.pinHash;
    await sync.refreshRosterBriefly();
    const hasPinChanged = roster.findByCode(code)?.pinHash !== checkedPinHash;
    return hasPinChanged || result.kind === 'not_allowed'
      ? this.checkPin(code, pin)
      : result;
  }

  async getNextMark(
    employeeId: string,
    rules: WorkdayRules,
  ): Promise<NextMark> {
    const history = await this.options.queue.getMarkHistory(
      employeeId,
      this.findLastMark(employeeId),
    );
    const at = new Date().toISOString();
    return {
      type: resolveNextType(history, at, rules),
      isDuplicate: isDuplicateMark(history, at),
    };
  }

  recordMark(
    employee: VerifiedEmployee,
    choice: MarkChoice,
    photoUri: string,
  ): Promise<MarkOutcome> {
    const { queue, random, deviceId } = this.options;
    const mark = {
      ...choice,
      id: random.createUuid(),
      employeeId: employee.id,
      employeeName: employee.name,
      at: new Date().toISOString(),
      faceCount: 1,
      pinProof: employee.pinProof,
      deviceId,
    };
    return queue.recordMark(mark, photoUri, this.findLastMark(employee.id));
  }

  async changePin(employee: VerifiedEmployee, newPin: string): Promise<void> {
    const { id: employeeId, pinProof } = employee;
    await this.options.api.changePin({ employeeId, pinProof, newPin });
    await this.options.sync.refreshRosterBriefly();
  }

  private findLastMark(employeeId: string): RosterEmployee['lastMark'] {
    return this.options.roster.findById(employeeId)?.lastMark ?? null;
  }

  private checkPin(code: string, pin: string): PinResult {
    const { roster, lockout } = this.options;
    const remainingMs = this.getLockoutRemainingMs(code);
    if (remainingMs > 0) {
      return { kind: 'locked', remainingMs };
    }
    const match = this.matchPin(code, pin);
    if (!match) {
      return this.recordWrongPin(code, roster.findByCode(code));
    }
    lockout.clearFailures(code);
    const { id, name, status } = match.employee;
    return status === 'active'
      ? { kind: 'accepted', employee: { id, name, pinProof: match.pinProof } }
      : { kind: 'not_allowed' };
  }

  private matchPin(
    code: string,
    pin: string,
  ): { employee: RosterEmployee; pinProof: string } | undefined {
    const employee = this.options.roster.findByCode(code);
    const pinKey = this.options.binding.getSecrets()?.pinKey;
    if (!employee || !pinKey) {
      return undefined;
    }
    const pinProof = computePinProof(pinKey, employee.id, pin);
    return computePinHash(pinProof) === employee.pinHash
      ? { employee, pinProof }
      : undefined;
  }

  private recordWrongPin(code: string, employee?: RosterEmployee): PinResult {
    const { lockout, lockoutReports, random, sync } = this.options;
    const remainingAttemptCount = lockout.recordFailure(
      code,
      employee?.pinHash ?? null,
    );
    if (remainingAttemptCount > 0) {
      return { kind: 'wrong', remainingAttemptCount };
    }
    lockoutReports.addReport({
      id: random.createUuid(),
      employeeId: employee?.id,
      lockedAt: new Date().toISOString(),
    });
    void sync.synchronize();
    return { kind: 'locked', remainingMs: lockoutDurationMs };
  }
}
