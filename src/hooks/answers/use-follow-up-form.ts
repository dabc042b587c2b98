import { useComposer, type Composer } from '@/hooks/ui/use-composer';
import { api } from '@/lib/api';
import { changeCachedQuestion } from '@/lib/questions/cache';
import { withFollowUp } from '@/lib/questions/thread';

export function useFollowUpForm(
  questionId: string,
  answerId: string,
  onSent: (followUpId: string) => void,
): Composer<{ body: string }> {
  return useComposer(
    `follow-up/${answerId}`,
    { body: '' },
    (id, { body }: { body: string }) =>
      api('POST /answers/:id/follow-ups', {
        params: { id: answerId },
        body: { id, body },
      }),
    followUp => {
      changeCachedQuestion(questionId, known => withFollowUp(known, followUp));
      onSent(followUp.id);
    },
  );
}
