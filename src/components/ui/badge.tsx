import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import type { Tone } from '@/lib/theme/palette';
import { useColors } from '@/lib/theme/theme';
import { cn } from '@/lib/ui/cn';
import { capTextScale } from '@/lib/ui/host';

import { Icon } from './icon';
import { Text } from './text';

const MAX_SHOWN_COUNT = 99;
/** A count lies over an icon, which does not grow. */
const COUNT_CAP = capTextScale(11, 1.3);

type BadgeProps = {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
  className?: string;
};

/** A word in a pill. For one that can be pressed, see `Chip`. */
export function Badge({
  label,
  tone = 'neutral',
  icon,
  className,
}: BadgeProps) {
  const colors = useColors();
  return (
    <View
      className={cn(
        'max-w-full flex-row items-center gap-1 rounded-full px-2.5 py-[3px]',
        className,
      )}
      style={{ backgroundColor: colors[`${tone}-soft`] }}
    >
      {icon && <Icon as={icon} size={13} color={tone} />}
      <Text color={tone} className="shrink text-xs font-semibold">
        {label}
      </Text>
    </View>
  );
}

type CountBadgeProps = { count: number; className?: string };

export function CountBadge({ count, className }: CountBadgeProps) {
  if (!(count > 0)) {
    return null;
  }
  return (
    <View
      className={cn(
        'min-w-[18px] items-center rounded-full bg-destructive px-1 py-0.5',
        className,
      )}
    >
      <Text
        numberOfLines={1}
        className="text-2xs font-bold text-destructive-foreground"
        {...COUNT_CAP}
      >
        {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
      </Text>
    </View>
  );
}
