import type { Question } from '@hk-life-q/contract';

import { currentQueryClient } from '@/lib/queries';
import { questionKeys } from '@/lib/questions/keys';

export function rememberQuestion(question: Question): void {
  const client = currentQueryClient();
  client.setQueryData(questionKeys.detail(question.id), question);
  void client.invalidateQueries({ queryKey: questionKeys.lists });
}
