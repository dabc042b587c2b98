import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { cn } from '@/lib/ui/cn';

import { Icon } from './icon';
import { Text } from './text';

type DisclaimerProps = { className?: string };

export function Disclaimer({ className }: DisclaimerProps) {
  const { t } = useTranslation();
  return (
    <View className={cn('flex-row gap-2', className)}>
      <View className="pt-0.5">
        <Icon as={Info} size={14} color="muted-foreground" />
      </View>
      <Text variant="caption" className="flex-1">
        {t('common.disclaimer')}
      </Text>
    </View>
  );
}
