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

function decoderOf({ field }: Field): Decoder {
  const source = is(field, SQL.Aliased) ? field.sql : field;
  return is(source, Column)
    ? source
    : (source as unknown as { decoder: Decoder }).decoder;
}

/** The source of an object literal. It holds our own field names, and never a value. */
function literalOf(fields: Field[], depth: number): string {
  const keys = [...new Set(fields.map(({ path }) => path[depth]))];
  const members = keys.map(key => {
    const own = fields.filter(({ path }) => path[depth] === key);
    const at = own.find(({ path }) => path.length === depth + 1)?.at;
    const value =
      at === undefined
        ? literalOf(own, depth + 1)
        : `cells[${at}] === null ? null : decoders[${at}].mapFromDriverValue(cells[${at}])`;
    return `${JSON.stringify(key)}: ${value}`;
  });
  return `{ ${members.join(', ')} }`;
}

/** Rows from one literal share a shape in V8. Copies of a blank row each get their own, which slows all later work on them. */
function compileReader(fields: Field[]): Read {
  // eslint-disable-next-line no-new-func
  const withDecoders = new Function(
    'decoders',
    `return cells => (${literalOf(fields, 0)});`,
  );
  return withDecoders(fields.map(decoderOf));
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
    const read = compileReader(fields.map((field, at) => ({ ...field, at })));
    internals.customResultMapper = rows => rows.map(read);
  }
  return statement;
}
