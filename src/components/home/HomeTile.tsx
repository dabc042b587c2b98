import type { LucideIcon } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CountBadge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { IconDisc } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useTileMinWidth } from '@/hooks/use-tile-min-width';
import type { Tone } from '@/lib/theme/palette';

type HomeTileProps = {
  name: 'ask' | 'encyclopedia' | 'search' | 'chat' | 'inbox' | 'calculators';
  icon: LucideIcon;
  tone: Tone;
  badge?: number;
  onPress: () => void;
};

export function HomeTile({
  name,
  icon,
  tone,
  badge = 0,
  onPress,
}: HomeTileProps) {
  const { t } = useTranslation();
  const minWidth = useTileMinWidth();
  const title = t(`home.tiles.${name}.title`);
  const hint = t(`home.tiles.${name}.hint`);
  return (
    <Card
      tone={tone}
      className="grow basis-[45%] rounded-tile"
      style={{ minWidth }}
      onPress={onPress}
    >
      <View className="flex-row items-start justify-between">
        <IconDisc icon={icon} tone={tone} />
        <CountBadge count={badge} />
      </View>
      <View>
        <Text variant="strong" color={tone} className="font-bold">
          {title}
        </Text>
        <Text variant="caption">{hint}</Text>
      </View>
    </Card>
  );
}
