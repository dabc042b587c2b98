import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { adminsOnly } from '@/components/admin/admins-only';
import { ArticleCard } from '@/components/articles/ArticleCard';
import { PagedList } from '@/components/states/PagedList';
import { Button } from '@/components/ui/button';
import { FixedScreen } from '@/components/ui/screen';
import { useAllArticles } from '@/hooks/articles/use-articles';

function AllArticles() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const query = useAllArticles();
  return (
    <FixedScreen
      footer={
        <Button
          icon={Plus}
          label={t('articles.editor.add')}
          onPress={() => navigate('ArticleEditor')}
        />
      }
    >
      <PagedList
        query={query}
        empty={{
          icon: BookOpen,
          tone: 'teal',
          title: t('articles.emptyTitle'),
        }}
        renderItem={article => <ArticleCard article={article} />}
      />
    </FixedScreen>
  );
}

export const AdminArticlesScreen = adminsOnly(AllArticles);
