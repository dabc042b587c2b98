import { createHash } from 'node:crypto';

/** The same seed gives the same throws. */
export function createDice(seed: string | number) {
  let [block, used] = [Buffer.from(String(seed)), Infinity];
  function below(limit: number) {
    if (used >= block.length) {
      [block, used] = [createHash('sha512').update(block).digest(), 0];
    }
    used += 4;
    return block.readUInt32LE(used - 4) % limit;
  }
  return {
    below,
    percent: (chance: number) => below(100) < chance,
    oneOf: choices => choices[below(choices.length)],
    id: () =>
      'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () =>
        below(16).toString(16),
      ),
  };
}
