import type { AnswerSummary, Page, WriterProfile } from '@hk-life-q/contract';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import {
  usePagedQuery,
  type PagedQuery,
} from '@/hooks/queries/use-paged-query';
import { api, describeError } from '@/lib/api';
import { showToast } from '@/lib/ui/toast';
import { writerKeys } from '@/lib/writers/keys';

export function useWriter(writerId: string): UseQueryResult<WriterProfile> {
  return useQuery({
    queryKey: writerKeys.profile(writerId),
    queryFn: ({ signal }) =>
      api('GET /writers/:id', { params: { id: writerId }, signal }),
  });
}

export function useWriterAnswers(
  writerId: string,
): PagedQuery<Page<AnswerSummary>> {
  return usePagedQuery('GET /writers/:id/answers', {
    queryKey: writerKeys.answers(writerId),
    params: { id: writerId },
  });
}

/** Takes whether to follow. */
export function useFollowing(
  writerId: string,
): UseMutationResult<unknown, Error, boolean> {
  const client = useQueryClient();
  const queryKey = writerKeys.profile(writerId);
  return useMutation({
    mutationFn: (following: boolean) =>
      api(`${following ? 'PUT' : 'DELETE'} /follows/:writerId`, {
        params: { writerId },
      }),
    onSuccess: (_, following) => {
      client.setQueryData<WriterProfile>(
        queryKey,
        writer => writer && { ...writer, following },
      );
    },
    onError: error => showToast(describeError(error), { kind: 'error' }),
    // Also overtakes a read from before the change, such as the one that a sign-in starts.
    onSettled: () => {
      void client.invalidateQueries({ queryKey });
    },
  });
}
