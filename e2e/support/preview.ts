import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import {
  CACHE_DIRECTORY,
  ROOT_DIRECTORY,
  VITE_CONFIG_PATH,
} from '../../dev/runner/paths';

const INPUT_FILES = ['App.tsx', 'package-lock.json'];
const INPUT_DIRECTORIES = ['src', 'dev'];

function listFiles(directory: string): string[] {
  return readdirSync(path.join(ROOT_DIRECTORY, directory), {
    recursive: true,
    withFileTypes: true,
  })
    .filter(entry => entry.isFile())
    .map(entry => path.join(entry.parentPath, entry.name));
}

function hashBuildInputs(): string {
  const filePaths = [
    ...INPUT_FILES.map(name => path.join(ROOT_DIRECTORY, name)),
    ...INPUT_DIRECTORIES.flatMap(listFiles),
  ];
  const hash = createHash('sha256');
  filePaths.forEach(filePath =>
    hash.update(filePath).update(readFileSync(filePath)),
  );
  return hash.digest('hex');
}

/**
 * Makes a development build, in which React and the libraries log their warnings.
 * Skips the build when no input has changed since the last one.
 */
export async function buildPreview(): Promise<void> {
  const stampPath = path.join(
    CACHE_DIRECTORY,
    'preview',
    `${hashBuildInputs()}.stamp`,
  );
  if (!existsSync(stampPath)) {
    process.env.NODE_ENV = 'development';
    const vite = await import('vite');
    await vite.build({
      configFile: VITE_CONFIG_PATH,
      mode: 'development',
      logLevel: 'error',
    });
    writeFileSync(stampPath, '');
  }
}

export async function servePreview(
  serverUrl: string,
): Promise<{ url: string; close: () => Promise<void> }> {
  process.env.SERVER_URL = serverUrl;
  const vite = await import('vite');
  const server = await vite.preview({
    configFile: VITE_CONFIG_PATH,
    // The proxy logs an error for each socket that a closing page resets.
    logLevel: 'silent',
    preview: { host: '127.0.0.1', port: 0 },
  });
  const { port } = server.httpServer.address() as AddressInfo;
  return { url: `http://127.0.0.1:${port}`, close: () => server.close() };
}
