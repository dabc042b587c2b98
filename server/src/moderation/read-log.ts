import type { LogEntry, Page, PageQuery } from '@hk-life-q/contract';
import { desc, eq, getTableColumns } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';

import { before, pagingOf, toPage } from '../db/paging';
import { adminLog, users } from '../db/schema';
import type { Services } from '../services';

const subjects = alias(users, 'subjects');

export async function readLog(
  { db }: Services,
  query: PageQuery,
): Promise<Page<LogEntry>> {
  const { cursor, rowLimit } = pagingOf(query);
  const rows = await db
    .select({
      ...getTableColumns(adminLog),
      adminName: users.displayName,
      subjectName: subjects.displayName,
    })
    .from(adminLog)
    .leftJoin(users, eq(users.id, adminLog.adminId))
    .leftJoin(subjects, eq(subjects.id, adminLog.subjectId))
    .where(before(adminLog.seq, cursor))
    .orderBy(desc(adminLog.seq))
    .limit(rowLimit);
  return toPage(rows, query, row => row);
}
