import type { Message } from '@hk-life-q/contract';

/** What the socket said of a message, and when: the message itself, or null once hidden. */
export type Heard = Record<string, { message: Message | null; at: number }>;

/** Oldest first and each once. The socket's word is newer than the history's. */
export function mergeTimeline(history: Message[], heard: Heard): Message[] {
  // A restored message from before the loaded pages would otherwise stand above a gap.
  const oldest = history[history.length - 1]?.position ?? 0;
  const live = Object.values(heard).flatMap(({ message }) =>
    message && message.position >= oldest ? [message] : [],
  );
  return [...history.filter(({ id }) => !heard[id]), ...live].sort(
    (a, b) => a.position - b.position,
  );
}

/** A fetch that began at `moment` already knows all that was heard before it. */
export function heardSince(heard: Heard, moment: number): Heard {
  return Object.fromEntries(
    Object.entries(heard).filter(([, { at }]) => at >= moment),
  );
}
