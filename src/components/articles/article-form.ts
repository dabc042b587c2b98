import type { Article, ArticleContent } from '@hk-life-q/contract';

export type ArticleValues = Omit<ArticleContent, 'authorId'> &
  Pick<Article, 'author'>;

export function valuesOf({
  title,
  body,
  type,
  category,
  language,
  sources,
  author,
  visibility,
}: Article): ArticleValues {
  return { title, body, type, category, language, sources, author, visibility };
}

export function contentOf({
  author,
  ...values
}: ArticleValues): ArticleContent {
  return { ...values, authorId: author?.id ?? null };
}
