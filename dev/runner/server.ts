import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { CACHE_DIRECTORY, ROOT_DIRECTORY } from './paths';

export const SERVER_BINARY_PATH = path.join(CACHE_DIRECTORY, 'bin/daymark');

/** Secrets for development and tests only. */
export const DEV_SECRETS = {
  TOKEN_SECRET: 'development-only-token-secret-0001',
  PIN_SECRET: 'development-only-pin-secret-000001',
};

const READY_TIMEOUT_MS = 120_000;

export async function buildServer(): Promise<void> {
  const goProcess = spawn(
    'go',
    ['build', '-buildvcs=false', '-o', SERVER_BINARY_PATH, './cmd/daymark'],
    { cwd: path.join(ROOT_DIRECTORY, 'server'), stdio: 'inherit' },
  );
  const [exitCode] = await once(goProcess, 'exit');
  if (exitCode !== 0) {
    throw new Error(`go build exited with code ${exitCode}`);
  }
}

/** Resolves once `url` answers 2xx; rejects as soon as its process has exited. */
export async function waitForUrl(
  url: string,
  hasExited: () => boolean,
): Promise<void> {
  const deadline = Date.now() + READY_TIMEOUT_MS;
  while (Date.now() < deadline) {
    if (hasExited()) {
      throw new Error(`a process exited before ${url} answered`);
    }
    const response = await fetch(url).catch(() => undefined);
    if (response?.ok) {
      return;
    }
    await sleep(100);
  }
  throw new Error(`${url} did not answer within ${READY_TIMEOUT_MS} ms`);
}
