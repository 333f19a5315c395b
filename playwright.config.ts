import { defineConfig } from '@playwright/test';
import which from 'which';

const BROWSER_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    BROWSER_COMMANDS.map(command =>
      which.sync(command, { nothrow: true }),
    ).find(Boolean);
  if (!executablePath) {
    throw new Error(
      `none of ${BROWSER_COMMANDS.join(
        ', ',
      )} is on PATH; install Chromium or set CHROMIUM_PATH`,
    );
  }
  return executablePath;
}

export default defineConfig({
  globalSetup: './e2e/support/globalSetup.ts',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // The tests share one server, and the pairing confirmation test affects every organisation.
  workers: 1,
  reporter: 'list',
  use: {
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: ['--disable-gpu', '--disable-quic'],
    },
  },
  projects: [
    { name: 'acceptance', testDir: 'e2e', testMatch: '*.spec.ts' },
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      testMatch: '*.screens.ts',
      timeout: 300_000,
    },
  ],
});
