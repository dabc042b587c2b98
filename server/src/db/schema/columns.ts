import { sql } from 'drizzle-orm';
import { bigint, customType, pgSequence } from 'drizzle-orm/pg-core';

/** One counter orders the rows of every table, and is what a page's cursor holds. */
export const rowOrder = pgSequence('row_order');
export const NEXT_IN_ORDER = sql`nextval('row_order')`;
export const NOW = sql`now()`;

/** Read as ISO 8601 in UTC, which is how the API gives times. */
export const time = customType<{ data: string; driverData: string }>({
  dataType: () => 'timestamp(3) with time zone',
  fromDriver: value => new Date(value).toISOString(),
});

export const orderColumn = () =>
  bigint({ mode: 'number' }).notNull().default(NEXT_IN_ORDER);
export const nowColumn = () => time().notNull().default(NOW);
