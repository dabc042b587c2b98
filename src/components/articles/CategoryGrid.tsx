import { CATEGORIES } from '@hk-life-q/rules';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { IconDisc } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { CATEGORY_LOOK } from '@/lib/theme/category-look';

// Beyond this, half a phone's width would break a category's name mid-word.
const TWO_COLUMNS_UP_TO_SCALE = 1.25;

export function CategoryGrid() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const isTextLarge = useWindowDimensions().fontScale > TWO_COLUMNS_UP_TO_SCALE;
  return (
    <View className="flex-row flex-wrap gap-3">
      {CATEGORIES.map(category => {
        const { icon, tone } = CATEGORY_LOOK[category];
        return (
          <Card
            key={category}
            tone={tone}
            className={
              isTextLarge ? 'w-full' : 'grow basis-[45%] web:min-w-min'
            }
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
