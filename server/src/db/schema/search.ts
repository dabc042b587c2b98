import { pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

export const searchEntries = pgTable(
  'search_entries',
  {
    targetType: text().notNull(),
    targetId: uuid().notNull(),
    folded: text().notNull(),
  },
  table => [primaryKey({ columns: [table.targetId, table.targetType] })],
);
