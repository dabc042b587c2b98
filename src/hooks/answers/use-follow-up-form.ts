import { useForm, useFormState, type Control } from 'react-hook-form';

import { useUnsentText } from '@/hooks/ui/use-unsent-text';
import { api, showErrorOnForm } from '@/lib/api';
import { changeCachedQuestion } from '@/lib/questions/cache';
import { withFollowUp } from '@/lib/questions/thread';

type FollowUpForm = {
  control: Control<{ body: string }>;
  isSending: boolean;
  submit: () => Promise<void>;
};

export function useFollowUpForm(
  questionId: string,
  answerId: string,
  onSent: (followUpId: string) => void,
): FollowUpForm {
  const form = useForm({ defaultValues: { body: '' } });
  const { isSubmitting } = useFormState({ control: form.control });
  const unsent = useUnsentText(`follow-up/${answerId}`, form);

  async function send(body: string): Promise<void> {
    const followUp = await unsent.send(id =>
      api('POST /answers/:id/follow-ups', {
        params: { id: answerId },
        body: { id, body },
      }),
    );
    changeCachedQuestion(questionId, known => withFollowUp(known, followUp));
    onSent(followUp.id);
  }

  return {
    control: form.control,
    isSending: isSubmitting,
    submit: form.handleSubmit(({ body }) =>
      send(body).catch(error => showErrorOnForm(error, form)),
    ),
  };
}
