import { bytesToHex } from '@noble/hashes/utils.js';
import type { KeyValueStorage, PlatformAdapters } from '../../platform/types';
import type {
  Device,
  DeviceStatus,
  OrgSettings,
  Pairing,
} from '../../redux/api';
import { ObservableValue } from '../../utils/observableValue';

const profileKey = 'station.profile';
const secretsKey = 'station.secrets';

/** What the station's screens show. It holds no secret. */
export interface StationProfile {
  deviceId: string;
  orgId: string;
  deviceName: string;
  siteName: string;
  status: DeviceStatus;
  /** The phone's clock minus the server's at the last heartbeat. */
  clockSkewSeconds: number;
  /** Null until the whole roster has loaded once. */
  org: OrgSettings | null;
  /** False after an administrator has left kiosk mode; the binding is kept. */
  isKioskActive: boolean;
}

export interface StationSecrets {
  deviceToken: string;
  /** Absent until an administrator confirms a pairing that answered 202. */
  pinKey?: string;
  storageKey: string;
}

type BindingAdapters = Pick<
  PlatformAdapters,
  'keyValueStorage' | 'secureStorage' | 'openEncryptedStorage' | 'random'
>;

function getDeviceFields(device: Device) {
  return {
    deviceId: device.id,
    orgId: device.orgId,
    deviceName: device.name,
    siteName: device.siteName,
    status: device.status,
    clockSkewSeconds: device.clockSkewSeconds ?? 0,
  };
}

/** The stored link between this phone and an organisation. */
export class StationBinding {
  readonly profile = new ObservableValue<StationProfile | null>(null);
  private secrets?: StationSecrets;

  constructor(private readonly platform: BindingAdapters) {}

  /** Without its secrets the station is shown as revoked, also when this rejects. */
  async restore(): Promise<void> {
    const profileJson = this.platform.keyValueStorage.getString(profileKey);
    if (!profileJson) {
      return;
    }
    const profile: StationProfile = JSON.parse(profileJson);
    try {
      const secretsJson = await this.platform.secureStorage.getItem(secretsKey);
      this.secrets = secretsJson ? JSON.parse(secretsJson) : undefined;
    } finally {
      this.profile.setValue(
        this.secrets ? profile : { ...profile, status: 'revoked' },
      );
    }
  }

  getSecrets(): StationSecrets | undefined {
    return this.secrets;
  }

  async savePairing({ deviceToken, pinKey, device }: Pairing): Promise<void> {
    await this.eraseSecrets();
    // If the process ends between the two writes below, the new token must not
    // run the earlier profile's queue, which can belong to another organisation.
    this.updateProfile({ status: 'revoked' });
    const storageKey = bytesToHex(this.platform.random.getBytes(16));
    await this.saveSecrets({ deviceToken, pinKey, storageKey });
    this.saveProfile({
      ...getDeviceFields(device),
      org: null,
      isKioskActive: true,
    });
  }

  async savePinKey(pinKey: string): Promise<void> {
    if (this.secrets) {
      await this.saveSecrets({ ...this.secrets, pinKey });
    }
  }

  updateProfile(changes: Partial<StationProfile>): void {
    const profile = this.profile.getValue();
    if (profile) {
      this.saveProfile({ ...profile, ...changes });
    }
  }

  applyDevice(device: Device): void {
    if (this.isBoundTo(device.id)) {
      this.updateProfile(getDeviceFields(device));
    }
  }

  applyStatus(deviceId: string, status: DeviceStatus): void {
    if (this.isBoundTo(deviceId)) {
      this.updateProfile({ status });
    }
  }

  /** The storage of the roster and the lockouts. Each pairing has its own. */
  openStorage(deviceId: string, secrets: StationSecrets): KeyValueStorage {
    return this.platform.openEncryptedStorage(
      `station-${deviceId}`,
      secrets.storageKey,
    );
  }

  /** Erases the token, the PIN key and the roster. */
  async eraseSecrets(): Promise<void> {
    const profile = this.profile.getValue();
    if (profile && this.secrets) {
      this.openStorage(profile.deviceId, this.secrets).clear();
    }
    this.secrets = undefined;
    await this.platform.secureStorage.removeItem(secretsKey);
  }

  async erase(): Promise<void> {
    await this.eraseSecrets();
    this.platform.keyValueStorage.remove(profileKey);
    this.profile.setValue(null);
  }

  /** False for a late answer about an earlier pairing, or from before a revocation. */
  private isBoundTo(deviceId: string): boolean {
    const profile = this.profile.getValue();
    return profile?.deviceId === deviceId && profile.status !== 'revoked';
  }

  private async saveSecrets(secrets: StationSecrets): Promise<void> {
    const json = JSON.stringify(secrets);
    await this.platform.secureStorage.setItem(secretsKey, json);
    this.secrets = secrets;
  }

  private saveProfile(profile: StationProfile): void {
    const json = JSON.stringify(profile);
    if (json !== this.platform.keyValueStorage.getString(profileKey)) {
      this.platform.keyValueStorage.setString(profileKey, json);
      this.profile.setValue(profile);
    }
  }
}
