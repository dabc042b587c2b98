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

/** How many eras to read besides the current one, and how long they are. */
export type Reach = { eraShift: number; eraCount: number };

export function reachOf(span: number): Reach {
  const eraShift =
    ERA_SHIFTS.find(shift => span / 2 ** shift <= MOST_ERAS_AT_ONCE) ??
    LONGEST_ERA_SHIFT;
  const eraCount = Math.min(Math.ceil(span / 2 ** eraShift), MOST_ERAS_AT_ONCE);
  return { eraShift, eraCount };
}
