import type { PlatformAdapters } from '../../platform/types';
import type { HttpClient } from '../http';
import { MarkQueue } from '../marks/mark-queue';
import type { QueueStore } from '../marks/queue-store';
import type { RealtimeClient } from '../realtime/realtime-client';
import { LockoutReports } from './lockout-reports';
import { PinLockout } from './pin-lockout';
import { Roster } from './roster';
import { StationApi } from './station-api';
import type {
  StationBinding,
  StationProfile,
  StationSecrets,
} from './station-binding';
import { StationClocking } from './station-clocking';
import { StationSync } from './station-sync';

export interface StationDependencies {
  platform: PlatformAdapters;
  http: HttpClient;
  realtime: RealtimeClient;
  queueStore: QueueStore;
}

/** The services of one pairing, from its start to its revocation. */
export class StationSession {
  readonly api: StationApi;
  readonly queue: MarkQueue;
  readonly sync: StationSync;
  readonly clocking: StationClocking;
  private readonly lockout: PinLockout;
  private readonly realtime: RealtimeClient;
  private isSocketOpen = false;

  constructor(
    { platform, http, realtime, queueStore }: StationDependencies,
    binding: StationBinding,
    { deviceId, orgId }: StationProfile,
    private readonly secrets: StationSecrets,
  ) {
    const storage = binding.openStorage(deviceId, secrets);
    const roster = new Roster(storage);
    const lockoutReports = new LockoutReports(storage);
    const lockout = new PinLockout(storage, platform.monotonicClock);
    const api = new StationApi(http, secrets.deviceToken, status =>
      binding.applyStatus(deviceId, status),
    );
    const queue = new MarkQueue({
      ownerKey: `org:${orgId}`,
      store: queueStore,
      platform,
      sendRequest: api.sendRequest,
      onMarkStored: mark => {
        if (!mark.voided) {
          roster.applyMark(mark.employeeId, mark);
        }
      },
    });
    const parts = { binding, api, roster, queue, lockoutReports };

    this.api = api;
    this.queue = queue;
    this.lockout = lockout;
    this.realtime = realtime;
    this.sync = new StationSync({ ...parts, platform, realtime });
    this.clocking = new StationClocking({
      ...parts,
      deviceId,
      lockout,
      sync: this.sync,
      random: platform.random,
    });
  }

  /** Runs what `profile` allows. The queue also drains outside kiosk mode. */
  applyProfile({ status, isKioskActive }: StationProfile): void {
    if (status === 'active') {
      this.queue.start();
    } else {
      this.queue.stop();
    }
    if (isKioskActive) {
      this.sync.start();
    } else {
      this.sync.stop();
    }
    this.setSocketOpen(isKioskActive && status === 'active');
  }

  stop(): void {
    this.queue.stop();
    this.sync.stop();
    this.lockout.stop();
    this.setSocketOpen(false);
  }

  private setSocketOpen(isOpen: boolean): void {
    if (isOpen === this.isSocketOpen) {
      return;
    }
    this.isSocketOpen = isOpen;
    if (isOpen) {
      this.realtime.connect(async () => this.secrets.deviceToken);
    } else {
      this.realtime.disconnect();
    }
    // A change of status changes the heartbeat's interval.
    void this.sync.synchronize();
  }
}
