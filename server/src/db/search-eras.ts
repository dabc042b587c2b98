import { sql } from 'drizzle-orm';

// The search index files each entry under its eras as well as its terms. An era is a stretch
// of the row order, 2 ** shift long. So the newest matches of a common word can be read alone.

const ERA_SHIFTS = [8, 10, 12, 14, 16, 18, 20, 22, 24, 26];
export const ERA_SHIFT_STEP = 2;
export const LONGEST_ERA_SHIFT = Math.max(...ERA_SHIFTS);
/** An era's key is its number times this, plus its shift. */
export const ERA_KEY_BASE = 32;
export const ERA_KEYS = sql.raw(
  `(array[${ERA_SHIFTS.map(shift => `(seq >> ${shift}) * ${ERA_KEY_BASE} + ${shift}`).join(', ')}])`,
);

const MOST_ERAS_AT_ONCE = 12;

/**
 * A search reads `eraCount` eras before the current one, first at `firstShift` and then at each
 * longer one up to `lastShift`. At the longest shift it reads everything.
 */
export type Reach = { eraCount: number; firstShift: number; lastShift: number };

/** Both spans count back from the newest entry, in the row order. */
export function reachOf(firstSpan: number, lastSpan: number): Reach {
  const shiftToCover = (span: number, eras: number): number =>
    ERA_SHIFTS.find(shift => eras * 2 ** shift >= span) ?? LONGEST_ERA_SHIFT;
  const firstShift = shiftToCover(firstSpan, MOST_ERAS_AT_ONCE);
  const eraCount = Math.min(
    Math.ceil(firstSpan / 2 ** firstShift),
    MOST_ERAS_AT_ONCE,
  );
  // Each shift reaches four times as far as the last, so this is within twice of what was asked.
  const lastShift = Math.max(firstShift, shiftToCover(lastSpan / 2, eraCount));
  return { eraCount, firstShift, lastShift };
}
