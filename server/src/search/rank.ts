import type { SearchGroup } from '@hk-life-q/contract';
import {
  createScorer,
  orderMatches,
  type Candidate,
  type SearchQuery,
} from '@hk-life-q/rules/matching';

import type { Db } from '../db/database';
import { readVector } from '../db/search-terms';
import { readCandidates, type Audience, type CandidateRow } from './candidates';
import { planPasses } from './plan-passes';
import { shareOfTerm, termCountsOf } from './term-counts';

/** `answerId` is the answer that holds most of the query, if any holds some. */
export type Ranked = { id: string; answerId?: string };

type Result = Ranked & Candidate & { answerMatchLength: number };

/** A question and its answers count as one text. */
function gather(results: Map<string, Result>, rows: CandidateRow[]): void {
  for (const [id, answerId, titleLength, isResolved, vector] of rows) {
    const result = results.get(id) ?? {
      id,
      places: new Map(),
      titleLength: 0,
      isResolved: isResolved === 't',
      answerId: undefined,
      answerMatchLength: 0,
    };
    results.set(id, result);
    readVector(vector.trim(), result.places);
    result.titleLength ||= Number(titleLength);
    if (answerId && vector.length > result.answerMatchLength) {
      result.answerId = answerId;
      result.answerMatchLength = vector.length;
    }
  }
}

/** The best results of each group, at least `wanted` if there are so many. All groups share each round trip. */
export async function rankResults(
  db: Db,
  query: SearchQuery,
  audience: Audience,
  groups: SearchGroup[],
  { wanted, budget }: { wanted: number; budget: number },
): Promise<Partial<Record<SearchGroup, Ranked[]>>> {
  const searches = (query.parts.length > 0 ? groups : []).map(group => {
    const counts = termCountsOf(db, group);
    // A writer's categories are not in the index.
    const category = group === 'writers' ? undefined : audience.category;
    const plan = planPasses(query, { group, category, counts, budget }, wanted);
    return {
      group,
      counts,
      plan,
      passes: plan.next().value ?? [],
      results: new Map<string, Result>(),
    };
  });

  for (
    let passes;
    (passes = searches.flatMap(search => search.passes)).length > 0;
  ) {
    const found = await readCandidates(db, query, audience, passes);
    for (const search of searches) {
      const rowsOfPasses = found.splice(0, search.passes.length);
      rowsOfPasses.forEach(rows => gather(search.results, rows));
      const isFull = search.passes.some(
        (pass, at) => rowsOfPasses[at]?.length === pass.rowLimit,
      );
      search.passes =
        search.plan.next({ isFull, resultCount: search.results.size }).value ??
        [];
    }
  }

  return Object.fromEntries(
    searches
      .filter(({ results }) => results.size > 0)
      .map(({ group, counts, results }) => {
        const score = createScorer(query, term =>
          shareOfTerm(counts, group, term, false),
        );
        const matches = [...results.values()].flatMap(result => {
          const match = score(result);
          return match
            ? {
                id: result.id,
                answerId: result.answerId,
                tier: match.tier,
                score: match.score,
              }
            : [];
        });
        return [group, orderMatches(matches)];
      }),
  );
}
