import { randomUUID } from 'node:crypto';
import { access } from 'node:fs/promises';
import { join } from 'node:path';

import type { Services } from './services';
import { reasonOf } from './startup-error';

/**
 * Tries what would otherwise fail only when a member first needs it. These are
 * warnings, since the rest is worth serving while a mail server or a store is away.
 */
export async function warnOfFaultySettings({
  settings,
  messenger,
  files,
  log,
}: Services): Promise<void> {
  const key = randomUUID();
  const trials = {
    'Sign-in mail cannot be sent. Check SMTP_URL.': messenger.tryEmail?.(),
    [`Uploads cannot be stored. Check ${settings.S3_URL ? 'S3_URL' : 'DATA_DIR'}.`]:
      files.put(key, Buffer.from(key)).then(() => files.remove(key)),
    'There is no browser app to serve. Check WEB_DIR.': access(
      join(settings.WEB_DIR, 'index.html'),
    ),
  };
  await Promise.all(
    Object.entries(trials).map(([warning, trial]) =>
      trial?.catch(error => log.warn({ reason: reasonOf(error) }, warning)),
    ),
  );
}
