import type { ArticleSummary } from '@hk-life-q/contract';
import { useTranslation } from 'react-i18next';

import { Section } from '@/components/ui/section';
import { useCachedArticles } from '@/hooks/articles/use-articles';

import { ArticleCard } from './ArticleCard';

type CachedArticlesProps = Partial<Pick<ArticleSummary, 'category' | 'type'>>;

/** What can be read with no connection. */
export function CachedArticles({ category, type }: CachedArticlesProps) {
  const { t } = useTranslation();
  const shown = useCachedArticles()?.filter(
    article =>
      article.category === (category ?? article.category) &&
      article.type === (type ?? article.type),
  );
  return shown?.length ? (
    <Section title={t('articles.cached')}>
      {shown.map(article => (
        <ArticleCard key={article.id} article={article} />
      ))}
    </Section>
  ) : null;
}
