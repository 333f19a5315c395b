import type { CameraPermission } from '../../src/platform/types';

/** Hardware and system state that survives a restart of the app. */
export interface PhoneSettings {
  isAirplaneMode: boolean;
  isDiskFull: boolean;
  cameraPermission: CameraPermission;
}

export type CameraSource =
  | { kind: 'none' }
  | { kind: 'webcam' }
  | { kind: 'picture'; url: string };

/** A request that the app made of the operating system. */
export type SystemEvent =
  | { kind: 'shareFile'; name: string; type: string; text: string }
  | { kind: 'shareText'; text: string }
  | { kind: 'openAppSettings' | 'openDateSettings' }
  | { kind: 'haptic'; pattern: 'selection' | 'success' | 'error' }
  | { kind: 'keepAwake'; isEnabled: boolean };

/** Operates the stand-ins from outside the phone's screen. */
export interface PhoneControls {
  getSettings(): PhoneSettings;
  updateSettings(changes: Partial<PhoneSettings>): Promise<void>;
  setCameraSource(source: CameraSource): void;
  getSystemEvents(): SystemEvent[];
  subscribeToSystemEvents(listener: (event: SystemEvent) => void): void;
  /** Deletes all of this phone's data, like a factory reset. */
  erase(): Promise<void>;
}

declare global {
  interface Window {
    phoneControls: PhoneControls;
  }
}
