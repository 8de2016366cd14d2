import type {Page} from '@playwright/test';

const EXPECTED_ERROR_PATTERNS = [
  // Chromium logs every refused request, and every request made offline.
  /^Failed to load resource: .*(status of 4\d\d|net::ERR_(CONNECTION_\w+|EMPTY_RESPONSE|SOCKET_NOT_CONNECTED|FAILED))/,
  /^WebSocket connection to .* failed/,
  // react-native-modal subscribes to Android's back button.
  /BackHandler is not supported on web/,
  // react-native-web calls an outdated onLayout handler from a timer, so FlashList looks up a row that has just left.
  /^Error: index out of bounds, not enough layouts/,
];

/** Collects the console errors and uncaught exceptions of a test's pages. */
export function createErrorCollector() {
  const messages: string[] = [];
  const allowedPatterns = [...EXPECTED_ERROR_PATTERNS];
  return {
    watchPage(page: Page) {
      page.on('pageerror', error =>
        messages.push(error.stack || error.message),
      );
      page.on('console', message => {
        if (message.type() === 'error') {
          messages.push(`${message.text()} (${message.location().url})`);
        }
      });
    },
    allowError(pattern: RegExp) {
      allowedPatterns.push(pattern);
    },
    listUnexpectedErrors: () =>
      messages.filter(
        message => !allowedPatterns.some(pattern => pattern.test(message)),
      ),
  };
}
