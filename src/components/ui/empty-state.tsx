import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import type { Tone } from '@/lib/theme/palette';
import { cn } from '@/lib/ui/cn';

import { Button, type ButtonProps } from './button';
import { IconDisc } from './icon';
import { Text } from './text';

export type EmptyStateProps = {
  title: string;
  hint?: string;
  icon?: LucideIcon;
  tone?: Tone;
  action?: ButtonProps;
  className?: string;
};

export function EmptyState({
  title,
  hint,
  icon,
  tone,
  action,
  className,
}: EmptyStateProps) {
  return (
    <View className={cn('items-center gap-4 px-8 py-16', className)}>
      {icon && <IconDisc icon={icon} tone={tone} size={64} />}
      <View className="max-w-full gap-1">
        <Text variant="heading" className="text-center">
          {title}
        </Text>
        {hint && (
          <Text variant="muted" className="text-center">
            {hint}
          </Text>
        )}
      </View>
      {action && <Button {...action} />}
    </View>
  );
}
