import { View } from 'react-native';

import { cn } from '@/lib/ui/cn';

import { CountBadge } from './badge';
import { Text } from './text';
import { Touchable } from './touchable';

type SegmentedTabsProps<Value> = {
  options: readonly { value: Value; label: string; badge?: number }[];
  value: Value;
  onChange: (value: Value) => void;
  className?: string;
};

export function SegmentedTabs<Value>({
  options,
  value,
  onChange,
  className,
}: SegmentedTabsProps<Value>) {
  return (
    <View
      role="tablist"
      className={cn('flex-row flex-wrap rounded-xl bg-muted', className)}
    >
      {options.map(({ value: option, label, badge = 0 }) => {
        const selected = option === value;
        return (
          <Touchable
            key={label}
            role="tab"
            aria-selected={selected}
            className="shrink grow rounded-xl p-[3px]"
            onPress={() => onChange(option)}
          >
            <View
              className={cn(
                'grow flex-row items-center justify-center gap-1.5 rounded-[9px] border px-2 py-1',
                selected ? 'border-input bg-card' : 'border-transparent',
              )}
            >
              <Text
                variant="label"
                color={selected ? 'foreground' : 'muted-foreground'}
                className="shrink text-center"
              >
                {label}
              </Text>
              <CountBadge count={badge} />
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
