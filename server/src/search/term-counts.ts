/* eslint-disable no-bitwise -- hashing */
import type { SearchGroup } from '@hk-life-q/contract';
import { and, desc, eq, gt, lte, sql } from 'drizzle-orm';

import type { Db } from '../db/database';
import { prepared, type Slots } from '../db/prepared';
import { searchEntries } from '../db/schema';
import { GROUP_OF_TYPE, lexemeOf } from '../db/search-terms';
import type { Services } from '../services';

// Each node counts the terms of the newest entries in memory, so no write waits on a
// shared counter and no search asks for one. Counts steer and weigh; they never exclude.

const SAMPLE_SIZE = 8000;
/** Small, since the local database answers no request meanwhile. */
const BATCH_SIZE = 100;
/** Counted by hash, so memory is fixed. A clash makes a rare term look a little less so. */
const SLOTS = 2 ** 19;
/** A term that the sample lacks is rare, not absent. */
const UNSEEN_COUNT = 0.3;
const SPACE = 32;

export type TermCounts = {
  /** How many entries the group has, of which `sampled` were counted. */
  size: number;
  sampled: number;
  lastSeq: number;
  slots: Uint16Array;
};

const countsByDb = new WeakMap<Db, Map<SearchGroup, TermCounts>>();

export function termCountsOf(db: Db, group: SearchGroup): TermCounts {
  const groups = countsByDb.get(db) ?? new Map<SearchGroup, TermCounts>();
  let counts = groups.get(group);
  if (!counts) {
    counts = { size: 0, sampled: 0, lastSeq: 0, slots: new Uint16Array(SLOTS) };
    countsByDb.set(db, groups.set(group, counts));
  }
  return counts;
}

/** FNV-1a. */
function slotOf(text: string, start: number, end: number): number {
  let hash = 0x811c9dc5;
  for (let at = start; at < end; at++) {
    hash = Math.imul(hash ^ text.charCodeAt(at), 0x01000193);
  }
  return ((hash >>> 16) ^ hash) & (SLOTS - 1);
}

/** The share of a group's entries that hold a term, in the title or anywhere. */
export function shareOfTerm(
  { slots, sampled }: TermCounts,
  group: SearchGroup,
  term: string,
  titleOnly: boolean,
): number {
  const countOf = (lexeme: string): number =>
    slots[slotOf(lexeme, 0, lexeme.length)] ?? 0;
  const count =
    countOf(lexemeOf(group, term, true)) +
    (titleOnly ? 0 : countOf(lexemeOf(group, term, false)));
  return Math.min(1, (count || UNSEEN_COUNT) / (sampled + 1));
}

function countEntry(counts: TermCounts, lexemes: string): void {
  const { slots } = counts;
  for (let start = 0, at = 0; at <= lexemes.length; at++) {
    if (at === lexemes.length || lexemes.charCodeAt(at) === SPACE) {
      const slot = slotOf(lexemes, start, at);
      slots[slot] = (slots[slot] ?? 0) + 1;
      start = at + 1;
    }
  }
  counts.size++;
  // Halving lets old words fade.
  if (++counts.sampled === 2 * SAMPLE_SIZE) {
    counts.sampled = SAMPLE_SIZE;
    counts.slots = slots.map(count => count >> 1);
  }
}

const { resultGroup, seq, titleTerms, bodyTerms } = searchEntries;

const selectNewer = prepared(
  (db, slots: Slots<{ group: SearchGroup; lastSeq: number }>) =>
    db
      .select({
        seq,
        lexemes: sql<string>`array_to_string(tsvector_to_array(${titleTerms} || ${bodyTerms}), ' ')`,
      })
      .from(searchEntries)
      .where(and(eq(resultGroup, slots.group), gt(seq, slots.lastSeq)))
      .orderBy(resultGroup, seq)
      .limit(BATCH_SIZE),
);

/** Passes over all but the newest entries, counting only how many there are. */
async function skipToSample(
  db: Db,
  group: SearchGroup,
  counts: TermCounts,
): Promise<void> {
  const from = and(eq(resultGroup, group), gt(seq, counts.lastSeq));
  const [edge] = await db
    .select({ seq })
    .from(searchEntries)
    .where(from)
    .orderBy(desc(seq))
    .offset(SAMPLE_SIZE)
    .limit(1);
  if (edge) {
    counts.size += await db.$count(
      searchEntries,
      and(from, lte(seq, edge.seq)),
    );
    counts.lastSeq = edge.seq;
  }
}

export async function countNewTerms({ db }: Services): Promise<boolean> {
  let more = false;
  for (const group of new Set(Object.values(GROUP_OF_TYPE))) {
    const counts = termCountsOf(db, group);
    const rows = await selectNewer(db, { group, lastSeq: counts.lastSeq });
    for (const row of rows.filter(newer => newer.seq > counts.lastSeq)) {
      countEntry(counts, row.lexemes);
      counts.lastSeq = row.seq;
    }
    if (rows.length === BATCH_SIZE) {
      await skipToSample(db, group, counts);
      more = true;
    }
  }
  return more;
}
