// Babel replaces both reads with their values, and refuses a release with no server.
declare const process: { env: { SERVER_URL?: string; SENTRY_DSN?: string } };

/** The server's origin, with no trailing slash. */
export const SERVER_URL: string =
  process.env.SERVER_URL || 'http://localhost:3000';

/** Empty when crash reports are off. */
export const SENTRY_DSN: string = process.env.SENTRY_DSN || '';
