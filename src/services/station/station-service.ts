import type { Pairing } from '../../redux/api';
import type { ObservableValue } from '../../utils/observableValue';
import { StationBinding, type StationProfile } from './station-binding';
import { StationSession, type StationDependencies } from './station-session';

export const restoreRetryDelayMs = 30_000;

/** The life cycle of this phone as a station: pairing, kiosk mode and revocation. */
export class StationService {
  readonly profile: ObservableValue<StationProfile | null>;
  private readonly binding: StationBinding;
  private session?: StationSession;
  private restoreTimer?: ReturnType<typeof setTimeout>;

  constructor(private readonly dependencies: StationDependencies) {
    this.binding = new StationBinding(dependencies.platform);
    this.profile = this.binding.profile;
    this.profile.subscribe(() => this.updateSession());
  }

  /** Needs no connection. Never rejects: an unreadable keychain is read again later. */
  async restore(): Promise<void> {
    try {
      await this.binding.restore();
    } catch (error) {
      this.dependencies.platform.crashReporter.captureError(error);
      this.restoreTimer = setTimeout(() => this.restore(), restoreRetryDelayMs);
    }
  }

  /** Undefined while the phone is not paired, and after a revocation. */
  getSession(): StationSession | undefined {
    return this.session;
  }

  /** Replaces any earlier binding. Rejects with `pairing_code_invalid` for a bad code. */
  async pairDevice(code: string): Promise<void> {
    const { http, platform } = this.dependencies;
    const pairing = await http.request<Pairing>({
      url: '/devices/pair',
      method: 'POST',
      credential: 'none',
      body: {
        code,
        deviceUid: await platform.deviceInfo.getUniqueId(),
        model: platform.deviceInfo.model,
      },
    });
    this.stopSession();
    await this.binding.savePairing(pairing);
  }

  /** Rejects with `wrong_password` unless `password` is an administrator's. */
  async exitKiosk(password: string): Promise<void> {
    if (!this.session) {
      throw new Error('cannot verify password: the station has no token');
    }
    await this.session.api.verifyAdmin(password);
    this.binding.updateProfile({ isKioskActive: false });
  }

  resumeKiosk(): void {
    this.binding.updateProfile({ isKioskActive: true });
  }

  /** Erases the binding. Queued marks stay, for a pairing with the same organisation. */
  unbindDevice(): Promise<void> {
    this.stopSession();
    return this.binding.erase();
  }

  /** Catches up after the app has been in the background. */
  synchronize(): void {
    this.dependencies.realtime.checkConnection();
    void this.session?.queue.flush();
    void this.session?.sync.synchronize();
  }

  private updateSession(): void {
    const profile = this.profile.getValue();
    const secrets = this.binding.getSecrets();
    if (!profile || !secrets) {
      return;
    }
    if (profile.status === 'revoked') {
      this.stopSession();
      const { crashReporter } = this.dependencies.platform;
      this.binding.eraseSecrets().catch(crashReporter.captureError);
      return;
    }
    this.session ??= new StationSession(
      this.dependencies,
      this.binding,
      profile,
      secrets,
    );
    this.session.applyProfile(profile);
  }

  private stopSession(): void {
    clearTimeout(this.restoreTimer);
    this.session?.stop();
    this.session = undefined;
  }
}
