import { TEXT_LIMITS } from '@hk-life-q/rules';
import { useRef, type ReactNode } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { ImageAttachments } from '@/components/images/ImageAttachments';
import { FormError } from '@/components/states/FormError';
import { Screen } from '@/components/ui/screen';
import { TextField } from '@/components/ui/text-field';
import type { DraftContent } from '@/lib/drafts/draft';

import { CategoryField } from './CategoryField';
import { UrgentHelp } from './UrgentHelp';

type QuestionFormProps = {
  form: UseFormReturn<DraftContent>;
  isCategoryFixed?: boolean;
  /** Stands above the fields. */
  opening?: ReactNode;
  /** Stands under the title, so that an answer is seen before the details are written. */
  suggestions?: ReactNode;
  status?: ReactNode;
  buttons: ReactNode;
};

/** The page on which a question is written or edited. */
export function QuestionForm({
  form,
  isCategoryFixed = false,
  opening,
  suggestions,
  status,
  buttons,
}: QuestionFormProps) {
  const { t } = useTranslation();
  const page = useRef<KeyboardAwareScrollViewRef>(null);
  const { control } = form;
  return (
    <Screen
      scrollRef={page}
      footer={
        <>
          <FormError control={control} />
          {status}
          <View className="flex-row flex-wrap gap-x-3 gap-y-2">{buttons}</View>
        </>
      }
    >
      {opening}
      <CategoryField
        control={control}
        isFixed={isCategoryFixed}
        onMissing={() => page.current?.scrollTo({ y: 0 })}
      />
      <TextField
        control={control}
        name="title"
        label={t('ask.title.label')}
        placeholder={t('ask.title.placeholder')}
        limit={TEXT_LIMITS.questionTitle}
        // It wraps so that all of it can be read, yet Enter goes on to the details.
        multiline
        minLines={1}
        returnKeyType="next"
        submitBehavior="submit"
        blurOnSubmit
        onSubmitEditing={() => form.setFocus('body')}
      />
      {suggestions}
      <TextField
        control={control}
        name="body"
        label={t('ask.body.label')}
        placeholder={t('ask.body.placeholder')}
        limit={TEXT_LIMITS.questionBody}
        multiline
        minLines={6}
      />
      <UrgentHelp form={form} />
      <ImageAttachments form={form} parentType="question" />
    </Screen>
  );
}
