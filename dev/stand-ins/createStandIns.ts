import { clear, createStore } from 'idb-keyval';
import appPackage from '../../package.json';
import type { PlatformAdapters } from '../../src/platform/types';
import { createCamera } from './camera';
import { DatePicker } from './DatePicker';
import { documentPicker } from './documentPicker';
import { readFile } from './fileRegistry';
import { openFileStorage } from './fileStorage';
import { createObservable } from './observable';
import { openQueueDatabase } from './queueDatabase';
import { createKeyValueStorage, createSecureStorage } from './storage';
import type {
  CameraSource,
  PhoneControls,
  PhoneSettings,
  SystemEvent,
} from './types';

const DEFAULT_SETTINGS: PhoneSettings = {
  isAirplaneMode: false,
  isDiskFull: false,
  cameraPermission: 'granted',
};

/** Builds the browser's `PlatformAdapters`, with storage private to `phoneId`. */
export async function createStandIns(
  phoneId: string,
): Promise<{ adapters: PlatformAdapters; controls: PhoneControls }> {
  const phoneUrl = `${location.origin}/phones/${encodeURIComponent(phoneId)}`;
  const phoneStorage = createKeyValueStorage(`${phoneId}/`);
  const fileStore = createStore(`${phoneId}/files`, 'files');
  const databaseStore = createStore(`${phoneId}/databases`, 'databases');

  const settings = createObservable<PhoneSettings>({
    ...DEFAULT_SETTINGS,
    ...JSON.parse(phoneStorage.getString('settings') ?? '{}'),
  });
  settings.subscribe(value =>
    phoneStorage.setString('settings', JSON.stringify(value)),
  );
  const isConnected = createObservable(true);
  const cameraSource = createObservable<CameraSource>({ kind: 'none' });
  const systemEvents = createObservable<SystemEvent[]>([]);

  function recordEvent(event: SystemEvent): void {
    systemEvents.set([...systemEvents.get(), event]);
  }

  function assertFreeSpace(): void {
    if (settings.get().isDiskFull) {
      throw new Error('ENOSPC: no space left on device');
    }
  }

  async function applyAirplaneMode(isEnabled: boolean): Promise<void> {
    await fetch(`${phoneUrl}/airplane-mode`, {
      method: isEnabled ? 'PUT' : 'DELETE',
    });
    isConnected.set(!isEnabled);
  }

  await applyAirplaneMode(settings.get().isAirplaneMode);

  const adapters: PlatformAdapters = {
    serverUrl: `${phoneUrl}/server`,
    camera: createCamera(cameraSource, settings),
    DatePicker,
    secureStorage: createSecureStorage(`${phoneId}/keychain/`),
    keyValueStorage: createKeyValueStorage(`${phoneId}/app/`),
    // As with MMKV, data written under one key cannot be read with another.
    openEncryptedStorage: (id, encryptionKey) =>
      createKeyValueStorage(`${phoneId}/encrypted/${id}/${encryptionKey}/`),
    openQueueDatabase: () => openQueueDatabase(databaseStore, assertFreeSpace),
    files: await openFileStorage(fileStore, assertFreeSpace),
    documentPicker,
    share: {
      async shareFile({ uri, name, type }) {
        recordEvent({
          kind: 'shareFile',
          name,
          type,
          text: await readFile(uri).text(),
        });
      },
      shareText: async text => recordEvent({ kind: 'shareText', text }),
    },
    network: {
      subscribe(listener) {
        listener(isConnected.get());
        return isConnected.subscribe(listener);
      },
    },
    haptics: { trigger: pattern => recordEvent({ kind: 'haptic', pattern }) },
    deviceInfo: {
      appVersion: appPackage.version,
      model: 'Pixel 8',
      getUniqueId: async () => `preview-${phoneId}`,
      getBatteryLevel: async () => 0.82,
    },
    locale: {
      getLanguageCodes: () =>
        navigator.languages.map(tag => new Intl.Locale(tag).language),
      getTimeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
      uses24HourClock: () =>
        !Intl.DateTimeFormat(undefined, { hour: 'numeric' }).resolvedOptions()
          .hour12,
    },
    random: {
      createUuid: () => crypto.randomUUID(),
      getBytes: byteCount => crypto.getRandomValues(new Uint8Array(byteCount)),
    },
    monotonicClock: { getElapsedMs: () => performance.now() },
    crashReporter: {
      captureError: error => console.error('crash report:', error),
      addSyncBreadcrumb: failure => console.info('sync breadcrumb:', failure),
    },
    system: {
      openAppSettings: async () => recordEvent({ kind: 'openAppSettings' }),
      openDateSettings: async () => recordEvent({ kind: 'openDateSettings' }),
      setKeepAwake: isEnabled => recordEvent({ kind: 'keepAwake', isEnabled }),
      hideSplashScreen: async () => {},
    },
  };

  const controls: PhoneControls = {
    getSettings: settings.get,
    async updateSettings(changes) {
      settings.set({ ...settings.get(), ...changes });
      if (changes.isAirplaneMode !== undefined) {
        await applyAirplaneMode(changes.isAirplaneMode);
      }
      if (changes.cameraPermission !== undefined) {
        // Returning from the system settings makes `AppState` report "active".
        document.dispatchEvent(new Event('visibilitychange'));
      }
    },
    setCameraSource: cameraSource.set,
    getSystemEvents: systemEvents.get,
    subscribeToSystemEvents(listener) {
      systemEvents.subscribe(events => listener(events[events.length - 1]));
    },
    async erase() {
      await Promise.all([clear(fileStore), clear(databaseStore)]);
      phoneStorage.clear();
    },
  };

  return { adapters, controls };
}
