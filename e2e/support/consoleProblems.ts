import type { Page } from '@playwright/test';

/** Messages that the browser or a library writes, and that a phone's release build would not. */
const PREVIEW_MESSAGES = [
  /^Failed to load resource/,
  /^WebSocket connection to .* failed/,
  /^BackHandler is not supported on web/,
  /^Animated: `useNativeDriver` is not supported/,
  /^Blocked aria-hidden on an element/,
  /^\[Reanimated\] Reduced motion setting is enabled/,
];

/** Returns a list that grows with each uncaught error, console error and warning. */
export function collectConsoleProblems(page: Page): string[] {
  const problems: string[] = [];
  page.on('pageerror', error => problems.push(error.stack ?? error.message));
  page.on('console', message => {
    const isProblem =
      message.type() === 'error' || message.type() === 'warning';
    if (
      isProblem &&
      !PREVIEW_MESSAGES.some(pattern => pattern.test(message.text()))
    ) {
      problems.push(message.text());
    }
  });
  return problems;
}
