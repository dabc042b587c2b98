import type { NoticeTargetType, NoticeType } from '@hk-life-q/rules';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  index,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';

import { mentionColumn, ownerColumn } from './accounts';
import { nowColumn, orderColumn } from './columns';

const subjectColumns = () => ({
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
    /** Shared by all the followers of one update, so that one broadcast can tell them. */
    id: uuid().notNull().defaultRandom(),
    ...subjectColumns(),
    userId: ownerColumn(),
    type: text().$type<NoticeType>().notNull(),
    actorId: mentionColumn(),
    read: boolean().notNull().default(false),
  },
  table => [
    primaryKey({ columns: [table.userId, table.id] }),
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
    id: uuid().primaryKey().defaultRandom(),
    ...subjectColumns(),
    writerId: ownerColumn(),
    exceptUserId: uuid(),
    /** Follows up to this place in the order have been told. */
    toldThrough: bigint({ mode: 'number' }).notNull().default(0),
  },
  table => [index().on(table.seq)],
);
