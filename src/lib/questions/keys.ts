/** Every list of questions is cached under `lists`, so one invalidation renews them all. */
export const questionKeys = {
  lists: ['questions'] as const,
  detail: (questionId: string) => ['question', questionId] as const,
};
