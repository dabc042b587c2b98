import type { QuestionSummary, Reply } from '@hk-life-q/contract';
import type { Category } from '@hk-life-q/rules';

/** `unanswered` leaves out questions that another writer has answered. */
export type QueueFilter = { queue: 'open' | 'unanswered'; category?: Category };

export type QueueCounts = Reply<'GET /queue/counts'>;

export function countInQueue(
  counts: QueueCounts | undefined,
  { queue, category }: QueueFilter,
): number {
  return (counts?.categories ?? [])
    .filter(lane => !category || lane.category === category)
    .reduce((total, lane) => total + lane[queue], 0);
}

/** What follows a question in the queue, even if that one has left it meanwhile. */
export function restOfQueue(
  queue: QuestionSummary[],
  current: Pick<QuestionSummary, 'id' | 'submittedAt'>,
): QuestionSummary[] {
  const place = queue.findIndex(({ id }) => id === current.id);
  return place >= 0
    ? queue.slice(place + 1)
    : queue.filter(
        ({ submittedAt }) =>
          Date.parse(submittedAt) >= Date.parse(current.submittedAt),
      );
}
