import type { ArticleSummary } from '@hk-life-q/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';

import { ArticleBadges } from './ArticleBadges';

type ArticleCardProps = {
  article: ArticleSummary;
  /** In place of the plain title, such as the same with a search's marks. */
  title?: ReactNode;
  excerpt?: ReactNode;
  /** In place of opening the article. */
  onPress?: () => void;
};

export function ArticleCard({
  article,
  title,
  excerpt,
  onPress,
}: ArticleCardProps) {
  const { navigate } = useNavigation();
  return (
    <Card
      onPress={
        onPress ?? (() => navigate('Article', { articleId: article.id }))
      }
    >
      <ArticleBadges article={article} />
      <Text variant="strong">{title ?? article.title}</Text>
      {excerpt && (
        <Text variant="muted" numberOfLines={3}>
          {excerpt}
        </Text>
      )}
    </Card>
  );
}
