import type { Article } from '@hk-life-q/contract';
import { LANGUAGES } from '@hk-life-q/rules';

import { adminsOnly } from '@/components/admin/admins-only';
import {
  valuesOf,
  type ArticleValues,
} from '@/components/articles/article-form';
import { ArticleEditor } from '@/components/articles/ArticleEditor';
import { NoDataState } from '@/components/states/NoDataState';
import { Screen } from '@/components/ui/screen';
import { useArticle } from '@/hooks/articles/use-articles';
import { useLanguage } from '@/lib/i18n/i18n';
import type { ScreenProps } from '@/lib/navigation/routes';

const BLANK: Omit<ArticleValues, 'language'> = {
  title: '',
  body: '',
  type: 'tip',
  category: 'housing',
  sources: [],
  author: null,
  visibility: 'public',
};

function startOfTranslation(original: Article): ArticleValues {
  const taken = [original, ...original.translations].map(
    ({ language }) => language,
  );
  return {
    ...valuesOf(original),
    language:
      LANGUAGES.find(language => !taken.includes(language)) ??
      original.language,
  };
}

function LoadedEditor({ route }: ScreenProps<'ArticleEditor'>) {
  const { articleId, translationOf } = route.params ?? {};
  const language = useLanguage();
  const sourceId = articleId ?? translationOf;
  const query = useArticle(sourceId);
  if (sourceId === undefined) {
    return <ArticleEditor start={{ ...BLANK, language }} />;
  }
  return query.data ? (
    <ArticleEditor
      key={sourceId}
      start={articleId ? valuesOf(query.data) : startOfTranslation(query.data)}
      articleId={articleId}
      translationOf={translationOf}
    />
  ) : (
    <Screen>
      <NoDataState query={query} />
    </Screen>
  );
}

export const ArticleEditorScreen = adminsOnly(LoadedEditor);
