import { CATEGORIES } from '@hk-life-q/rules';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { IconDisc } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { CATEGORY_LOOK } from '@/lib/theme/category-look';

export function CategoryGrid() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  return (
    <View className="flex-row flex-wrap gap-3">
      {CATEGORIES.map(category => {
        const { icon, tone } = CATEGORY_LOOK[category];
        return (
          <Card
            key={category}
            tone={tone}
            className="grow basis-[45%]"
            onPress={() => navigate('Articles', { category })}
          >
            <IconDisc icon={icon} tone={tone} />
            <View>
              <Text variant="strong" color={tone} className="font-bold">
                {t(`categories.name.${category}`)}
              </Text>
              <Text variant="caption">{t(`articles.topics.${category}`)}</Text>
            </View>
          </Card>
        );
      })}
    </View>
  );
}
