import { DEFAULT_PAGE_SIZE } from '@hk-life-q/rules';
import { sql, type Column, type SQL } from 'drizzle-orm';

import type { Db } from './database';
import { withRowReader } from './read-rows';

/** Each value as a placeholder. One that the caller leaves undefined is undefined here too. */
export type Slots<Values> = {
  [Name in keyof Values]: undefined extends Values[Name]
    ? SQL | undefined
    : SQL;
};

type Statement<Result> = {
  execute(values: Record<string, unknown>): Promise<Result>;
};

/** With the limit unknown, PostgreSQL plans every call afresh. So the usual one is written out. */
const USUAL_ROW_LIMIT = DEFAULT_PAGE_SIZE + 1;

/** The subquery hides the number of values from the planner, which would otherwise plan anew each time. */
export function among(column: Column, values: SQL): SQL {
  const type = sql.raw(`${column.getSQLType()}[]`);
  return sql`${column} = any((select ${values}::${type})::${type})`;
}

let statementCount = 0;

/**
 * Builds a query once for each combination of values that are present, and has the
 * database plan it once for each connection. `build` may branch on presence only.
 */
export function prepared<Values extends Record<string, unknown>, Result>(
  build: (
    db: Db,
    slots: Slots<Values>,
  ) => { prepare(name: string): Statement<Result> },
): (db: Db, values: Values) => Promise<Result> {
  const statements = new WeakMap<Db, Map<string, Statement<Result>>>();
  const names = new Map<string, string>();

  return (db, values) => {
    const present = Object.keys(values).filter(
      name => values[name] !== undefined,
    );
    const isUsualPage = values.rowLimit === USUAL_ROW_LIMIT;
    const variant = `${present.join()} ${isUsualPage}`;
    const known = statements.get(db) ?? new Map<string, Statement<Result>>();
    let statement = known.get(variant);
    if (!statement) {
      const name = names.get(variant) ?? `s${++statementCount}`;
      const slots = Object.fromEntries(
        present.map(key => [key, sql`${sql.placeholder(key)}`]),
      );
      if (isUsualPage) {
        slots.rowLimit = sql.raw(String(USUAL_ROW_LIMIT));
      }
      statement = withRowReader(
        build(db, slots as Slots<Values>).prepare(name),
      );
      names.set(variant, name);
      statements.set(db, known.set(variant, statement));
    }
    return statement.execute(values);
  };
}
