import type { Question } from '@hk-life-q/contract';

import { currentQueryClient } from '@/lib/queries';
import { markListsStale } from '@/lib/questions/cache';
import { questionKeys } from '@/lib/questions/keys';

export function rememberQuestion(question: Question): void {
  currentQueryClient().setQueryData(questionKeys.detail(question.id), question);
  markListsStale();
}
