import {
  ARTICLE_TYPES,
  CATEGORIES,
  LANGUAGES,
  TEXT_LIMITS,
} from '@hk-life-q/rules';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { LabelledChips } from '@/components/admin/LabelledChips';
import type { ChipOption } from '@/components/ui/chip';
import { RowGroup, SwitchRow } from '@/components/ui/rows';
import { TextField } from '@/components/ui/text-field';
import { CATEGORY_LOOK } from '@/lib/theme/category-look';

import type { ArticleValues } from './article-form';
import { AuthorField } from './AuthorField';
import { SourceFields } from './SourceFields';

type ArticleFieldsProps = { control: Control<ArticleValues> };

type ChoiceFieldProps = ArticleFieldsProps & {
  name: 'type' | 'category' | 'language';
  options: ChipOption<string>[];
};

function ChoiceField({ control, name, options }: ChoiceFieldProps) {
  const { t } = useTranslation();
  const { field } = useController({ control, name });
  return (
    <LabelledChips
      label={t(`articles.editor.${name}`)}
      options={options}
      value={field.value}
      onChange={field.onChange}
    />
  );
}

export function ArticleFields({ control }: ArticleFieldsProps) {
  const { t } = useTranslation();
  const { field: visibility } = useController({ control, name: 'visibility' });
  return (
    <>
      <TextField
        control={control}
        name="title"
        label={t('articles.editor.title')}
        limit={TEXT_LIMITS.articleTitle}
      />
      <ChoiceField
        control={control}
        name="category"
        options={CATEGORIES.map(value => ({
          value,
          label: t(`categories.short.${value}`),
          ...CATEGORY_LOOK[value],
        }))}
      />
      <TextField
        control={control}
        name="body"
        label={t('articles.editor.body')}
        hint={t('articles.editor.bodyHint')}
        limit={TEXT_LIMITS.articleBody}
        multiline
        minLines={8}
        maxLines={16}
      />
      <ChoiceField
        control={control}
        name="type"
        options={ARTICLE_TYPES.map(value => ({
          value,
          label: t(`articles.types.${value}`),
        }))}
      />
      <ChoiceField
        control={control}
        name="language"
        options={LANGUAGES.map(value => ({
          value,
          label: t(`more.languages.${value}`),
        }))}
      />
      <SourceFields control={control} />
      <RowGroup>
        <AuthorField control={control} />
        <SwitchRow
          label={t('common.status.hidden')}
          hint={t('articles.editor.hiddenHint')}
          value={visibility.value === 'hidden'}
          onChange={hidden => visibility.onChange(hidden ? 'hidden' : 'public')}
        />
      </RowGroup>
    </>
  );
}
