import type { SearchGroup } from '@hk-life-q/contract';
import type { Category } from '@hk-life-q/rules';
import {
  shareOfPart,
  weightOfShare,
  type QueryPart,
  type SearchQuery,
} from '@hk-life-q/rules/matching';

import { reachOf, type Reach } from '../db/search-eras';
import { lexemeOf, termOfCategory } from '../db/search-terms';
import { shareOfTerm, type TermCounts } from './term-counts';

/** One trip to the index, for the newest `rowLimit` entries that satisfy `condition`. */
export type Pass = Reach & {
  group: SearchGroup;
  condition: string;
  titleOnly: boolean;
  rowLimit: number;
};

export type Scope = {
  group: SearchGroup;
  category?: Category;
  counts: TermCounts;
};

/** The index gives matches in no useful order, so all that it gives must be read and sorted. */
export const MAX_MATCHES_AT_ONCE = 1000;
const ROW_LIMIT = 60;
const WIDE_ROW_LIMIT = 150;
/** A pass first reaches back for a few more rows than it needs, since shares are only estimates. */
const SPARE_ROWS = 1.2;
/** Past this part of the index, picking out its eras costs more than reading every match. */
const MOST_WORTH_PICKING = 0.4;
const LEAST_PARTS_ASKED = 3;
const NEXT_TO_NO_ROWS = 0.5;
const MAX_PARTS_TOGETHER = 3;
// Words of one subject stand together more often than chance, so a loose pass expects
// fewer rows than it takes. The index pays for each term of a condition at each entry,
// and outside the title a term counts twice.
const LOOSE_IN_TITLE = { parts: 8, expectedRows: 60, rowLimit: 150 };
const LOOSE_ANYWHERE = { parts: 4, expectedRows: 25, rowLimit: ROW_LIMIT };
/** The index walks every entry of the rarest part in each combination. */
const MAX_ENTRIES_WALKED = 4000;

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

function shareHoldingAll(clauses: Clause[]): number {
  return clauses.reduce((all, { share }) => all * share, 1);
}

function rowsHoldingAll(clauses: Clause[], { counts }: Scope): number {
  return shareHoldingAll(clauses) * counts.size;
}

/** `share` is the most of the entries that the condition could match, and `likelyShare` the best guess. */
function passOf(
  { group, category, counts }: Scope,
  { condition, share }: Clause,
  titleOnly: boolean,
  rowLimit: number,
  likelyShare = share,
): Pass {
  const within = category && termOfCategory(category);
  const size =
    counts.size * (within ? shareOfTerm(counts, group, within, true) : 1);
  const spanOf = (part: number): number =>
    part < MOST_WORTH_PICKING ? part * counts.lastSeq : Infinity;
  const partToFill = (SPARE_ROWS * rowLimit) / (likelyShare * size);
  const partToOverflow = MAX_MATCHES_AT_ONCE / (share * size);
  const partAffordable = MAX_ENTRIES_WALKED / (share * size);
  return {
    group,
    condition: within
      ? `${condition}&'${lexemeOf(group, within, true)}'`
      : condition,
    titleOnly,
    rowLimit,
    ...reachOf(
      spanOf(Math.min(partToFill, partToOverflow * MOST_WORTH_PICKING)),
      spanOf(partAffordable),
    ),
  };
}

function eitherOf(clauses: Clause[]): Clause {
  return {
    condition: anyOf(clauses.map(({ condition }) => condition)),
    share: Math.min(
      1,
      clauses.reduce((sum, { share }) => sum + share, 0),
    ),
  };
}

/** Entries that hold every part, and perhaps a few more. */
function strictPass(clauses: Clause[], scope: Scope, titleOnly: boolean): Pass {
  // Once the rarest parts leave next to nothing, the commoner ones only add work.
  const needed = clauses.filter(
    (_, at) =>
      at < LEAST_PARTS_ASKED ||
      rowsHoldingAll(clauses.slice(0, at), scope) > NEXT_TO_NO_ROWS,
  );
  const condition = allOf(needed.map(clause => clause.condition));
  const share = clauses[0]?.share ?? 0;
  return passOf(
    scope,
    { condition, share },
    titleOnly,
    ROW_LIMIT,
    shareHoldingAll(needed),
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
function waysToReach(clauses: Clause[], weight: number, depth = 1): Clause[] {
  return clauses.flatMap((clause, at) => {
    const { condition, share } = clause;
    const missing = weight - Math.round(weightOfShare(share));
    if (missing <= 0 || depth === MAX_PARTS_TOGETHER) {
      return clause;
    }
    const rest = waysToReach(clauses.slice(at + 1), missing, depth + 1);
    return rest.length > 0
      ? { condition: allOf([condition, eitherOf(rest).condition]), share }
      : [];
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
  const together = waysToReach(
    combined,
    weightToAsk(combined, size, expectedRows),
  ).slice(0, affordable.length);
  // When even all of the common parts together are common, they would crowd out the rare ones.
  const isCrowded = rowsHoldingAll(combined, scope) > expectedRows;
  return (isCrowded ? [lone, together] : [[...lone, ...together]])
    .filter(ways => ways.length > 0)
    .map(ways =>
      passOf(
        scope,
        eitherOf(ways),
        titleOnly,
        rowLimit,
        Math.max(expectedRows / size, shareHoldingAll(combined)),
      ),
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
  const anyPart = eitherOf(clauses);
  // All that could match, so if it does not fill up, nothing is missed.
  const wide = passOf(scope, anyPart, false, WIDE_ROW_LIMIT);
  const isFew = anyPart.share * scope.counts.size <= ROW_LIMIT;
  if (isFew && !(yield [wide]).isFull) {
    return;
  }
  const titleOnlyFirst = scope.group === 'posts' ? [false] : [true, false];
  let step: Pass[] = [];
  for (const titleOnly of titleOnlyFirst) {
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
      ...titleOnlyFirst.flatMap(titleOnly =>
        loosePasses(query, scope, titleOnly),
      ),
    );
  }
  if ((yield step).resultCount === 0 && isSentence) {
    yield [wide];
  }
}
