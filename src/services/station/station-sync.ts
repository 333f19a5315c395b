import type { PlatformAdapters, Unsubscribe } from '../../platform/types';
import type { HeartbeatRequest } from '../../redux/api';
import { createSerialTask } from '../../utils/createSerialTask';
import { ApiError } from '../http';
import type { MarkQueue } from '../marks/mark-queue';
import type { QueueCounts } from '../marks/queue-store';
import type { RealtimeMessage } from '../realtime/events';
import type { RealtimeClient } from '../realtime/realtime-client';
import type { LockoutReports } from './lockout-reports';
import type { Roster } from './roster';
import type { StationApi } from './station-api';
import type { StationBinding } from './station-binding';

export const heartbeatIntervalMs = 5 * 60_000;
/** The interval of a station that is not active, or whose last heartbeat failed. */
export const pollIntervalMs = 10_000;
export const rosterRefreshTimeoutMs = 1_000;
const maxReportedSetAsideCount = 20;

export interface StationSyncOptions {
  platform: PlatformAdapters;
  realtime: RealtimeClient;
  binding: StationBinding;
  api: StationApi;
  roster: Roster;
  queue: MarkQueue;
  lockoutReports: LockoutReports;
}

/** Keeps the station's status and roster current, and reports its state. */
export class StationSync {
  private subscriptions: Unsubscribe[] = [];
  private isStarted = false;
  private isConnected = true;
  private heartbeatTimer?: ReturnType<typeof setTimeout>;
  private reportedCounts: QueueCounts = { queuedCount: 0, setAsideCount: 0 };

  constructor(private readonly options: StationSyncOptions) {}

  start(): void {
    if (this.isStarted) {
      return;
    }
    this.isStarted = true;
    const { platform, realtime, queue } = this.options;
    this.subscriptions = [
      realtime.subscribe(message => this.handleMessage(message)),
      queue.status.subscribe(() => this.reportQueueChange()),
      platform.network.subscribe(isConnected => {
        this.isConnected = isConnected;
        realtime.checkConnection();
        void this.synchronize();
      }),
    ];
  }

  stop(): void {
    this.isStarted = false;
    this.subscriptions.splice(0).forEach(unsubscribe => unsubscribe());
    clearTimeout(this.heartbeatTimer);
  }

  /** Sends the heartbeat, then brings an active station up to date. Never rejects. */
  synchronize = createSerialTask(async () => {
    clearTimeout(this.heartbeatTimer);
    if (!this.isStarted || !this.isConnected) {
      return;
    }
    const isUpToDate = await this.exchangeState().catch(error => {
      this.reportFailure(error);
      return false;
    });
    if (this.isStarted) {
      const delayMs = isUpToDate ? heartbeatIntervalMs : pollIntervalMs;
      this.heartbeatTimer = setTimeout(this.synchronize, delayMs);
    }
  });

  /** Waits for a roster refresh, for `rosterRefreshTimeoutMs` at most. Never rejects. */
  refreshRosterBriefly(): Promise<void> {
    return new Promise(resolve => {
      const timer = setTimeout(resolve, rosterRefreshTimeoutMs);
      this.refreshRoster()
        .catch(error => this.reportFailure(error))
        .finally(() => {
          clearTimeout(timer);
          resolve();
        });
    });
  }

  private refreshRoster = createSerialTask(async () => {
    const { api, roster, binding } = this.options;
    let hasMore = this.isConnected;
    while (hasMore) {
      await this.loadPinKey();
      const page = await api.getRosterPage(roster.getCursor());
      // A revocation during the request has erased the roster, which must stay empty.
      if (!this.isStarted) {
        return;
      }
      roster.applyPage(page);
      hasMore = page.hasMore;
      if (!hasMore) {
        binding.updateProfile({
          org: page.org,
          siteName: page.device.siteName,
        });
      }
    }
  });

  /** The server hands out a withheld PIN key only until the first roster request. */
  private async loadPinKey(): Promise<void> {
    const { api, binding } = this.options;
    if (!binding.getSecrets()?.pinKey) {
      await binding.savePinKey((await api.completePairing()).pinKey);
    }
  }

  /** Resolves to false when the station is not active. */
  private async exchangeState(): Promise<boolean> {
    const { api, binding } = this.options;
    const { device } = await api.sendHeartbeat(await this.createHeartbeat());
    binding.applyDevice(device);
    if (device.status !== 'active' || !this.isStarted) {
      return false;
    }
    await this.refreshRoster();
    await this.sendLockoutReports();
    return true;
  }

  private async createHeartbeat(): Promise<HeartbeatRequest> {
    const { queue, platform } = this.options;
    const batteryLevel = await platform.deviceInfo.getBatteryLevel();
    const marks = await queue.listLatestMarks(maxReportedSetAsideCount);
    const setAsideMarks = marks.flatMap(({ employeeName, at, rejectionCode }) =>
      rejectionCode ? [{ employeeName, at, errorCode: rejectionCode }] : [],
    );
    const { queuedCount, setAsideCount } = await queue.countMarks();
    this.reportedCounts = { queuedCount, setAsideCount };
    return {
      queuedMarkCount: queuedCount,
      setAsideMarkCount: setAsideCount,
      setAsideMarks,
      batteryPercent:
        batteryLevel === null ? undefined : Math.round(batteryLevel * 100),
      appVersion: platform.deviceInfo.appVersion,
      sentAt: new Date().toISOString(),
    };
  }

  private async sendLockoutReports(): Promise<void> {
    const { api, lockoutReports } = this.options;
    for (const report of lockoutReports.listReports()) {
      await api.reportLockout(report).catch(error => {
        const isInvalid =
          error instanceof ApiError &&
          ['validation_failed', 'not_found'].includes(error.code);
        if (!isInvalid) {
          throw error;
        }
      });
      lockoutReports.removeReport(report.id);
    }
  }

  /** Tells the administrator as soon as a reported backlog is gone. */
  private reportQueueChange(): void {
    const { queuedCount, setAsideCount } = this.options.queue.status.getValue();
    const hasChanged =
      this.reportedCounts.queuedCount > 0 ||
      this.reportedCounts.setAsideCount !== setAsideCount;
    if (queuedCount === 0 && hasChanged) {
      void this.synchronize();
    }
  }

  private handleMessage(message: RealtimeMessage): void {
    const { binding, roster, queue } = this.options;
    switch (message.event) {
      case 'pong':
        break;
      case 'ready':
        void queue.flush();
        void this.synchronize();
        break;
      case 'device:status':
        binding.applyDevice(message.data);
        break;
      // The event carries the change, which saves a request from each station for each mark.
      case 'mark:created':
        if (message.data.lastMark) {
          roster.applyMark(message.data.employeeId, message.data.lastMark);
        }
        break;
      default:
        this.refreshRoster().catch(error => this.reportFailure(error));
    }
  }

  private reportFailure(error: unknown): void {
    const { crashReporter } = this.options.platform;
    if (error instanceof ApiError) {
      crashReporter.addSyncBreadcrumb({ code: error.code, attemptCount: 1 });
    } else {
      crashReporter.captureError(error);
    }
  }
}
