import { Column, getTableName, is, SQL } from 'drizzle-orm';
import type { SelectedFieldsOrdered } from 'drizzle-orm/pg-core';

// Drizzle works out anew, for every cell, what kind of field it is and where it goes.
// That took a seventh of a list's time, so a prepared query works it out once.

type Read = (cells: unknown[]) => unknown;
type Field = SelectedFieldsOrdered[number] & { at: number };
type Decoder = { mapFromDriverValue(value: unknown): unknown };

/** What Drizzle keeps private on a prepared query, under either driver. */
type Internals = {
  fields?: SelectedFieldsOrdered;
  joinsNotNullableMap?: Record<string, boolean>;
  customResultMapper?: (rows: unknown[][]) => unknown[];
};

function cellReader({ field, at }: Field): Read {
  const source = is(field, SQL.Aliased) ? field.sql : field;
  const decoder = is(source, Column)
    ? source
    : (source as unknown as { decoder: Decoder }).decoder;
  return cells =>
    cells[at] === null ? null : decoder.mapFromDriverValue(cells[at]);
}

function objectReader(fields: Field[], depth: number): Read {
  const keys = [...new Set(fields.map(({ path }) => path[depth] ?? ''))];
  const members = keys.map(key => {
    const own = fields.filter(({ path }) => path[depth] === key);
    const leaf = own.find(({ path }) => path.length === depth + 1);
    return {
      key,
      read: leaf ? cellReader(leaf) : objectReader(own, depth + 1),
    };
  });
  // Copies of one blank share a shape, which keeps all later work on them quick.
  const blank = { ...Object.fromEntries(keys.map(key => [key, null])) };
  return cells => {
    const row: Record<string, unknown> = { ...blank };
    for (const { key, read } of members) {
      row[key] = read(cells);
    }
    return row;
  };
}

export function withRowReader<Statement extends object>(
  statement: Statement,
): Statement {
  const internals: Internals = statement;
  const { fields, joinsNotNullableMap } = internals;
  // Drizzle turns a group of columns into null when its outer join finds nothing.
  const hasOptionalGroup = fields?.some(
    ({ path, field }) =>
      path.length > 1 &&
      is(field, Column) &&
      !joinsNotNullableMap?.[getTableName(field.table)],
  );
  if (fields && !hasOptionalGroup) {
    const read = objectReader(
      fields.map((field, at) => ({ ...field, at })),
      0,
    );
    internals.customResultMapper = rows => rows.map(read);
  }
  return statement;
}
