import type { Person } from '@hk-life-q/contract';
import { useState } from 'react';
import { useController, useForm, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SearchField } from '@/components/search/SearchField';
import { LinkRow, Row, RowGroup } from '@/components/ui/rows';
import { Sheet } from '@/components/ui/sheet';
import { useSearch, useSearchWords } from '@/hooks/search/use-search';

import type { ArticleValues } from './article-form';

const SHOWN = 8;

type AuthorChoicesProps = { onChoose: (author: Person | null) => void };

function AuthorChoices({ onChoose }: AuthorChoicesProps) {
  const { t } = useTranslation();
  const { control } = useForm({ defaultValues: { q: '' } });
  const { data } = useSearch(
    { q: useSearchWords(control, 'q'), type: 'writers' },
    SHOWN,
  );
  return (
    <View className="gap-3">
      <SearchField control={control} label={t('articles.editor.findWriter')} />
      <RowGroup>
        {data?.writers.items.map(({ id, displayName, role }) => (
          <Row
            key={id}
            label={displayName}
            onPress={() => onChoose({ id, displayName, role })}
          />
        ))}
        <Row
          label={t('articles.editor.noAuthor')}
          onPress={() => onChoose(null)}
        />
      </RowGroup>
    </View>
  );
}

type AuthorFieldProps = { control: Control<ArticleValues> };

export function AuthorField({ control }: AuthorFieldProps) {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'author' });
  const [open, setOpen] = useState(false);

  function choose(author: Person | null): void {
    field.onChange(author);
    setOpen(false);
  }

  return (
    <>
      <LinkRow
        label={t('articles.author')}
        value={field.value?.displayName ?? t('articles.editor.noAuthor')}
        onPress={() => setOpen(true)}
      />
      <Sheet
        open={open}
        onClose={() => setOpen(false)}
        title={t('articles.author')}
      >
        <AuthorChoices onChoose={choose} />
      </Sheet>
    </>
  );
}
