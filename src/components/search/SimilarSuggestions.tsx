import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import { useEffect } from 'react';
import type { Control, FieldPath } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { LinkRow, RowGroup } from '@/components/ui/rows';
import { STATUS_LOOK } from '@/components/ui/status-chip';
import {
  useSearch,
  useSearchWords,
  useSimilarQuestions,
} from '@/hooks/search/use-search';
import { notePreview } from '@/lib/questions/preview';
import { announce } from '@/lib/ui/host';

const QUESTIONS_SHOWN = 3;
const ARTICLES_SHOWN = 1;

type SimilarSuggestionsProps<Values extends { title: string }> = {
  control: Control<Values>;
};

/** What may already answer the title being typed. Each opens over the composer, which stays as it is. */
export function SimilarSuggestions<Values extends { title: string }>({
  control,
}: SimilarSuggestionsProps<Values>) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const title = useSearchWords(control, 'title' as FieldPath<Values>);
  const questions =
    useSimilarQuestions(title, QUESTIONS_SHOWN).data?.items ?? [];
  const articles =
    useSearch({ q: title, type: 'articles' }, ARTICLES_SHOWN).data?.articles
      .items ?? [];
  const isShown = title !== '' && questions.length + articles.length > 0;
  useEffect(() => {
    if (isShown) {
      announce(t('search.similar'));
    }
  }, [isShown, t]);
  if (!isShown) {
    return null;
  }
  return (
    <RowGroup title={t('search.similar')}>
      {questions.map(question => (
        <LinkRow
          key={question.id}
          label={question.title}
          hint={t(`common.status.${question.status}`)}
          {...STATUS_LOOK[question.status]}
          onPress={() => {
            notePreview(question);
            navigate('Question', { questionId: question.id });
          }}
        />
      ))}
      {articles.map(article => (
        <LinkRow
          key={article.id}
          label={article.title}
          hint={t('common.tabs.encyclopedia')}
          icon={BookOpen}
          tone="teal"
          onPress={() => navigate('Article', { articleId: article.id })}
        />
      ))}
    </RowGroup>
  );
}
