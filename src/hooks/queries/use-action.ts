import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { describeError } from '@/lib/api';
import { renewCache } from '@/lib/queries';
import { showToast } from '@/lib/ui/toast';

/** A write that may change what any screen shows, such as a block or an administrator's act. */
export function useAction<Input = void>(
  act: (input: Input) => Promise<unknown>,
  doneMessage?: string,
): UseMutationResult<unknown, Error, Input> {
  return useMutation({
    mutationFn: act,
    onSuccess: () => doneMessage && showToast(doneMessage),
    onError: error => showToast(describeError(error), { kind: 'error' }),
    // A refusal, too, often means that the screen is out of date.
    onSettled: () => {
      void renewCache();
    },
  });
}
