import type { SearchGroup } from '@hk-life-q/contract';
import { shareOfPart, type QueryPart } from '@hk-life-q/rules/matching';

import { lexemeOf } from '../db/search-terms';
import { shareOfTerm, type TermCounts } from './term-counts';

/** A condition in the index's own syntax, and the most of the entries that it could match. */
export type Clause = { condition: string; share: number };

const anyOf = (conditions: string[]): string => `(${conditions.join('|')})`;
export const allOf = (conditions: string[]): string =>
  `(${conditions.join('&')})`;

/** One for each part, rarest first. */
export function clausesOf(
  parts: QueryPart[],
  { group, counts }: { group: SearchGroup; counts: TermCounts },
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

export function shareHoldingAll(clauses: Clause[]): number {
  return clauses.reduce((all, { share }) => all * share, 1);
}

export function eitherOf(clauses: Clause[]): Clause {
  return {
    condition: anyOf(clauses.map(({ condition }) => condition)),
    share: Math.min(
      1,
      clauses.reduce((sum, { share }) => sum + share, 0),
    ),
  };
}
