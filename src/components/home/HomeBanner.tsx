import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';

import { HarbourScene } from './HarbourScene';

export function HomeBanner() {
  const { t } = useTranslation();
  return (
    <View className="-mb-2 overflow-hidden rounded-card bg-accent-soft">
      <View className="gap-0.5 px-4 pt-4">
        <Text variant="title" color="accent" className="text-xl font-bold">
          {t('home.headline')}
        </Text>
        <Text variant="muted">{t('home.tagline')}</Text>
      </View>
      <HarbourScene />
    </View>
  );
}
