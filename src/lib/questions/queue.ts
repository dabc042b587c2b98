import type { QuestionSummary, Reply } from '@hk-life-q/contract';
import type { Category } from '@hk-life-q/rules';

/** `unanswered` leaves out questions that another writer has answered. */
export type QueueFilter = { queue: 'open' | 'unanswered'; category?: Category };

export type QueueCounts = Reply<'GET /queue/counts'>;

function lanesOf(
  counts: QueueCounts | undefined,
  { category }: QueueFilter,
): QueueCounts['categories'] {
  return (counts?.categories ?? []).filter(
    lane => !category || lane.category === category,
  );
}

export function countInQueue(
  counts: QueueCounts | undefined,
  filter: QueueFilter,
): number {
  return lanesOf(counts, filter).reduce(
    (total, lane) => total + lane[filter.queue],
    0,
  );
}

/** The count, with a plus if the server stopped counting one of its categories. */
export function showCount(counts: QueueCounts, filter: QueueFilter): string {
  const hasMore = lanesOf(counts, filter).some(
    lane => lane[filter.queue] >= counts.cap,
  );
  return `${countInQueue(counts, filter)}${hasMore ? '+' : ''}`;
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
