import type { ComponentType, Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export type Unsubscribe = () => void;

/** A local file in the shape that React Native's FormData uploads. */
export interface LocalFile {
  uri: string;
  name: string;
  type: string;
}

export interface LocalPhoto {
  uri: string;
  width: number;
  height: number;
}

/** `blocked` means that only the system settings can grant access. */
export type CameraPermission = 'granted' | 'requestable' | 'blocked';

export interface CameraHandle {
  /** Saves an upright JPEG to a temporary file. */
  capturePhoto(): Promise<LocalPhoto>;
}

export interface CameraViewProps {
  ref?: Ref<CameraHandle>;
  style?: StyleProp<ViewStyle>;
  isActive: boolean;
  /** Called for each analysed frame of the front camera. */
  onFaceCount(faceCount: number): void;
  onError(error: Error): void;
}

export interface CameraAdapter {
  CameraView: ComponentType<CameraViewProps>;
  getPermission(): Promise<CameraPermission>;
  requestPermission(): Promise<CameraPermission>;
  /** Writes a JPEG that fits `width` by `height` to a new temporary file. */
  resizePhoto(uri: string, width: number, height: number): Promise<LocalPhoto>;
  countFaces(uri: string): Promise<number>;
}

export interface DatePickerProps {
  mode: 'date' | 'time';
  value: Date;
  /** The IANA zone in which `value` is shown and edited. */
  timeZone: string;
  minimumDate?: Date;
  maximumDate?: Date;
  isDark: boolean;
  accessibilityLabel: string;
  onChange(value: Date): void;
}

export interface SecureStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface KeyValueStorage {
  getString(key: string): string | undefined;
  setString(key: string, value: string): void;
  remove(key: string): void;
  clear(): void;
}

export type SqlValue = string | number | null;

export interface SqlDatabase {
  /** Runs one or more statements without parameters. */
  execute(sql: string): Promise<void>;
  run(sql: string, parameters?: SqlValue[]): Promise<void>;
  selectAll<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
}

/**
 * Durable files are addressed by a path relative to the app's data directory,
 * because the absolute path changes when iOS updates the app.
 */
export interface FileStorage {
  /** Moves a temporary file to `relativePath`, creating parent directories. */
  moveToDocuments(sourceUri: string, relativePath: string): Promise<void>;
  /** Creates or replaces `relativePath`, with its parent directories. */
  writeDocument(relativePath: string, base64: string): Promise<void>;
  getDocumentUri(relativePath: string): string;
  /** The file names in `relativeDirectory`; empty when it does not exist. */
  listDocuments(relativeDirectory: string): Promise<string[]>;
  /** Writes UTF-8 text to the cache directory and returns its URI. */
  writeCacheFile(fileName: string, text: string): Promise<string>;
  /** Deletes every file that `writeCacheFile` wrote. */
  deleteCacheFiles(): Promise<void>;
  readText(uri: string): Promise<string>;
  readBase64(uri: string): Promise<string>;
  hasFile(uri: string): Promise<boolean>;
  /** Resolves when the file does not exist. */
  deleteFile(uri: string): Promise<void>;
  /** Converts `file` to the value that this platform's FormData uploads. */
  createFormPart(file: LocalFile): Promise<LocalFile | Blob>;
}

export interface PickedFile extends LocalFile {
  sizeBytes: number | null;
}

export interface DocumentPicker {
  /** Resolves to a local copy, or to null when the user cancels. */
  pickCsvFile(): Promise<PickedFile | null>;
}

export interface ShareAdapter {
  shareFile(file: LocalFile): Promise<void>;
  shareText(text: string): Promise<void>;
}

export interface NetworkStatus {
  /** Calls `listener` with the current state, then on each change. */
  subscribe(listener: (isConnected: boolean) => void): Unsubscribe;
}

export interface Haptics {
  trigger(kind: 'selection' | 'success' | 'error'): void;
}

export interface DeviceInfo {
  appVersion: string;
  model: string;
  getUniqueId(): Promise<string>;
  /** From 0 to 1, or null when the device does not report it. */
  getBatteryLevel(): Promise<number | null>;
}

export interface LocaleInfo {
  getLanguageCodes(): string[];
  getTimeZone(): string;
  uses24HourClock(): boolean;
}

export interface RandomSource {
  createUuid(): string;
  getBytes(byteCount: number): Uint8Array;
}

export interface MonotonicClock {
  /** Unaffected by the wall clock; the origin changes with each process. */
  getElapsedMs(): number;
}

export interface CrashReporter {
  captureError(error: unknown): void;
  addSyncBreadcrumb(failure: { code: string; attemptCount: number }): void;
}

export interface SystemControls {
  openAppSettings(): Promise<void>;
  openDateSettings(): Promise<void>;
  setKeepAwake(isEnabled: boolean): void;
  hideSplashScreen(): Promise<void>;
}

/** Everything that the app needs from the phone, supplied by the entry point. */
export interface PlatformAdapters {
  serverUrl: string;
  camera: CameraAdapter;
  DatePicker: ComponentType<DatePickerProps>;
  secureStorage: SecureStorage;
  keyValueStorage: KeyValueStorage;
  /** `encryptionKey` is 32 ASCII characters. */
  openEncryptedStorage(id: string, encryptionKey: string): KeyValueStorage;
  openQueueDatabase(): Promise<SqlDatabase>;
  files: FileStorage;
  documentPicker: DocumentPicker;
  share: ShareAdapter;
  network: NetworkStatus;
  haptics: Haptics;
  deviceInfo: DeviceInfo;
  locale: LocaleInfo;
  random: RandomSource;
  monotonicClock: MonotonicClock;
  crashReporter: CrashReporter;
  system: SystemControls;
}
