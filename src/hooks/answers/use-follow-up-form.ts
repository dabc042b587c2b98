import { useTranslation } from 'react-i18next';

import { useComposer, type Composer } from '@/hooks/ui/use-composer';
import { api } from '@/lib/api';
import { changeCachedQuestion } from '@/lib/questions/cache';
import { withFollowUp } from '@/lib/questions/thread';
import { announce } from '@/lib/ui/host';

export function useFollowUpForm(
  questionId: string,
  answerId: string,
  onSent: (followUpId: string) => void,
): Composer<{ body: string }> {
  const { t } = useTranslation();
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
      announce(t('answers.followUp.sent'));
      onSent(followUp.id);
    },
  );
}
