import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ScreenStates } from '@/components/states/ScreenStates';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { useArticles } from '@/hooks/articles/use-articles';
import { itemsOf } from '@/lib/queries';

import { ArticleCard } from './ArticleCard';

const SHOWN = 3;

export function LatestArticles() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const query = useArticles({ limit: SHOWN });
  return (
    <Section
      title={t('articles.latest')}
      action={{
        label: t('common.seeAll'),
        onPress: () => navigate('Tabs', { screen: 'Encyclopedia' }),
      }}
    >
      <ScreenStates query={query} compact>
        {data =>
          itemsOf(data).length === 0 ? (
            <Text variant="muted">{t('articles.emptyTitle')}</Text>
          ) : (
            itemsOf(data).map(article => (
              <ArticleCard key={article.id} article={article} />
            ))
          )
        }
      </ScreenStates>
    </Section>
  );
}
