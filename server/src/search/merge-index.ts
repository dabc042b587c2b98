import { sql } from 'drizzle-orm';

import { TERMS_INDEX } from '../db/schema';
import type { Services } from '../services';

/**
 * New entries wait in a list that every search reads whole. Left alone, it grows until
 * one unlucky write has to merge it into the index.
 */
export async function mergeNewEntries({ database }: Services): Promise<void> {
  // A transaction has a connection to itself, so no request waits behind this.
  await database.transaction(db =>
    db.execute(sql`select gin_clean_pending_list(${TERMS_INDEX}::regclass)`),
  );
}
