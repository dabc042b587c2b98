import { index, pgTable, uuid } from 'drizzle-orm/pg-core';

import { contentColumns } from './content-columns';

export const posts = pgTable('posts', contentColumns(), table => [
  index().on(table.seq),
  index().on(table.authorId),
]);

export const comments = pgTable(
  'comments',
  {
    ...contentColumns(),
    postId: uuid().references(() => posts.id, { onDelete: 'set null' }),
  },
  table => [index().on(table.postId, table.seq), index().on(table.authorId)],
);
