import { weightOfShare, type SearchQuery } from '@hk-life-q/rules/matching';

import {
  allOf,
  clausesOf,
  eitherOf,
  shareHoldingAll,
  type Clause,
} from './clauses';
import {
  BUDGETS,
  passOf,
  ROW_LIMIT,
  rowsHoldingAll,
  type Pass,
  type Scope,
} from './pass';

const MAX_PARTS_TOGETHER = 3;
// Words of one subject stand together more often than chance, so a loose pass expects
// fewer rows than it takes. The index pays for each term of a condition at each entry,
// and outside the title a term counts twice.
const LOOSE_IN_TITLE = { parts: 8, expectedRows: 60, rowLimit: 150 };
const LOOSE_ANYWHERE = { parts: 4, expectedRows: 25, rowLimit: ROW_LIMIT };
/** The index walks every entry of the rarest part in each combination. */
const MAX_ENTRIES_WALKED = 1000;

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
export function loosePasses(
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
  const likelyShare = Math.max(
    expectedRows / (size + 1),
    shareHoldingAll(combined),
  );
  return (isCrowded ? [lone, together] : [[...lone, ...together]])
    .filter(ways => ways.length > 0)
    .map(ways =>
      passOf(
        { ...scope, budget: BUDGETS.quick },
        eitherOf(ways),
        titleOnly,
        rowLimit,
        likelyShare,
      ),
    );
}
