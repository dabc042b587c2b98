import type {
  Answer,
  ArticleSummary,
  Page,
  QuestionSummary,
} from '@hk-life-q/contract';
import type { InfiniteData } from '@tanstack/react-query';
import { useForm, useFormState, type UseFormReturn } from 'react-hook-form';

import { useUnsentText, type UnsentText } from '@/hooks/ui/use-unsent-text';
import { api, isRefusal, showErrorOnForm } from '@/lib/api';
import { currentQueryClient, mapPagedItems } from '@/lib/queries';
import { changeCachedQuestion } from '@/lib/questions/cache';
import { questionKeys } from '@/lib/questions/keys';
import { withAnswer } from '@/lib/questions/thread';

export type AnswerValues = { body: string; articles: ArticleSummary[] };

export type AnswerForm = {
  form: UseFormReturn<AnswerValues>;
  unsent: UnsentText;
  isSending: boolean;
  submit: () => Promise<void>;
};

function dropFromQueue(questionId: string): void {
  const client = currentQueryClient();
  client.setQueriesData<InfiniteData<Page<QuestionSummary>, unknown>>(
    { queryKey: questionKeys.queues },
    pages =>
      mapPagedItems(pages, item => (item.id === questionId ? null : item)),
  );
  void client.invalidateQueries({ queryKey: questionKeys.queueCounts });
}

type Subject = { questionId: string; correctedId?: string; corrected?: Answer };

/** A new answer to the question or, given one, its correction. */
export function useAnswerForm(
  { questionId, correctedId, corrected }: Subject,
  onSent: (answer: Answer) => void,
): AnswerForm {
  const form = useForm<AnswerValues>({
    defaultValues: {
      body: corrected?.body ?? '',
      articles: corrected?.linkedArticles ?? [],
    },
  });
  const { isSubmitting } = useFormState({ control: form.control });
  const unsent = useUnsentText(
    correctedId ? `correction/${correctedId}` : `answer/${questionId}`,
    form,
  );

  function send({ body, articles }: AnswerValues): Promise<Answer> {
    const content = { body, linkedArticleIds: articles.map(({ id }) => id) };
    return unsent.send(id =>
      correctedId
        ? api('PATCH /answers/:id', {
            params: { id: correctedId },
            body: content,
          })
        : api('POST /questions/:id/answers', {
            params: { id: questionId },
            body: { id, ...content },
          }),
    );
  }

  function succeed(answer: Answer): void {
    dropFromQueue(questionId);
    changeCachedQuestion(questionId, question => withAnswer(question, answer));
    onSent(answer);
  }

  function fail(error: unknown): void {
    showErrorOnForm(error, form);
    if (isRefusal(error)) {
      void currentQueryClient().invalidateQueries({
        queryKey: questionKeys.detail(questionId),
      });
    }
  }

  return {
    form,
    unsent,
    isSending: isSubmitting,
    submit: form.handleSubmit(values => send(values).then(succeed, fail)),
  };
}
