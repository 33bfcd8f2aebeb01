import * as Sentry from '@sentry/react-native';

// Query strings hold searches and exclusions, which are health data. A value may contain
// unencoded spaces, so the match runs to the end of the line.
const QUERY_STRING_PATTERN = /\?[\w%[\]-]+=.*/g;
const BEARER_TOKEN_PATTERN = /Bearer \S+/g;

function scrubText(text: string | undefined): string | undefined {
  return text?.replace(QUERY_STRING_PATTERN, '').replace(BEARER_TOKEN_PATTERN, 'Bearer [Filtered]');
}

function scrubEvent(event: Sentry.ErrorEvent): Sentry.ErrorEvent {
  return {
    ...event,
    user: undefined,
    request: undefined,
    extra: undefined,
    breadcrumbs: undefined,
    message: scrubText(event.message),
    exception: event.exception && {
      values: event.exception.values?.map((entry) => ({ ...entry, value: scrubText(entry.value) })),
    },
  };
}

/** Starts Sentry, unless the build has no `dsn`. */
export function initializeCrashReporting(dsn: string | undefined): void {
  if (!dsn) return;
  Sentry.init({
    dsn,
    sendDefaultPii: false,
    enableAutoSessionTracking: false,
    // Breadcrumbs record URLs and console output. Native crash reports bypass beforeSend, so
    // breadcrumbs are disabled at the source; the native SDKs receive this option too.
    maxBreadcrumbs: 0,
    beforeSend: scrubEvent,
  });
}

export function reportError(error: unknown): void {
  Sentry.captureException(error);
}
