import type { Question } from '@hk-life-q/contract';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { FieldError } from '@/components/ui/field-error';
import { Text } from '@/components/ui/text';
import { useMember } from '@/hooks/auth/use-me';
import { useUnsentText } from '@/hooks/ui/use-unsent-text';
import { api } from '@/lib/api';
import { rememberQuestion } from '@/lib/ask/remember-question';
import {
  contentOf,
  type DraftContent,
  isSameContent,
} from '@/lib/drafts/draft';
import { publishWithImages } from '@/lib/images/uploads';
import { confirm } from '@/lib/ui/confirm';
import { showToast } from '@/lib/ui/toast';

import { FOOTER_BUTTON, PublishButton } from './PublishButton';
import { QuestionForm } from './QuestionForm';

type QuestionEditorProps = { question: Question; onDone: () => void };

export function QuestionEditor({ question, onDone }: QuestionEditorProps) {
  const { t } = useTranslation();
  const accountId = useMember().id;
  const form = useForm<DraftContent>({ defaultValues: contentOf(question) });
  const unsent = useUnsentText(`question/${question.id}`, form);
  const { changeCategory } = question.can;

  async function publish(written: DraftContent): Promise<void> {
    if (isSameContent(written, contentOf(question))) {
      return unsent.discard();
    }
    const { title, body } = written;
    const category = (changeCategory && written.category) || undefined;
    const edited = await publishWithImages(
      { accountId, parentType: 'question' },
      written.images,
      images =>
        api('PATCH /questions/:id', {
          params: { id: question.id },
          body: { category, title, body, images },
          accountId,
        }),
    );
    unsent.discard();
    rememberQuestion(edited);
    showToast(t('ask.edit.saved'));
  }

  async function cancel(): Promise<void> {
    const mayDiscard =
      isSameContent(form.getValues(), contentOf(question)) ||
      (await confirm({
        title: t('ask.edit.discardTitle'),
        confirmLabel: t('ask.edit.discard'),
        destructive: true,
      }));
    if (mayDiscard) {
      unsent.discard();
      onDone();
    }
  }

  return (
    <QuestionForm
      form={form}
      isCategoryFixed={!changeCategory}
      status={
        unsent.state === 'failed' ? (
          <FieldError message={t('drafts.saveFailed')} />
        ) : (
          <Text variant="caption">
            {t(
              unsent.state === 'kept'
                ? 'ask.edit.unpublished'
                : 'ask.edit.note',
            )}
          </Text>
        )
      }
      buttons={
        <>
          <Button
            variant="outline"
            className={FOOTER_BUTTON}
            label={t('common.cancel')}
            onPress={cancel}
          />
          <PublishButton
            form={form}
            label={t('ask.edit.save')}
            publish={publish}
            onPublished={onDone}
          />
        </>
      }
    />
  );
}
