import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useSpokenOnIos } from '@/hooks/ui/use-spoken-on-ios';
import type { Tone } from '@/lib/theme/palette';
import { cn } from '@/lib/ui/cn';

import { Button } from './button';
import { Card } from './card';
import { Icon } from './icon';
import { Text } from './text';

const BANNER_LOOKS = {
  info: { tone: 'blue', icon: Info },
  success: { tone: 'green', icon: CircleCheck },
  warning: { tone: 'amber', icon: TriangleAlert },
  error: { tone: 'red', icon: CircleAlert },
} satisfies Record<string, { tone: Tone; icon: LucideIcon }>;

type BannerProps = {
  message: string;
  title?: string;
  kind?: keyof typeof BANNER_LOOKS;
  icon?: LucideIcon;
  action?: { label: string; onPress: () => void; pending?: boolean };
  className?: string;
  children?: ReactNode;
};

/** A notice in the page. Screen readers say a warning or an error as it appears. */
export function Banner({
  message,
  title,
  kind = 'info',
  icon,
  action,
  className,
  children,
}: BannerProps) {
  const { tone, icon: usualIcon } = BANNER_LOOKS[kind];
  const urgent = kind === 'warning' || kind === 'error';
  useSpokenOnIos(urgent ? message : undefined);
  return (
    <Card tone={tone} className={cn('rounded-xl', className)}>
      <View className="flex-row flex-wrap justify-end gap-2.5">
        <View className="pt-0.5">
          <Icon as={icon ?? usualIcon} size={18} color={tone} />
        </View>
        <View
          role={urgent ? 'alert' : undefined}
          aria-live={urgent ? 'polite' : undefined}
          className="shrink grow basis-40"
        >
          {title && (
            <Text variant="label" color={tone}>
              {title}
            </Text>
          )}
          <Text className="text-sm">{message}</Text>
        </View>
        {action && (
          <Button
            variant="ghost"
            size="sm"
            className="-my-[11px] -mr-2 self-center"
            {...action}
          />
        )}
      </View>
      {children}
    </Card>
  );
}
