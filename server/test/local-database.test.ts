import { fsyncSync } from 'node:fs';
import { join } from 'node:path';

import { sql } from 'drizzle-orm';
import { expect, onTestFinished, test, vi } from 'vitest';

import { openLocalDatabase } from '../src/db/local-database';
import { freshStorage } from './support/fresh-storage';

vi.mock('node:fs', { spy: true });

// The sync is patched into PGlite's file system, so an upgrade could silently undo it.
test('a commit reaches the disk before it returns, and vacuuming keeps the rows', async () => {
  const storage = await freshStorage({ local: true });
  const database = await openLocalDatabase(
    join(storage.env.DATA_DIR, 'database'),
  );
  onTestFinished(() => database.close().then(storage.remove));

  for (const name of ['甲', '乙', '丙']) {
    fsyncSync.mockClear();
    await database.transaction(db =>
      db.execute(sql`insert into users (display_name) values (${name})`),
    );
    expect(fsyncSync).toHaveBeenCalled();
  }
  await database.vacuum();
  expect((await database.db.execute(sql`select from users`)).rows).toHaveLength(
    3,
  );
});
