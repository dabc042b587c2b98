import type { ReportDetail } from '@hk-life-q/contract';
import { excerptOf, type ContentType, type Visibility } from '@hk-life-q/rules';
import { desc, eq, sql, type SQL } from 'drizzle-orm';

import { CONTENT_PARENTS, CONTENT_TABLES } from '../db/content-tables';
import type { Db } from '../db/database';
import { messages, questions, users } from '../db/schema';

const EXCERPT_CHARACTERS = 300;
const EARLIER_MESSAGES = 4;

export type ContentLine = {
  id: string;
  seq: number;
  targetType: ContentType;
  parentId: string | null;
  authorName: string;
  text: string;
  visibility: Visibility;
  withdrawn: boolean;
  createdAt: string;
};

/** Any kind of content as the console shows it, newest first. It ignores hiding and blocks. */
export async function listContent(
  db: Db,
  type: ContentType,
  which: SQL | undefined,
  limit: number,
): Promise<ContentLine[]> {
  const table = CONTENT_TABLES[type];
  const isQuestion = type === 'question';
  const rows = await db
    .select({
      id: table.id,
      seq: table.seq,
      parentId: sql<
        string | null
      >`${sql.raw(CONTENT_PARENTS[type]?.column ?? 'null')}`,
      authorName: users.displayName,
      text: isQuestion
        ? sql<string>`${questions.title} || ' — ' || ${table.body}`
        : table.body,
      visibility: table.visibility,
      withdrawn: isQuestion ? questions.withdrawn : sql<boolean>`false`,
      createdAt: table.createdAt,
    })
    .from(table)
    .innerJoin(users, eq(users.id, table.authorId))
    .where(which)
    .orderBy(desc(table.seq))
    .limit(limit);
  return rows.map(row => ({
    ...row,
    targetType: type,
    text: excerptOf(row.text, EXCERPT_CHARACTERS),
  }));
}

/** The content, then what it hangs under, up to the question or the post. */
export async function listChain(
  db: Db,
  type: ContentType,
  id: string,
): Promise<ContentLine[]> {
  const [line] = await listContent(
    db,
    type,
    eq(CONTENT_TABLES[type].id, id),
    1,
  );
  const parent = CONTENT_PARENTS[type];
  if (!line) {
    return [];
  }
  return [
    line,
    ...(parent && line.parentId
      ? await listChain(db, parent.type, line.parentId)
      : []),
  ];
}

function listEarlierMessages(db: Db, id: string): Promise<ContentLine[]> {
  const justBefore = sql`${messages.id} in (
    select earlier.id from ${messages} reported join ${messages} earlier on earlier.room_id = reported.room_id
    where reported.id = ${id} and earlier.position between reported.position - ${EARLIER_MESSAGES} and reported.position - 1)`;
  return listContent(db, 'message', justBefore, EARLIER_MESSAGES);
}

export async function readContext(
  db: Db,
  type: ContentType,
  id: string,
): Promise<Pick<ReportDetail, 'visibility' | 'context'>> {
  const [content, ...above] = await listChain(db, type, id);
  return {
    visibility: content?.visibility ?? null,
    context: (type === 'message'
      ? await listEarlierMessages(db, id)
      : above
    ).reverse(),
  };
}
