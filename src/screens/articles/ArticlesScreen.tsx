import { ARTICLE_TYPES, type ArticleType } from '@hk-life-q/rules';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ArticleCard } from '@/components/articles/ArticleCard';
import { CachedArticles } from '@/components/articles/CachedArticles';
import { PagedList } from '@/components/states/PagedList';
import { ChipRow } from '@/components/ui/chip';
import { FixedScreen } from '@/components/ui/screen';
import { useArticles } from '@/hooks/articles/use-articles';
import { useHeader } from '@/hooks/ui/use-header';
import type { ScreenProps } from '@/lib/navigation/routes';
import { CATEGORY_LOOK } from '@/lib/theme/category-look';

export function ArticlesScreen({ route, navigation }: ScreenProps<'Articles'>) {
  const { t } = useTranslation();
  const { category } = route.params;
  const [type, setType] = useState<ArticleType>();
  const query = useArticles({ category, type });
  const cannotLoad =
    query.data === undefined && (query.isPaused || query.isError);
  useHeader({ title: t(`categories.name.${category}`) });

  const header = (
    <>
      <ChipRow
        label={t('articles.editor.type')}
        value={type}
        onChange={setType}
        options={[
          { value: undefined, label: t('common.all') },
          ...ARTICLE_TYPES.map(value => ({
            value,
            label: t(`articles.types.${value}`),
          })),
        ]}
      />
      {cannotLoad && (
        <View className="px-4">
          <CachedArticles category={category} type={type} />
        </View>
      )}
    </>
  );
  return (
    <FixedScreen>
      <PagedList
        query={query}
        header={header}
        renderItem={article => <ArticleCard article={article} />}
        empty={{
          ...CATEGORY_LOOK[category],
          title: t('articles.emptyTitle'),
          hint: t('search.askHint'),
          action: {
            label: t('articles.askYours'),
            onPress: () => navigation.navigate('Ask', { category }),
          },
        }}
      />
    </FixedScreen>
  );
}
