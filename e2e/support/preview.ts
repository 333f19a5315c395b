import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import {
  CACHE_DIRECTORY,
  ROOT_DIRECTORY,
  VITE_CONFIG_PATH,
} from '../../dev/runner/paths';

const BUILD_INPUTS = [
  'App.tsx',
  'src',
  'dev',
  'package-lock.json',
  ':!*.test.*',
];

function hashBuildInputs(): string {
  const filePaths = execFileSync(
    'git',
    [
      'ls-files',
      '-z',
      '--cached',
      '--others',
      '--exclude-standard',
      ...BUILD_INPUTS,
    ],
    { cwd: ROOT_DIRECTORY, encoding: 'utf8' },
  )
    .split('\0')
    .filter(Boolean)
    .map(relativePath => path.join(ROOT_DIRECTORY, relativePath))
    .filter(filePath => existsSync(filePath));
  const hash = createHash('sha256');
  filePaths.forEach(filePath =>
    hash.update(filePath).update(readFileSync(filePath)),
  );
  return hash.digest('hex');
}

/** Skips the build when no input has changed since the last one. */
export async function buildPreview(): Promise<void> {
  const stampPath = path.join(
    CACHE_DIRECTORY,
    'preview',
    `${hashBuildInputs()}.stamp`,
  );
  if (!existsSync(stampPath)) {
    const vite = await import('vite');
    await vite.build({ configFile: VITE_CONFIG_PATH, logLevel: 'error' });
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
