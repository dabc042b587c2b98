import type { Question } from '@hk-life-q/contract';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { api, describeError } from '@/lib/api';
import { changeCachedQuestion } from '@/lib/questions/cache';
import { questionKeys } from '@/lib/questions/keys';
import { confirm } from '@/lib/ui/confirm';
import { showToast } from '@/lib/ui/toast';

type Outcome = {
  onSuccess: (question: Question) => void;
  onError: (error: Error) => void;
};

function useOutcome(questionId: string, doneMessage: string): Outcome {
  const client = useQueryClient();
  return {
    onSuccess: question => {
      changeCachedQuestion(questionId, () => question);
      showToast(doneMessage);
    },
    onError: error => {
      showToast(describeError(error), { kind: 'error' });
      void client.invalidateQueries({
        queryKey: questionKeys.detail(questionId),
      });
    },
  };
}

type PickBest = {
  /** The pick that is on its way. It is drawn over the cache, so a refusal has nothing to undo. */
  pendingId: string | undefined;
  pick: (answerId: string) => void;
};

export function usePickBest(questionId: string): PickBest {
  const { t } = useTranslation();
  const { mutate, isPending, variables } = useMutation({
    // Two quick picks reach the server in the order they were made.
    scope: { id: `best-answer/${questionId}` },
    mutationFn: (answerId: string) =>
      api('PUT /questions/:id/best-answer', {
        params: { id: questionId },
        body: { answerId },
      }),
    ...useOutcome(questionId, t('answers.picked')),
  });
  return { pendingId: isPending ? variables : undefined, pick: mutate };
}

type Withdrawal = { isPending: boolean; withdraw: () => Promise<void> };

export function useWithdrawal(questionId: string): Withdrawal {
  const { t } = useTranslation();
  const { mutate, isPending } = useMutation({
    mutationFn: () =>
      api('POST /questions/:id/withdrawal', { params: { id: questionId } }),
    ...useOutcome(questionId, t('questions.withdraw.done')),
  });
  return {
    isPending,
    withdraw: async () => {
      const isSure = await confirm({
        title: t('questions.withdraw.title'),
        message: t('questions.withdraw.warning'),
        confirmLabel: t('questions.withdraw.confirm'),
        destructive: true,
      });
      if (isSure) {
        mutate();
      }
    },
  };
}
