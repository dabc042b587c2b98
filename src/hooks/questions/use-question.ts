import type { Question } from '@hk-life-q/contract';
import {
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';

import { useCatchUp } from '@/hooks/realtime/use-catch-up';
import { api } from '@/lib/api';
import { refetchChanged } from '@/lib/queries';
import { questionKeys } from '@/lib/questions/keys';
import { emit } from '@/lib/realtime';

export function questionQuery(questionId: string): UseQueryOptions<Question> {
  return {
    queryKey: questionKeys.detail(questionId),
    queryFn: ({ signal }) =>
      api('GET /questions/:id', { params: { id: questionId }, signal }),
  };
}

export function useQuestion(questionId: string): UseQueryResult<Question> {
  return useQuery(questionQuery(questionId));
}

/** The socket watches a question once, however many screens of the stack show it. */
const watchers = new Map<string, number>();

function holdWatch(questionId: string): () => void {
  watchers.set(questionId, (watchers.get(questionId) ?? 0) + 1);
  return () => {
    const left = (watchers.get(questionId) ?? 1) - 1;
    if (left > 0) {
      watchers.set(questionId, left);
    } else {
      watchers.delete(questionId);
      // A socket that has dropped watches nothing anyway.
      emit('question:unwatch', { questionId }).catch(() => {});
    }
  };
}

/** Asks for this question's changes, which `useLiveUpdates` then brings in. */
export function useLiveQuestion(questionId: string): UseQueryResult<Question> {
  useEffect(() => holdWatch(questionId), [questionId]);
  useCatchUp(
    () =>
      emit('question:watch', { questionId }).finally(() =>
        refetchChanged(questionKeys.detail(questionId)),
      ),
    questionId,
  );
  return useQuestion(questionId);
}
