import { PLACES, type DocumentTerms, type Place } from './document-terms';
import type { QueryPart, SearchQuery } from './query';

/** The share of documents that hold a term: above 0, and at most 1. */
export type TermShare = (term: string) => number;

export const TIERS = {
  someParts: 0,
  everyPart: 1,
  everyPartInTitle: 2,
} as const;
export type Tier = (typeof TIERS)[keyof typeof TIERS];

export type Match = { tier: Tier; score: number };
export type Candidate = DocumentTerms & { isResolved?: boolean };

const PLACE_WEIGHTS: Record<Place, number> = {
  [PLACES.title]: 1,
  [PLACES.impliedByTitle]: 0.7,
  [PLACES.body]: 0.45,
  [PLACES.impliedByBody]: 0.3,
};
const SYNONYM_WEIGHT = 0.88;
const RELATED_WEIGHT = 0.5;
const CHARACTER_WEIGHT = 0.45;
const MOST_FOR_A_NEAR_MISS = 0.7;
const LINK_WEIGHT = 0.12;
const RESOLVED_BOOST = 1.15;
const USUAL_TITLE_LENGTH = 18;
const LENGTH_PENALTY = 0.15;
/** A partial match must hold this much of the query, and score this much of the best. */
const LEAST_COVERAGE = 0.12;
const LEAST_OF_BEST = 0.4;

/** An upper bound: the terms of one part nearly always stand together. */
export function shareOfPart(part: QueryPart, shareOf: TermShare): number {
  return Math.max(
    Math.min(...part.spelling.map(shareOf)),
    ...part.concepts.map(shareOf),
  );
}

/** Inverse document frequency. */
export function weightOfShare(share: number): number {
  return Math.log(1 + 1 / share);
}

export function weightOfPart(part: QueryPart, shareOf: TermShare): number {
  // A rare spelling of a common thing lies between the two.
  const spelled = weightOfShare(Math.min(...part.spelling.map(shareOf)));
  const meant = weightOfShare(shareOfPart(part, shareOf));
  return part.share * (0.85 * meant + 0.15 * spelled);
}

/** The worst place among all of the terms, or the best among any of them. */
function placeOfPart(
  { spelling, concepts }: QueryPart,
  places: DocumentTerms['places'],
): { spelled: number; meant: number } {
  let spelled = 0;
  let meant = Infinity;
  for (const term of spelling) {
    spelled = Math.max(spelled, places.get(term) ?? Infinity);
  }
  for (const term of concepts) {
    meant = Math.min(meant, places.get(term) ?? Infinity);
  }
  return { spelled, meant };
}

const weightOfPlace = (place: number | undefined): number =>
  PLACE_WEIGHTS[place as Place] ?? 0;

/** Gives a function that scores one document, or passes over one that holds too little. */
export function createScorer(
  query: SearchQuery,
  shareOf: TermShare,
): (candidate: Candidate) => Match | undefined {
  const weigh = (terms: string[], factor: number): [string, number][] =>
    terms.map(term => [term, factor * weightOfShare(shareOf(term))]);
  const parts = query.parts.map(part => ({
    part,
    weight: weightOfPart(part, shareOf),
    related: weigh(part.related, RELATED_WEIGHT),
    characters: weigh(
      part.characters,
      (CHARACTER_WEIGHT * part.share) / Math.sqrt(part.characters.length),
    ),
  }));
  const links = weigh(query.links, LINK_WEIGHT);
  const fullWeight = parts.reduce((sum, { weight }) => sum + weight, 0);

  return ({ places, titleLength, isResolved }) => {
    const earnedBy = (terms: [string, number][]): number =>
      terms.reduce(
        (sum, [term, weight]) => sum + weight * weightOfPlace(places.get(term)),
        0,
      );
    let score = earnedBy(links);
    let heldWeight = 0;
    let worstPlace = 0;
    for (const { part, weight, related, characters } of parts) {
      const { spelled, meant } = placeOfPart(part, places);
      const place = Math.min(spelled, meant);
      const nearMiss = Math.min(
        Math.max(earnedBy(related), earnedBy(characters)),
        MOST_FOR_A_NEAR_MISS * weight,
      );
      score += Math.max(
        weight * weightOfPlace(spelled),
        weight * weightOfPlace(meant) * SYNONYM_WEIGHT,
        nearMiss,
      );
      heldWeight += place < Infinity ? weight : 0;
      worstPlace = Math.max(worstPlace, place);
    }
    // Near misses rank a document but never admit it: 按金 does not find 金魚.
    if (
      heldWeight === 0 ||
      Math.max(heldWeight, score) < LEAST_COVERAGE * fullWeight
    ) {
      return undefined;
    }
    const length = Math.min(titleLength / USUAL_TITLE_LENGTH, 4);
    return {
      tier:
        worstPlace <= PLACES.impliedByTitle
          ? TIERS.everyPartInTitle
          : worstPlace < Infinity
            ? TIERS.everyPart
            : TIERS.someParts,
      score:
        (score * (isResolved ? RESOLVED_BOOST : 1)) /
        (1 + LENGTH_PENALTY * length),
    };
  };
}

/** Best first, without the weak tail. Equal matches keep their order. */
export function orderMatches<Found extends Match>(
  matches: readonly Found[],
): Found[] {
  const best = matches.reduce((most, { score }) => Math.max(most, score), 0);
  return matches
    .filter(
      ({ tier, score }) =>
        tier > TIERS.someParts || score >= best * LEAST_OF_BEST,
    )
    .sort((one, other) => other.tier - one.tier || other.score - one.score);
}
