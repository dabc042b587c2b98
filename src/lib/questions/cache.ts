import type { Question } from '@hk-life-q/contract';

import { currentQueryClient } from '@/lib/queries';
import { writerKeys } from '@/lib/writers/keys';

import { questionKeys } from './keys';

/** Lists and profiles are fetched again when someone comes back to them, not behind their back. */
export function markListsStale(): void {
  for (const queryKey of [questionKeys.lists, writerKeys.all]) {
    void currentQueryClient().invalidateQueries({
      queryKey,
      refetchType: 'none',
    });
  }
}

/** Shows the reply to a write at once, then fetches whatever else the write changed. */
export function changeCachedQuestion(
  questionId: string,
  change: (question: Question) => Question,
): void {
  const client = currentQueryClient();
  const queryKey = questionKeys.detail(questionId);
  client.setQueryData<Question>(queryKey, known => known && change(known));
  void client.invalidateQueries({ queryKey });
  markListsStale();
}
