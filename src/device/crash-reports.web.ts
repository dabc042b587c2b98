import { SENTRY_DSN } from './build-settings';

function withSentry(
  act: (sentry: typeof import('./crash-sentry.web')) => void,
): void {
  if (SENTRY_DSN) {
    // A reporter that cannot load must not become an error of its own.
    import('./crash-sentry.web').then(act).catch(() => {});
  }
}

export function startCrashReports(): void {
  withSentry(sentry => sentry.start());
}

export function reportCrash(error: unknown): void {
  withSentry(sentry => sentry.captureException(error));
}
