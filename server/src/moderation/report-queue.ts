import type {
  Checked,
  FiledReport,
  Page,
  ReportDetail,
} from '@hk-life-q/contract';
import {
  MAX_PAGE_SIZE,
  URGENT_REASONS,
  type ReportReason,
} from '@hk-life-q/rules';
import {
  and,
  desc,
  eq,
  getTableColumns,
  inArray,
  sql,
  type SQL,
} from 'drizzle-orm';

import type { Db } from '../db/database';
import { after, before, pagingOf, toPage } from '../db/paging';
import { reports, users } from '../db/schema';
import { found } from '../refusal';
import type { Services } from '../services';
import { onTarget } from './close-reports';
import { readContext } from './content-context';
import { managedColumns } from './manage-users';

const alike = sql`${reports} alike where alike.target_id = ${reports.targetId} and alike.target_type = ${reports.targetType} and alike.status = ${reports.status}`;

type ReportRow = FiledReport & { seq: number; targetAuthorId: string | null };

function selectReports(
  db: Db,
  which: SQL | undefined,
  order: SQL,
  limit: number,
): Promise<ReportRow[]> {
  return db
    .select({
      ...getTableColumns(reports),
      reporterName: users.displayName,
      reportCount: sql<number>`(select count(*)::int from ${alike})`,
      reasons: sql<
        ReportReason[]
      >`array(select distinct alike.reason from ${alike})`,
    })
    .from(reports)
    .leftJoin(users, eq(users.id, reports.reporterId))
    .where(which)
    .orderBy(order)
    .limit(limit);
}

export async function listReports(
  { db }: Services,
  query: Checked<'GET /admin/reports', 'query'>,
): Promise<Page<FiledReport>> {
  const { status, grouped, urgent } = query;
  const { cursor, rowLimit } = pagingOf(query);
  const oldestFirst = status === 'open';
  const urgentToo = urgent ? sql`and alike.reason in ${URGENT_REASONS}` : sql``;
  const which = and(
    status && eq(reports.status, status),
    urgent ? inArray(reports.reason, URGENT_REASONS) : undefined,
    grouped
      ? sql`not exists (select from ${alike} and alike.seq < ${reports.seq} ${urgentToo})`
      : undefined,
    (oldestFirst ? after : before)(reports.seq, cursor),
  );
  return toPage(
    await selectReports(
      db,
      which,
      oldestFirst ? sql`${reports.seq}` : desc(reports.seq),
      rowLimit,
    ),
    query,
    row => row,
  );
}

async function readAuthor(db: Db, id: string): Promise<ReportDetail['author']> {
  const against = eq(reports.targetAuthorId, id);
  const [author = null] = await db
    .select({
      ...managedColumns,
      timesReported: db.$count(reports, against),
      timesActioned: db.$count(
        reports,
        and(against, eq(reports.status, 'actioned')),
      ),
    })
    .from(users)
    .where(eq(users.id, id));
  return author;
}

export async function readReport(
  { db }: Services,
  id: string,
): Promise<ReportDetail> {
  const report = found(
    (await selectReports(db, eq(reports.id, id), desc(reports.seq), 1))[0],
  );
  const { targetType, targetId, targetAuthorId } = report;
  const [others, author, placed] = await Promise.all([
    selectReports(db, onTarget(report), desc(reports.seq), MAX_PAGE_SIZE),
    targetAuthorId ? readAuthor(db, targetAuthorId) : null,
    targetType === 'user' ? undefined : readContext(db, targetType, targetId),
  ]);
  const isOpen = report.status === 'open';
  return {
    ...report,
    reports: others,
    author,
    visibility: placed?.visibility ?? null,
    context: placed?.context ?? [],
    can: {
      hide: isOpen && targetType !== 'user',
      dismiss: isOpen,
      disable: isOpen && author !== null,
    },
  };
}
