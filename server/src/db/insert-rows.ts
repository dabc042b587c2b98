import { sql } from 'drizzle-orm';

import type { Db } from './database';

/** Loads a JSON array of rows, keyed by column name, in one statement. */
export async function insertRows(
  db: Db,
  table: string,
  json: string,
): Promise<void> {
  // Only the columns that the rows have, so that any added since take their defaults.
  const columns = sql.join(
    Object.keys(JSON.parse(json)[0]).map(name => sql.identifier(name)),
    sql`, `,
  );
  const name = sql.identifier(table);
  await db.execute(
    sql`insert into ${name} (${columns}) select ${columns} from json_populate_recordset(null::${name}, ${json}::text::json)`,
  );
}
