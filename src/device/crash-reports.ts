import * as Sentry from '@sentry/react-native';

import { SENTRY_DSN } from './build-settings';
import { scrubCrash } from './crash-scrubbing';

export function startCrashReports(): void {
  if (!SENTRY_DSN) {
    return;
  }
  Sentry.init({
    dsn: SENTRY_DSN,
    beforeSend: scrubCrash,
    // A native crash does not pass through `beforeSend`, so nothing is gathered for it.
    maxBreadcrumbs: 0,
    sendDefaultPii: false,
    attachScreenshot: false,
    attachViewHierarchy: false,
    enableAutoPerformanceTracing: false,
    enableAutoSessionTracking: false,
    enableCaptureFailedRequests: false,
  });
}

export function reportCrash(error: unknown): void {
  if (SENTRY_DSN) {
    Sentry.captureException(error);
  }
}
