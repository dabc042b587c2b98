import type { SearchGroup } from '@hk-life-q/contract';
import type { Category } from '@hk-life-q/rules';
import {
  shareOfPart,
  weightOfShare,
  type QueryPart,
  type SearchQuery,
} from '@hk-life-q/rules/matching';

import { lexemeOf, termOfCategory } from '../db/search-terms';
import { shareOfTerm, type TermCounts } from './term-counts';

/** One trip to the index, for the newest `rowLimit` entries that satisfy `condition`. */
export type Pass = {
  group: SearchGroup;
  condition: string;
  titleOnly: boolean;
  /** How many of the newest entries to read before turning to the index. */
  scanLimit: number;
  rowLimit: number;
};

export type Scope = {
  group: SearchGroup;
  category?: Category;
  counts: TermCounts;
};

/** The most matches that a pass takes from the index, which gives them in no useful order. */
export const INDEX_ROW_LIMIT = 1000;
const ROW_LIMIT = 60;
const WIDE_ROW_LIMIT = 150;
const TITLE_SCAN_LIMIT = 1500;
const BODY_SCAN_LIMIT = 100;
const BRIEF_SCAN_LIMIT = 30;
const LEAST_PARTS_ASKED = 3;
const NEXT_TO_NO_ROWS = 0.5;
const MAX_PARTS_TOGETHER = 3;
// Words of one subject stand together more often than chance, so a loose pass expects
// fewer rows than it takes. The index pays for each term of a condition at each entry,
// and outside the title a term counts twice.
const LOOSE_IN_TITLE = { parts: 8, expectedRows: 60, rowLimit: 150 };
const LOOSE_ANYWHERE = { parts: 4, expectedRows: 25, rowLimit: ROW_LIMIT };
/** The index walks every entry of the rarest part in each combination. */
const MAX_ENTRIES_WALKED = 6000;

type Clause = { condition: string; share: number };

const anyOf = (conditions: string[]): string => `(${conditions.join('|')})`;
const allOf = (conditions: string[]): string => `(${conditions.join('&')})`;

function clausesOf(
  parts: QueryPart[],
  { group, counts }: Scope,
  titleOnly: boolean,
): Clause[] {
  const holds = (term: string): string => {
    const inTitle = `'${lexemeOf(group, term, true)}'`;
    return titleOnly
      ? inTitle
      : anyOf([inTitle, `'${lexemeOf(group, term, false)}'`]);
  };
  return parts
    .map(part => ({
      condition: anyOf([
        ...[part.spelling, part.pieces]
          .filter(terms => terms.length > 0)
          .map(terms => allOf(terms.map(holds))),
        ...part.concepts.map(holds),
      ]),
      share: shareOfPart(part, term =>
        shareOfTerm(counts, group, term, titleOnly),
      ),
    }))
    .sort((one, other) => one.share - other.share);
}

function rowsHoldingAll(clauses: Clause[], { counts }: Scope): number {
  return clauses.reduce((rows, { share }) => rows * share, counts.size);
}

function passOf(
  { group, category }: Scope,
  condition: string,
  titleOnly: boolean,
  rowLimit: number,
  scanLimit = 0,
): Pass {
  return {
    group,
    condition: category
      ? `${condition}&'${lexemeOf(group, termOfCategory(category), true)}'`
      : condition,
    titleOnly,
    scanLimit,
    rowLimit,
  };
}

/** Entries that hold every part, and perhaps a few more. */
function strictPass(clauses: Clause[], scope: Scope, titleOnly: boolean): Pass {
  const mostRows = (clauses[0]?.share ?? 0) * scope.counts.size;
  // Once the rarest parts leave next to nothing, the commoner ones only add work.
  const needed = clauses.filter(
    (_, at) =>
      at < LEAST_PARTS_ASKED ||
      rowsHoldingAll(clauses.slice(0, at), scope) > NEXT_TO_NO_ROWS,
  );
  const condition = allOf(needed.map(clause => clause.condition));
  // The index may cut off the newest matches of a common word, so a scan finds those.
  const mayOverflow = mostRows > INDEX_ROW_LIMIT / 2;
  const scanLimit =
    rowsHoldingAll(clauses, scope) < ROW_LIMIT
      ? BRIEF_SCAN_LIMIT
      : titleOnly
        ? TITLE_SCAN_LIMIT
        : BODY_SCAN_LIMIT;
  return passOf(
    scope,
    condition,
    titleOnly,
    ROW_LIMIT,
    mayOverflow ? scanLimit : 0,
  );
}

/** The least summed weight that only about `expectedRows` entries reach. */
function weightToAsk(
  clauses: Clause[],
  size: number,
  expectedRows: number,
): number {
  let shareByWeight = [1];
  for (const { share } of clauses) {
    const weight = Math.round(weightOfShare(share));
    const next = new Array<number>(shareByWeight.length + weight).fill(0);
    shareByWeight.forEach((reached, sum) => {
      next[sum] = (next[sum] ?? 0) + reached * (1 - share);
      next[sum + weight] = (next[sum + weight] ?? 0) + reached * share;
    });
    shareByWeight = next;
  }
  let asked = shareByWeight.length - 1;
  let rows = (shareByWeight[asked] ?? 0) * size;
  while (
    asked > 1 &&
    (rows += (shareByWeight[asked - 1] ?? 0) * size) <= expectedRows
  ) {
    asked--;
  }
  return asked;
}

/** For each clause, what it needs of the commoner ones to reach `weight`. */
function waysToReach(clauses: Clause[], weight: number, depth = 1): string[] {
  return clauses.flatMap(({ condition, share }, at) => {
    const missing = weight - Math.round(weightOfShare(share));
    if (missing <= 0 || depth === MAX_PARTS_TOGETHER) {
      return condition;
    }
    const rest = waysToReach(clauses.slice(at + 1), missing, depth + 1);
    return rest.length > 0 ? allOf([condition, anyOf(rest)]) : [];
  });
}

/** Entries that hold one rare part of a sentence, or a few common ones together. */
function loosePasses(
  query: SearchQuery,
  scope: Scope,
  titleOnly: boolean,
): Pass[] {
  const { size } = scope.counts;
  const { parts, expectedRows, rowLimit } = titleOnly
    ? LOOSE_IN_TITLE
    : LOOSE_ANYWHERE;
  // A text that spells a known word also holds its concept.
  const brief = query.parts.map(part =>
    part.concepts.length > 0 ? { ...part, spelling: [] } : part,
  );
  const clauses = clausesOf(brief, scope, titleOnly);
  const lone = clauses.filter(({ share }) => share * size <= 1);
  const combined = clauses.slice(lone.length, lone.length + parts);
  let walked = 0;
  const affordable = combined.filter(
    ({ share }, at) =>
      (walked += share * size) <= MAX_ENTRIES_WALKED || (titleOnly && at === 0),
  );
  const rare = lone.map(clause => clause.condition);
  const together = waysToReach(
    combined,
    weightToAsk(combined, size, expectedRows),
  ).slice(0, affordable.length);
  // When even all of the common parts together are common, they would crowd out the rare ones.
  const isCrowded = rowsHoldingAll(combined, scope) > expectedRows;
  return (isCrowded ? [rare, together] : [[...rare, ...together]])
    .filter(ways => ways.length > 0)
    .map(ways => passOf(scope, anyOf(ways), titleOnly, rowLimit));
}

/** Entries that hold any part: all that could match, so if it does not fill up, nothing is missed. */
function widePass(clauses: Clause[], scope: Scope, isCommon: boolean): Pass {
  return passOf(
    scope,
    anyOf(clauses.map(clause => clause.condition)),
    false,
    WIDE_ROW_LIMIT,
    isCommon ? BODY_SCAN_LIMIT : 0,
  );
}

/** What the last step found. `isFull` means that one of its passes reached its limit. */
export type Progress = { isFull: boolean; resultCount: number };

/** Yields the passes of each step, best results first, until `wanted` results are at hand. */
export function* planPasses(
  query: SearchQuery,
  scope: Scope,
  wanted: number,
): Generator<Pass[], void, Progress> {
  const clauses = clausesOf(query.parts, scope, false);
  const mostRows =
    clauses.reduce((sum, { share }) => sum + share, 0) * scope.counts.size;
  const isFew = Math.min(mostRows, scope.counts.size) <= ROW_LIMIT;
  if (isFew && !(yield [widePass(clauses, scope, false)]).isFull) {
    return;
  }
  let step: Pass[] = [];
  for (const titleOnly of [true, false]) {
    const own = titleOnly ? clausesOf(query.parts, scope, true) : clauses;
    step.push(strictPass(own, scope, titleOnly));
    // A pass that is unlikely to fill the page shares its round trip with the next.
    if (rowsHoldingAll(own, scope) >= wanted) {
      if ((yield step).resultCount >= wanted) {
        return;
      }
      step = [];
    }
  }
  const isSentence = query.parts.length > 1;
  if (isSentence) {
    step.push(
      ...loosePasses(query, scope, true),
      ...loosePasses(query, scope, false),
    );
  }
  if ((yield step).resultCount === 0 && isSentence) {
    yield [widePass(clauses, scope, mostRows > INDEX_ROW_LIMIT)];
  }
}
