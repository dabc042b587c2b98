import { sql } from 'drizzle-orm';
import { readMigrationFiles } from 'drizzle-orm/migrator';

import { MIGRATIONS_DIR } from '../paths';
import { StartupError } from '../startup-error';
import { rowsOf, type Db } from './database';

export const MIGRATIONS = { migrationsFolder: MIGRATIONS_DIR };

/** How many migrations this release knows, which is the version of its data. */
export function schemaVersion(): number {
  return readMigrationFiles(MIGRATIONS).length;
}

export function refuseIfNewer(
  what: string,
  version: number,
  known: number,
): void {
  if (version > known) {
    throw new StartupError(
      `${what} comes from a newer release (version ${version}; this one reads up to ${known}). Upgrade the server. Nothing was changed.`,
    );
  }
}

export async function refuseNewerDatabase(db: Db): Promise<void> {
  const [applied] = await rowsOf<{ count: number }>(
    db,
    sql`select count(*)::int from drizzle.__drizzle_migrations`,
  );
  refuseIfNewer('The database', applied?.count ?? 0, schemaVersion());
}
