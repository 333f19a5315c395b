import { execFileSync } from 'node:child_process';
import path from 'node:path';

export const PLATFORMS = ['android', 'ios'] as const;
export type PhonePlatform = (typeof PLATFORMS)[number];

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
export const BUILD_DIRECTORY = path.join(PROJECT_DIRECTORY, 'build');

/** Runs a script from node_modules and returns its standard output. */
export function runPackageScript(scriptPath: string, args: string[]): string {
  return execFileSync(
    process.execPath,
    [path.join(PROJECT_DIRECTORY, 'node_modules', scriptPath), ...args],
    { cwd: PROJECT_DIRECTORY, encoding: 'utf8', maxBuffer: 64 * 1024 * 1024 },
  );
}

export function reportProblems(problems: string[]): void {
  for (const problem of problems) {
    console.error(`error: ${problem}`);
    process.exitCode = 1;
  }
}
