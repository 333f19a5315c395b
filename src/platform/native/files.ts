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

function getDocumentPath(relativePath: string): string {
  return `${DocumentDirectoryPath}/${relativePath}`;
}

export const files: FileStorage = {
  async moveToDocuments(sourceUri, relativePath) {
    const targetPath = getDocumentPath(relativePath);
    await mkdir(targetPath.slice(0, targetPath.lastIndexOf('/')));
    await moveFile(convertUriToPath(sourceUri), targetPath);
  },

  getDocumentUri: relativePath =>
    convertPathToUri(getDocumentPath(relativePath)),

  async listDocuments(relativeDirectory) {
    const directoryPath = getDocumentPath(relativeDirectory);
    return (await exists(directoryPath)) ? readdir(directoryPath) : [];
  },

  async writeCacheFile(fileName, text) {
    const path = `${CachesDirectoryPath}/${fileName}`;
    await writeFile(path, text, 'utf8');
    return convertPathToUri(path);
  },

  readText: uri => readFile(convertUriToPath(uri), 'utf8'),

  hasFile: uri => exists(convertUriToPath(uri)),

  async deleteFile(uri) {
    const path = convertUriToPath(uri);
    if (await exists(path)) {
      await unlink(path);
    }
  },

  createFormPart: async ({ uri, name, type }) => ({ uri, name, type }),
};
