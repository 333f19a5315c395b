import { del, entries, set, type UseStore } from 'idb-keyval';
import type { FileStorage } from '../../src/platform/types';
import {
  isFileRegistered,
  readFile,
  registerFile,
  unregisterFile,
} from './fileRegistry';

/** Documents persist in `store`; temporary and cache files last until a reload. */
export async function openFileStorage(
  store: UseStore,
  assertFreeSpace: () => void,
): Promise<FileStorage> {
  const storedFiles = await entries<string, Blob>(store);
  const urisByPath = new Map(
    storedFiles.map(([path, blob]) => [path, registerFile(blob)]),
  );
  const cacheUris: string[] = [];

  async function saveDocument(relativePath: string, blob: Blob): Promise<void> {
    assertFreeSpace();
    await set(relativePath, blob, store);
    urisByPath.set(relativePath, registerFile(blob));
  }

  return {
    async moveToDocuments(sourceUri, relativePath) {
      await saveDocument(relativePath, readFile(sourceUri));
      unregisterFile(sourceUri);
    },
    writeDocument(relativePath, base64) {
      const bytes = Uint8Array.from(atob(base64), byte => byte.charCodeAt(0));
      return saveDocument(relativePath, new Blob([bytes]));
    },
    getDocumentUri: relativePath =>
      urisByPath.get(relativePath) ?? `missing:${relativePath}`,
    async listDocuments(relativeDirectory) {
      const prefix = `${relativeDirectory}/`;
      return [...urisByPath.keys()]
        .filter(path => path.startsWith(prefix))
        .map(path => path.slice(prefix.length));
    },
    async writeCacheFile(_fileName, text) {
      assertFreeSpace();
      const uri = registerFile(new Blob([text]));
      cacheUris.push(uri);
      return uri;
    },
    async deleteCacheFiles() {
      cacheUris.splice(0).forEach(unregisterFile);
    },
    readText: async uri => readFile(uri).text(),
    async readBase64(uri) {
      const bytes = new Uint8Array(await readFile(uri).arrayBuffer());
      return btoa(
        Array.from(bytes, byte => String.fromCharCode(byte)).join(''),
      );
    },
    hasFile: async uri => isFileRegistered(uri),
    async deleteFile(uri) {
      unregisterFile(uri);
      for (const [path, documentUri] of urisByPath) {
        if (documentUri === uri) {
          urisByPath.delete(path);
          await del(path, store);
        }
      }
    },
    createFormPart: async ({ uri, name, type }) =>
      new File([readFile(uri)], name, { type }),
  };
}
