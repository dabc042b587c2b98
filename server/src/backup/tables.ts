import { is } from 'drizzle-orm';
import { getTableConfig, PgTable } from 'drizzle-orm/pg-core';

import * as schema from '../db/schema';

/** Every lasting table, each after the tables that it refers to. */
export function tablesInLoadOrder(): string[] {
  const ordered = new Set<string>();
  function add(table: PgTable): void {
    const { name, foreignKeys } = getTableConfig(table);
    foreignKeys.forEach(key => add(key.reference().foreignTable));
    ordered.add(name);
  }
  for (const table of Object.values(schema)) {
    if (is(table, PgTable) && table !== schema.socketIoAttachments) {
      add(table);
    }
  }
  return [...ordered];
}
