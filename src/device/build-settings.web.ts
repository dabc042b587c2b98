/// <reference types="vite/client" />

export const SERVER_URL: string = window.location.origin;

export const SENTRY_DSN: string = import.meta.env.SENTRY_DSN ?? '';
