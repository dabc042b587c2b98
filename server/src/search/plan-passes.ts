import type { SearchQuery } from '@hk-life-q/rules/matching';

import {
  allOf,
  clausesOf,
  eitherOf,
  shareHoldingAll,
  type Clause,
} from './clauses';
import { loosePasses } from './loose-passes';
import {
  passOf,
  ROW_LIMIT,
  rowsHoldingAll,
  type Pass,
  type Scope,
} from './pass';

const WIDE_ROW_LIMIT = 150;
const LEAST_PARTS_ASKED = 3;
const NEXT_TO_NO_ROWS = 0.5;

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
