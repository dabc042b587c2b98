import type { Question } from '@hk-life-q/contract';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SimilarSuggestions } from '@/components/search/SimilarSuggestions';
import { Button } from '@/components/ui/button';
import { useMember } from '@/hooks/auth/use-me';
import { useDraftEditor } from '@/hooks/drafts/use-draft-editor';
import { ApiError, isRefusal } from '@/lib/api';
import { rememberQuestion } from '@/lib/ask/remember-question';
import {
  type DraftContent,
  isBlank,
  type LocalDraft,
} from '@/lib/drafts/draft';
import { publishWithImages } from '@/lib/images/uploads';
import type { ScreenProps } from '@/lib/navigation/routes';
import { showToast } from '@/lib/ui/toast';

import { LatestDraftRow } from './LatestDraftRow';
import { FOOTER_BUTTON, PublishButton } from './PublishButton';
import { QuestionForm } from './QuestionForm';
import { SaveStatus } from './SaveStatus';

type AskComposerProps = {
  draft: LocalDraft | null;
  content: DraftContent;
  navigation: ScreenProps<'Ask'>['navigation'];
};

export function AskComposer({ draft, content, navigation }: AskComposerProps) {
  const { t } = useTranslation();
  const accountId = useMember().id;
  const form = useForm<DraftContent>({ defaultValues: content });
  const editor = useDraftEditor(form, draft);

  // With the draft in its address, a reloaded page opens where it was.
  useEffect(
    () =>
      editor.store.subscribe(({ copyId }, before) => {
        if (copyId !== before.copyId && navigation.isFocused()) {
          navigation.setParams({
            draftId: copyId,
            title: undefined,
            category: undefined,
          });
        }
      }),
    [editor, navigation],
  );

  function explain(error: unknown): never {
    if (isRefusal(error, 'id_taken')) {
      const message = t('ask.alreadyAsked');
      throw new ApiError('refused', { code: error.code, message });
    }
    throw error;
  }

  async function publish(written: DraftContent): Promise<Question> {
    const question = await publishWithImages(
      { accountId, parentType: 'question' },
      written.images,
      images => {
        if (images !== written.images) {
          form.setValue('images', images);
        }
        return editor.submit({ ...written, images }).catch(explain);
      },
    );
    rememberQuestion(question);
    showToast(t('ask.published'));
    return question;
  }

  async function saveAndLeave(): Promise<void> {
    if (isBlank(form.getValues())) {
      showToast(t('drafts.nothingToSave'), { kind: 'error' });
    } else if (await editor.save().catch(() => null)) {
      showToast(t('drafts.saved'));
      navigation.popTo('Tabs', {
        screen: 'Questions',
        params: { section: 'mine', list: 'drafts' },
      });
    }
  }

  return (
    <QuestionForm
      form={form}
      opening={!draft && <LatestDraftRow />}
      suggestions={<SimilarSuggestions control={form.control} />}
      status={<SaveStatus editor={editor} />}
      buttons={
        <>
          <Button
            variant="outline"
            className={FOOTER_BUTTON}
            label={t('drafts.save')}
            onPress={saveAndLeave}
          />
          <PublishButton
            form={form}
            label={t('ask.submit')}
            publish={publish}
            onPublished={({ id }) =>
              navigation.replace('Question', { questionId: id })
            }
          />
        </>
      }
    />
  );
}
