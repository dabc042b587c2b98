import type { MediaItem, Remark } from '@hk-life-q/contract';
import {
  canReport,
  type Actor,
  type ContentType,
  type MediaParentType,
} from '@hk-life-q/rules';
import { and, eq, sql, type SQL } from 'drizzle-orm';

import { CONTENT_TABLES } from './content-tables';
import type { Db } from './database';
import { among, prepared, type Slots } from './prepared';
import { articles, blocks, media, users } from './schema';
import { shownVisibility } from './visibility';

// What several areas show of one another's tables. Listing the fields keeps private ones out.
// Presenters add to their rows with Object.assign, which spares a copy of each.

export const personColumns = {
  id: users.id,
  displayName: users.displayName,
  role: users.role,
};

/** Join `users` on the author. */
export function remarkColumns(type: ContentType) {
  const { id, seq, authorId, body, createdAt } = CONTENT_TABLES[type];
  return {
    id,
    seq,
    authorId,
    author: personColumns,
    body,
    visibility: shownVisibility(type),
    createdAt,
  };
}

export function presentRemark<Row extends Omit<Remark, 'can'>>(
  viewer: Actor | null,
  row: Row,
): Row & Remark {
  return Object.assign(row, { can: { report: canReport(viewer, row) } });
}

export const articleSummaryColumns = {
  id: articles.id,
  title: articles.title,
  type: articles.type,
  category: articles.category,
  language: articles.language,
  authorId: articles.authorId,
  visibility: articles.visibility,
  publishedAt: articles.publishedAt,
  updatedAt: articles.updatedAt,
};

/** No public translation of this article comes earlier in the reader's order of languages. */
export function nearestTranslation(readingOrder: SQL): SQL {
  return sql`not exists (
    select from ${articles} other
    where other.group_id = ${articles.groupId} and other.visibility = 'public'
      and array_position(${readingOrder}::text[], other.language) < array_position(${readingOrder}::text[], ${articles.language})
  )`;
}

export function mediaPaths(id: string): { url: string; thumbnailUrl: string } {
  return { url: `/media/${id}`, thumbnailUrl: `/media/${id}/thumbnail` };
}

export function presentMedia(row: typeof media.$inferSelect): MediaItem {
  const {
    id,
    ownerId,
    parentType,
    parentId,
    kind,
    altText,
    durationSec,
    width,
    height,
    bytes,
  } = row;
  const { url, thumbnailUrl } = mediaPaths(id);
  return {
    id,
    ownerId,
    parentType,
    parentId,
    kind,
    altText,
    durationSec,
    width,
    height,
    bytes,
    url,
    thumbnailUrl: kind === 'image' ? thumbnailUrl : null,
  };
}

const selectAttached = prepared(
  (db, slots: Slots<{ parentType: string; parentIds: string[] }>) =>
    db
      .select()
      .from(media)
      .where(
        and(
          among(media.parentId, slots.parentIds),
          eq(media.parentType, slots.parentType),
          sql`${media.attached}`,
        ),
      )
      .orderBy(media.position),
);

/** The media of parents that the caller has already found visible. */
export async function listAttachedMedia(
  db: Db,
  parentType: MediaParentType,
  parentIds: string[],
): Promise<MediaItem[]> {
  return (await selectAttached(db, { parentType, parentIds })).map(
    presentMedia,
  );
}

const selectBlockers = prepared((db, slots: Slots<{ userIds: string[] }>) =>
  db
    .select({ id: blocks.blockerId })
    .from(blocks)
    .where(among(blocks.blockedId, slots.userIds)),
);

/** Whom a socket event about these people must not reach. */
export async function listBlockerIds(
  db: Db,
  userIds: string[],
): Promise<string[]> {
  return (await selectBlockers(db, { userIds })).map(row => row.id);
}
