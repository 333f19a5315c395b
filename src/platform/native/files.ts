import {
  CachesDirectoryPath,
  DocumentDirectoryPath,
  exists,
  mkdir,
  moveFile,
  readdir,
  readFile,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import type { FileStorage } from '../types';
import { convertPathToUri, convertUriToPath } from './fileUri';

// The cache directory itself also holds the libraries' files.
const cacheFilesPath = `${CachesDirectoryPath}/exports`;

function getDocumentPath(relativePath: string): string {
  return `${DocumentDirectoryPath}/${relativePath}`;
}

async function createParentDirectory(path: string): Promise<void> {
  await mkdir(path.slice(0, path.lastIndexOf('/')));
}

async function deletePath(path: string): Promise<void> {
  if (await exists(path)) {
    await unlink(path);
  }
}

export const files: FileStorage = {
  async moveToDocuments(sourceUri, relativePath) {
    const targetPath = getDocumentPath(relativePath);
    await createParentDirectory(targetPath);
    await moveFile(convertUriToPath(sourceUri), targetPath);
  },

  async writeDocument(relativePath, base64) {
    const targetPath = getDocumentPath(relativePath);
    await createParentDirectory(targetPath);
    await writeFile(targetPath, base64, 'base64');
  },

  getDocumentUri: relativePath =>
    convertPathToUri(getDocumentPath(relativePath)),

  async listDocuments(relativeDirectory) {
    const directoryPath = getDocumentPath(relativeDirectory);
    return (await exists(directoryPath)) ? readdir(directoryPath) : [];
  },

  async writeCacheFile(fileName, text) {
    const path = `${cacheFilesPath}/${fileName}`;
    await mkdir(cacheFilesPath);
    await writeFile(path, text, 'utf8');
    return convertPathToUri(path);
  },

  deleteCacheFiles: () => deletePath(cacheFilesPath),

  readText: uri => readFile(convertUriToPath(uri), 'utf8'),

  readBase64: uri => readFile(convertUriToPath(uri), 'base64'),

  hasFile: uri => exists(convertUriToPath(uri)),

  deleteFile: uri => deletePath(convertUriToPath(uri)),

  createFormPart: async ({ uri, name, type }) => ({ uri, name, type }),
};
