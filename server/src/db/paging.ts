import type { Page, PageQuery } from '@hk-life-q/contract';
import { gt, lt, type Column, type Placeholder, type SQL } from 'drizzle-orm';

export type Paging = { cursor?: number; rowLimit: number };

/** Asks for one row more than the page holds, to learn whether another page follows. */
export function pagingOf({ cursor, limit }: PageQuery): Paging {
  return { cursor, rowLimit: limit + 1 };
}

type Cursor = SQL | number | undefined;

export function before(order: Column, cursor: Cursor): SQL | undefined {
  return cursor === undefined ? undefined : lt(order, cursor);
}

export function after(order: Column, cursor: Cursor): SQL | undefined {
  return cursor === undefined ? undefined : gt(order, cursor);
}

/** Drizzle takes any SQL as a limit, though its types say otherwise. */
export function asLimit(slot: SQL): Placeholder {
  return slot as unknown as Placeholder;
}

export function toPage<Row extends { seq: number | null }, Item>(
  rows: Row[],
  { limit }: PageQuery,
  present: (row: Row) => Item,
): Page<Item> {
  const shown = rows.slice(0, limit);
  return {
    items: shown.map(present),
    nextCursor: rows.length > limit ? String(shown.at(-1)?.seq) : null,
  };
}
