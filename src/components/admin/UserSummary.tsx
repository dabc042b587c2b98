import type { ManagedUser } from '@hk-life-q/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '@/components/ui/avatar';
import { Badge } from '@/components/ui/badge';
import { CategoryChip } from '@/components/ui/category-chip';
import { Text } from '@/components/ui/text';
import { useDates } from '@/lib/i18n/dates';

type UserSummaryProps = { user: ManagedUser };

export function UserSummary({ user }: UserSummaryProps) {
  const { t } = useTranslation();
  const dates = useDates();
  const name = user.displayName || t('admin.unnamed');
  return (
    <View className="flex-row gap-3">
      <Avatar name={user.displayName || '?'} />
      <View className="flex-1 gap-1">
        <Text variant="strong">{name}</Text>
        <View className="flex-row flex-wrap gap-1.5">
          <Badge
            label={t(`admin.roles.${user.role}`)}
            tone={user.role === 'member' ? 'neutral' : 'accent'}
          />
          {user.status === 'disabled' && (
            <Badge label={t('admin.disabled')} tone="red" />
          )}
          {user.expertise.map(category => (
            <CategoryChip key={category} category={category} />
          ))}
        </View>
        <Text variant="caption">
          {t('admin.joined', { date: dates.date(user.createdAt) })}
        </Text>
      </View>
    </View>
  );
}
