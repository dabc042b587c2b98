import type { Remark } from '@hk-life-q/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SafetyButton } from '@/components/safety/SafetyButton';
import { Avatar } from '@/components/ui/avatar';
import { Card } from '@/components/ui/card';
import { StatusChip } from '@/components/ui/status-chip';
import { Text } from '@/components/ui/text';
import { UserText } from '@/components/ui/user-text';
import { useDates } from '@/lib/i18n/dates';

type RemarkCardProps = {
  type: 'post' | 'comment';
  remark: Remark;
  maxLines?: number;
  children?: ReactNode;
};

export function RemarkCard({
  type,
  remark,
  maxLines,
  children,
}: RemarkCardProps) {
  const dates = useDates();
  const { author, body, createdAt, visibility } = remark;
  return (
    <Card>
      <View className="flex-row items-center gap-2.5">
        <Avatar name={author.displayName} size={type === 'post' ? 36 : 28} />
        <View className="flex-1">
          <Text variant="label">{author.displayName}</Text>
          <Text variant="caption">{dates.relative(createdAt)}</Text>
        </View>
        {visibility === 'hidden' && <StatusChip status="hidden" />}
        <SafetyButton
          targetType={type}
          record={remark}
          author={author}
          className="-mr-2"
        />
      </View>
      <UserText text={body} numberOfLines={maxLines} />
      {children}
    </Card>
  );
}
