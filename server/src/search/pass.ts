import type { SearchGroup } from '@hk-life-q/contract';
import type { Category } from '@hk-life-q/rules';

import { reachOf, type Reach } from '../db/search-eras';
import { lexemeOf, termOfCategory } from '../db/search-terms';
import { shareHoldingAll, type Clause } from './clauses';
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
  /** For the passes that ask for every part. The others are always quick. */
  budget: number;
};

/** The index gives matches in no useful order, so all that it gives must be read and sorted. */
export const MAX_MATCHES_AT_ONCE = 1000;
export const ROW_LIMIT = 60;
/** A pass first reaches back for a few more rows than it needs, since shares are only estimates. */
const SPARE_ROWS = 1.2;
/**
 * What a pass may cost, in entries walked times the terms looked at for each. A million
 * is about a tenth of a second. A pass that would cost more reads only the newest entries.
 */
export const BUDGETS = { thorough: 200_000, quick: 20_000 };
/** Stepping to an entry costs as much as looking at this many terms. */
const TERMS_PER_STEP = 4;

export function rowsHoldingAll(clauses: Clause[], { counts }: Scope): number {
  return shareHoldingAll(clauses) * counts.size;
}

/** `likelyShare` is the best guess at what the condition matches. */
export function passOf(
  { group, category, counts, budget }: Scope,
  { condition, share }: Clause,
  titleOnly: boolean,
  rowLimit: number,
  likelyShare = share,
): Pass {
  const within = category && termOfCategory(category);
  const size =
    counts.size * (within ? shareOfTerm(counts, group, within, true) : 1);
  const termCount = condition.split("'").length / 2;
  const partToFill = (SPARE_ROWS * rowLimit) / (likelyShare * size);
  const partThatFits = MAX_MATCHES_AT_ONCE / 2 / (share * size);
  const partAffordable =
    budget / (share * counts.size * (termCount + TERMS_PER_STEP));
  return {
    group,
    condition: within
      ? `${condition}&'${lexemeOf(group, within, true)}'`
      : condition,
    titleOnly,
    rowLimit,
    ...reachOf(
      counts.lastSeq,
      Math.min(partToFill, partThatFits),
      partAffordable,
    ),
  };
}
