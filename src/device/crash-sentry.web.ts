import { globalHandlersIntegration, init } from '@sentry/browser';

import { SENTRY_DSN } from './build-settings';
import { scrubCrash } from './crash-scrubbing';

export { captureException } from '@sentry/browser';

export function start(): void {
  init({
    dsn: SENTRY_DSN,
    beforeSend: scrubCrash,
    defaultIntegrations: [globalHandlersIntegration()],
  });
}
