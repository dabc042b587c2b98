import type { NoticeTargetType, NoticeType } from '@hk-life-q/rules';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  index,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';

import { mentionColumn, ownerColumn } from './accounts';
import { nowColumn, orderColumn } from './columns';

const subjectColumns = () => ({
  id: uuid().primaryKey().defaultRandom(),
  seq: orderColumn(),
  targetType: text().$type<NoticeTargetType>().notNull(),
  targetId: uuid().notNull(),
  questionId: uuid(),
  answerId: uuid(),
  createdAt: nowColumn(),
});

/** Holds ids only. The words are built when read, from what the reader may still see. */
export const notices = pgTable(
  'notices',
  {
    ...subjectColumns(),
    userId: ownerColumn(),
    type: text().$type<NoticeType>().notNull(),
    actorId: mentionColumn(),
    read: boolean().notNull().default(false),
  },
  table => [
    index().on(table.userId, table.seq),
    index()
      .on(table.userId, table.actorId)
      .where(sql`not read`),
    index().on(table.actorId),
  ],
);

/** A writer's update that their followers have yet to be told of. */
export const outbox = pgTable(
  'outbox',
  {
    ...subjectColumns(),
    writerId: ownerColumn(),
    exceptUserId: uuid(),
    /** Follows up to this place in the order have been told. */
    toldThrough: bigint({ mode: 'number' }).notNull().default(0),
  },
  table => [index().on(table.seq)],
);
