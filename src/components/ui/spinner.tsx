import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import type { ColorToken } from '@/lib/theme/palette';
import { useColors } from '@/lib/theme/theme';
import { cn } from '@/lib/ui/cn';

type SpinnerProps = { color?: ColorToken; className?: string };

export function Spinner({ color = 'primary', className }: SpinnerProps) {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View className={cn('items-center justify-center', className)}>
      <ActivityIndicator
        aria-label={t('common.loading')}
        color={colors[color]}
      />
    </View>
  );
}
