import type {
  ReportReason,
  ReportStatus,
  ReportTargetType,
  WatchedTermAction,
} from '@hk-life-q/rules';
import { sql } from 'drizzle-orm';
import {
  index,
  jsonb,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

import { mentionColumn } from './accounts';
import { nowColumn, orderColumn, time } from './columns';

export type ReportedCopy = { title?: string; body: string };

export const reports = pgTable(
  'reports',
  {
    id: uuid().primaryKey().defaultRandom(),
    seq: orderColumn(),
    /** Null when a watched term filed it. */
    reporterId: mentionColumn(),
    targetType: text().$type<ReportTargetType>().notNull(),
    targetId: uuid().notNull(),
    targetAuthorId: mentionColumn(),
    reason: text().$type<ReportReason>().notNull(),
    note: text().notNull().default(''),
    /** The target as it was reported, for administrators only. */
    copy: jsonb().$type<ReportedCopy>(),
    mediaIds: uuid().array().notNull().default([]),
    status: text().$type<ReportStatus>().notNull().default('open'),
    handledBy: uuid(),
    handledAt: time(),
    createdAt: nowColumn(),
  },
  table => [
    uniqueIndex().on(table.reporterId, table.targetType, table.targetId),
    index().on(table.status, table.seq),
    index().on(table.targetId),
    index().on(table.targetAuthorId),
    index()
      .using('gin', table.mediaIds)
      .where(sql`media_ids <> '{}'`),
  ],
);

export const watchedTerms = pgTable('watched_terms', {
  id: uuid().primaryKey(),
  seq: orderColumn(),
  term: text().notNull(),
  action: text().$type<WatchedTermAction>().notNull(),
  createdAt: nowColumn(),
});
