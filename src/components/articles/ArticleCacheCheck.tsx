import { useArticleCacheCheck } from '@/hooks/articles/use-articles';

export function ArticleCacheCheck() {
  useArticleCacheCheck();
  return null;
}
