#!/usr/bin/env node
import { join } from 'node:path';
import { parseArgs } from 'node:util';

import closeWithGrace from 'close-with-grace';

import { startServer } from './server';
import { readSettings, type Settings } from './settings';
import { StartupError } from './startup-error';

function howToSignIn({
  demo,
  SMTP_URL,
  ADMIN_EMAIL,
  DATA_DIR,
}: Settings): string {
  if (demo) {
    return 'Demo: nothing is kept. The sign-in screen offers the sample accounts.';
  }
  const where = SMTP_URL
    ? 'is emailed'
    : `is printed here, and added to ${join(DATA_DIR, 'mailbox.jsonl')}`;
  return `To be the administrator, sign in as ${ADMIN_EMAIL}. The code ${where}.`;
}

async function serve(demo: boolean): Promise<void> {
  const settings = readSettings(process.env, demo);
  const { origin, services, stop } = await startServer(settings);
  closeWithGrace({ logger: false }, async ({ err }) => {
    if (err) {
      services.log.fatal({ err }, 'stopping after an unexpected error');
    }
    await stop();
  });
  console.log(`Hong Kong Life Q is running at ${origin}/app/`);
  if (!settings.production) {
    console.log(howToSignIn(settings));
  }
}

try {
  const { values } = parseArgs({
    options: { demo: { type: 'boolean', default: false } },
    allowPositionals: true,
  });
  await serve(values.demo);
} catch (error) {
  const inUse = (error as NodeJS.ErrnoException).code === 'EADDRINUSE';
  console.error(
    inUse
      ? 'That port is in use. Set another PORT.'
      : error instanceof StartupError
        ? error.message
        : error,
  );
  process.exit(1);
}
