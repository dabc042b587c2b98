import { useTranslation } from 'react-i18next';

import { LatestArticles } from '@/components/articles/LatestArticles';
import { HomeBanner } from '@/components/home/HomeBanner';
import { HomeTiles } from '@/components/home/HomeTiles';
import { TabHeader } from '@/components/shell/TabHeader';
import { Screen } from '@/components/ui/screen';

export function HomeScreen() {
  const { t } = useTranslation();
  return (
    <Screen header={<TabHeader title={t('common.appName')} />}>
      <HomeBanner />
      <HomeTiles />
      <LatestArticles />
    </Screen>
  );
}
