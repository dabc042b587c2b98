import type { Answer, Question } from '@hk-life-q/contract';
import { TEXT_LIMITS } from '@hk-life-q/rules';
import Copy from 'lucide-react-native/icons/copy';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ArticlePicker } from '@/components/articles/ArticlePicker';
import { FormError } from '@/components/states/FormError';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { TextField } from '@/components/ui/text-field';
import { useAnswerForm } from '@/hooks/answers/use-answer-form';
import { useDeskKeys } from '@/hooks/answers/use-desk-keys';
import type { Obstacle } from '@/lib/answers/obstacle';
import { copyWords } from '@/lib/unsent/copy-words';

import { QuestionPane } from './QuestionPane';

type AnswerComposerProps = {
  questionId: string;
  /** Undefined once the writer may no longer see it. */
  question: Question | undefined;
  correctedId: string | undefined;
  /** Undefined for a new answer, and for one that cannot be read any more. */
  corrected: Answer | undefined;
  obstacle: Obstacle | undefined;
  submitLabel: string;
  onSent: (answer: Answer) => void;
};

export function AnswerComposer({
  questionId,
  question,
  correctedId,
  corrected,
  obstacle,
  submitLabel,
  onSent,
}: AnswerComposerProps) {
  const { t } = useTranslation();
  const { form, unsent, isSending, submit } = useAnswerForm(
    { questionId, correctedId, corrected },
    onSent,
  );
  const deskKeys = useDeskKeys(() => obstacle || isSending || submit());
  const hasText = unsent.state !== 'empty';
  const newHint = deskKeys.autoFocus
    ? 'answers.deskHint'
    : 'answers.saving.empty';
  const firstHint = correctedId ? 'answers.correctionHint' : newHint;

  // In the footer, which the keyboard never covers.
  const footer = obstacle ? (
    <>
      <Banner
        kind="warning"
        message={t(`answers.obstacles.${obstacle}`)}
        title={unsent.state === 'kept' ? t('answers.textKept') : undefined}
      />
      {hasText && (
        <Button
          variant="outline"
          icon={Copy}
          label={t('unsent.copy')}
          onPress={() => copyWords(form.getValues('body'))}
        />
      )}
    </>
  ) : (
    <>
      <FormError control={form.control} />
      <Button label={submitLabel} pending={isSending} onPress={submit} />
    </>
  );

  return (
    <Screen
      header={
        question && (
          <QuestionPane question={question} correctedId={correctedId} />
        )
      }
      footer={footer}
    >
      {(hasText || !obstacle) && (
        <TextField
          control={form.control}
          name="body"
          label={t('common.screens.answer')}
          hideLabel
          placeholder={t('answers.placeholder')}
          hint={t(hasText ? `answers.saving.${unsent.state}` : firstHint)}
          multiline
          minLines={6}
          limit={TEXT_LIMITS.answerBody}
          readOnly={isSending}
          {...deskKeys}
        />
      )}
      {question && !obstacle && (
        <Controller
          control={form.control}
          name="articles"
          render={({ field }) => (
            <ArticlePicker
              about={question.title}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      )}
    </Screen>
  );
}
