import './expoEnvironment';
import type { PlatformAdapters } from '../types';
import { readBuildSettings } from './buildSettings';
import {
  getCameraPermission,
  requestCameraPermission,
} from './cameraPermission';
import { CameraView } from './CameraView';
import { createCrashReporter } from './crashReporter';
import { DatePicker } from './DatePicker';
import { deviceInfo } from './deviceInfo';
import { documentPicker } from './documentPicker';
import { countFaces } from './faceDetection';
import { files } from './files';
import { haptics } from './haptics';
import { openEncryptedStorage, openStorage } from './keyValueStorage';
import { locale } from './locale';
import { createNetworkStatus } from './network';
import { openQueueDatabase } from './queueDatabase';
import { random } from './random';
import { resizePhoto } from './resizePhoto';
import { createSecureStorage } from './secureStorage';
import { share } from './share';
import { system } from './system';

/** React Native installs this global, but its types do not declare it. */
declare const performance: { now(): number };

export function createNativeAdapters(): PlatformAdapters {
  const { serverUrl, sentryDsn } = readBuildSettings();
  return {
    // First, so that an error in a later adapter's set-up is reported.
    crashReporter: createCrashReporter(sentryDsn),
    serverUrl,
    camera: {
      CameraView,
      getPermission: getCameraPermission,
      requestPermission: requestCameraPermission,
      resizePhoto,
      countFaces,
    },
    DatePicker,
    secureStorage: createSecureStorage(openStorage('installation')),
    keyValueStorage: openStorage('settings'),
    openEncryptedStorage,
    openQueueDatabase,
    files,
    documentPicker,
    share,
    network: createNetworkStatus(),
    haptics,
    deviceInfo,
    locale,
    random,
    monotonicClock: { getElapsedMs: () => performance.now() },
    system,
  };
}
