import { randomBytes, randomUUID } from 'node:crypto';
import { useImperativeHandle } from 'react';
import { View } from 'react-native';
import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';
import type {
  CameraViewProps,
  FileStorage,
  KeyValueStorage,
  PlatformAdapters,
  SecureStorage,
  SqlDatabase,
} from '../platform/types';

export function createFakeKeyValueStorage(): KeyValueStorage {
  const values = new Map<string, string>();
  return {
    getString: key => values.get(key),
    setString: (key, value) => {
      values.set(key, value);
    },
    remove: key => {
      values.delete(key);
    },
    clear: () => values.clear(),
  };
}

export function createFakeSecureStorage(): SecureStorage {
  const values = new Map<string, string>();
  return {
    getItem: async key => values.get(key) ?? null,
    setItem: async (key, value) => {
      values.set(key, value);
    },
    removeItem: async key => {
      values.delete(key);
    },
  };
}

/** A real SQLite database in memory. */
async function openMemoryDatabase(): Promise<SqlDatabase> {
  const database = new (await initSqlJs()).Database();
  return {
    execute: async sql => {
      database.exec(sql);
    },
    run: async (sql, parameters) => {
      database.run(sql, parameters);
    },
    selectAll: async (sql, parameters) => {
      const statement = database.prepare(sql, parameters);
      const rows = [];
      while (statement.step()) {
        rows.push(statement.getAsObject());
      }
      statement.free();
      return rows;
    },
  };
}

/** `contents` maps a URI to the file's text. */
export function createFakeFileStorage(
  contents = new Map<string, string>(),
): FileStorage {
  const getDocumentUri = (path: string) => `file:///documents/${path}`;
  async function readText(uri: string): Promise<string> {
    if (!contents.has(uri)) {
      throw new Error(`file not found: ${uri}`);
    }
    return contents.get(uri);
  }
  return {
    getDocumentUri,
    moveToDocuments: async (sourceUri, path) => {
      contents.set(getDocumentUri(path), contents.get(sourceUri) ?? '');
      contents.delete(sourceUri);
    },
    writeDocument: async (path, base64) => {
      contents.set(getDocumentUri(path), atob(base64));
    },
    listDocuments: async directory => {
      const prefix = getDocumentUri(`${directory}/`);
      return [...contents.keys()]
        .filter(uri => uri.startsWith(prefix))
        .map(uri => uri.slice(prefix.length));
    },
    writeCacheFile: async (fileName, text) => {
      const uri = `file:///cache/exports/${fileName}`;
      contents.set(uri, text);
      return uri;
    },
    deleteCacheFiles: async () => {
      [...contents.keys()]
        .filter(uri => uri.startsWith('file:///cache/exports/'))
        .forEach(uri => contents.delete(uri));
    },
    readText,
    readBase64: async uri => btoa(await readText(uri)),
    hasFile: async uri => contents.has(uri),
    deleteFile: async uri => {
      contents.delete(uri);
    },
    createFormPart: async ({ uri, type }) =>
      new Blob([contents.get(uri) ?? ''], { type }),
  };
}

/** Report faces with `fireEvent(screen.getByTestId('camera'), 'faceCount', 1)`. */
function FakeCameraView({ ref, ...props }: CameraViewProps) {
  useImperativeHandle(ref, () => ({
    capturePhoto: async () => ({
      uri: `file:///cache/${randomUUID()}.jpg`,
      width: 960,
      height: 1280,
    }),
  }));
  return <View testID="camera" {...props} />;
}

function createFakeNetwork() {
  const listeners = new Set<(isConnected: boolean) => void>();
  let isConnected = true;
  return {
    subscribe(listener: (isConnected: boolean) => void) {
      listeners.add(listener);
      listener(isConnected);
      return () => {
        listeners.delete(listener);
      };
    },
    setConnected(value: boolean) {
      isConnected = value;
      listeners.forEach(listener => listener(value));
    },
  };
}

/**
 * In-memory adapters whose side effects are Jest mocks. Passing one result to
 * two stores simulates a restart of the app.
 */
export function createFakeAdapters(overrides: Partial<PlatformAdapters> = {}) {
  const encryptedStorages = new Map<string, KeyValueStorage>();
  let queueDatabase: Promise<SqlDatabase> | undefined;
  const adapters = {
    serverUrl: 'http://daymark.test',
    camera: {
      CameraView: FakeCameraView,
      getPermission: jest.fn(async () => 'granted'),
      requestPermission: jest.fn(async () => 'granted'),
      resizePhoto: jest.fn(async (_uri, width, height) => ({
        uri: `file:///cache/${randomUUID()}.jpg`,
        width,
        height,
      })),
      countFaces: jest.fn(async () => 1),
    },
    // Pick a value with `fireEvent(screen.getByLabelText(label), 'change', date)`.
    DatePicker: props => <View accessible {...props} />,
    secureStorage: createFakeSecureStorage(),
    keyValueStorage: createFakeKeyValueStorage(),
    openEncryptedStorage: id => {
      if (!encryptedStorages.has(id)) {
        encryptedStorages.set(id, createFakeKeyValueStorage());
      }
      return encryptedStorages.get(id);
    },
    openQueueDatabase: () => (queueDatabase ??= openMemoryDatabase()),
    files: createFakeFileStorage(),
    documentPicker: { pickCsvFile: jest.fn(async () => null) },
    share: {
      shareFile: jest.fn(async () => {}),
      shareText: jest.fn(async () => {}),
    },
    network: createFakeNetwork(),
    haptics: { trigger: jest.fn() },
    deviceInfo: {
      appVersion: '1.0.0',
      model: 'Test phone',
      getUniqueId: async () => 'test-device-uid',
      getBatteryLevel: async () => 0.8,
    },
    locale: {
      getLanguageCodes: () => ['en'],
      getTimeZone: () => 'Europe/London',
      uses24HourClock: () => true,
    },
    random: {
      createUuid: () => randomUUID(),
      getBytes: byteCount => new Uint8Array(randomBytes(byteCount)),
    },
    monotonicClock: { getElapsedMs: () => performance.now() },
    crashReporter: { captureError: jest.fn(), addSyncBreadcrumb: jest.fn() },
    system: {
      openAppSettings: jest.fn(async () => {}),
      openDateSettings: jest.fn(async () => {}),
      setKeepAwake: jest.fn(),
      hideSplashScreen: jest.fn(async () => {}),
    },
  };
  return { ...adapters, ...overrides } as typeof adapters & PlatformAdapters;
}
