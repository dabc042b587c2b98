import type { QuestionSummary } from '@hk-life-q/contract';

import { currentQueryClient } from '@/lib/queries';

// In the account's cache, so that it goes with a block or a sign-out.
const PREVIEW_KEY = ['question-preview'];

/** Lets the next screen show what a list already holds while the rest loads. */
export function notePreview(question: QuestionSummary): void {
  currentQueryClient().setQueryData(PREVIEW_KEY, question);
}

export function findPreview(questionId: string): QuestionSummary | undefined {
  const noted = currentQueryClient().getQueryData<QuestionSummary>(PREVIEW_KEY);
  return noted?.id === questionId ? noted : undefined;
}
