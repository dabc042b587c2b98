/** Every list of questions is cached under `lists`, so one invalidation renews them all. */
export const questionKeys = {
  lists: ['questions'] as const,
  browse: (filter: object) => ['questions', 'browse', filter] as const,
  recentlyResolved: ['questions', 'recently-resolved'] as const,
  mine: ['questions', 'mine'] as const,
  queues: ['questions', 'queue'] as const,
  queue: (filter: object) => ['questions', 'queue', filter] as const,
  queueCounts: ['questions', 'queue-counts'] as const,
  detail: (questionId: string) => ['question', questionId] as const,
};
