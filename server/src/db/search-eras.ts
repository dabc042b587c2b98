import { sql } from 'drizzle-orm';

// The search index files each entry under its eras as well as its terms. An era is a stretch
// of the row order, 2 ** shift long. So the newest matches of a common word can be read alone.

const ERA_SHIFTS = [8, 10, 12, 14, 16, 18, 20, 22, 24, 26];
export const ERA_SHIFT_STEP = 2;
const LONGEST_ERA_SHIFT = Math.max(...ERA_SHIFTS);
/** An era's key is its number times this, plus its shift. */
export const ERA_KEY_BASE = 32;
export const ERA_KEYS = sql.raw(
  `(array[${ERA_SHIFTS.map(shift => `(seq >> ${shift}) * ${ERA_KEY_BASE} + ${shift}`).join(', ')}])`,
);

const MOST_ERAS_AT_ONCE = 12;
/** Past this part of the index, picking out its eras costs more than reading every match. */
const MOST_WORTH_PICKING = 0.4;

/**
 * A search reads back `eraCount` eras of `firstShift`, then as many of each longer kind up to
 * `lastShift`. With `endsWhole`, that last step reads all that is left.
 */
export type Reach = {
  eraCount: number;
  firstShift: number;
  lastShift: number;
  endsWhole: boolean;
};

/** From the newest `firstPart` of the row order to about its newest `lastPart`. */
export function reachOf(
  lastSeq: number,
  firstPart: number,
  lastPart: number,
): Reach {
  const shiftToCover = (part: number, eras: number): number =>
    ERA_SHIFTS.find(shift => eras * 2 ** shift >= part * lastSeq) ??
    LONGEST_ERA_SHIFT;
  const first = Math.min(firstPart, lastPart, 1);
  const firstShift = shiftToCover(first, MOST_ERAS_AT_ONCE);
  const eraCount = Math.ceil((first * lastSeq) / 2 ** firstShift);
  const endsWhole = lastPart >= 1;
  // Each step reaches four times as far, so aiming at half of `lastPart` ends within twice of it.
  const lastShift = shiftToCover(
    endsWhole ? MOST_WORTH_PICKING : lastPart / 2,
    eraCount,
  );
  return {
    eraCount,
    firstShift,
    lastShift: Math.max(firstShift, lastShift),
    endsWhole,
  };
}
