import Search from 'lucide-react-native/icons/search';
import { useTranslation } from 'react-i18next';

import { CachedArticles } from '@/components/articles/CachedArticles';
import { CategoryGrid } from '@/components/articles/CategoryGrid';
import { InboxButton } from '@/components/inbox/InboxButton';
import { TabHeader } from '@/components/shell/TabHeader';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { useIsOnline } from '@/hooks/queries/use-is-online';
import type { TabProps } from '@/lib/navigation/routes';

export function EncyclopediaScreen({ navigation }: TabProps<'Encyclopedia'>) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const search = (
    <IconButton
      icon={Search}
      variant="outline"
      label={t('common.screens.search')}
      onPress={() => navigation.navigate('Search')}
    />
  );
  return (
    <Screen
      header={
        <TabHeader
          title={t('common.tabs.encyclopedia')}
          actions={
            <>
              {search}
              <InboxButton />
            </>
          }
        />
      }
    >
      {!isOnline && <CachedArticles />}
      <CategoryGrid />
    </Screen>
  );
}
