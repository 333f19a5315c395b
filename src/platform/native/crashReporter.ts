import * as Sentry from '@sentry/react-native';
import type { CrashReporter } from '../types';

const SYNC_CATEGORY = 'sync';

const disabledReporter: CrashReporter = {
  captureError() {},
  addSyncBreadcrumb() {},
};

function isSyncBreadcrumb(breadcrumb: Sentry.Breadcrumb): boolean {
  return breadcrumb.category === SYNC_CATEGORY;
}

/** An error message can quote a photo's data, a PIN or a part of a PIN. */
function redactMessage(message: string | undefined): string | undefined {
  return message?.replace(/[\w+/=-]{64,}/g, '[data]').replace(/\d+/g, '#');
}

function scrubEvent(event: Sentry.ErrorEvent): Sentry.ErrorEvent {
  return {
    ...event,
    message: redactMessage(event.message),
    exception: event.exception && {
      values: event.exception.values?.map(exception => ({
        ...exception,
        value: redactMessage(exception.value),
      })),
    },
    // Native breadcrumbs are merged in without passing beforeBreadcrumb.
    breadcrumbs: event.breadcrumbs?.filter(isSyncBreadcrumb),
    // Holds the properties of a thrown value that is not an Error.
    extra: undefined,
    request: undefined,
  };
}

/**
 * Starts Sentry when `dsn` is set. The root component is not passed to
 * `Sentry.wrap`, which records the label of each touched key, and so the PIN.
 */
export function createCrashReporter(dsn: string | undefined): CrashReporter {
  if (!dsn) {
    return disabledReporter;
  }
  Sentry.init({
    dsn,
    sendDefaultPii: false,
    beforeBreadcrumb: breadcrumb =>
      isSyncBreadcrumb(breadcrumb) ? breadcrumb : null,
    beforeSend: scrubEvent,
    enableAutoSessionTracking: false,
    // Reports of native crashes bypass both callbacks, so the native SDKs
    // must not record touches or requests.
    enableAutoBreadcrumbTracking: false,
    enableNetworkBreadcrumbs: false,
    enableUserInteractionBreadcrumbs: false,
  });
  return {
    captureError: error => Sentry.captureException(error),
    addSyncBreadcrumb: ({ code, attemptCount }) =>
      Sentry.addBreadcrumb({
        category: SYNC_CATEGORY,
        level: 'warning',
        data: { code, attemptCount },
      }),
  };
}
