import type { LucideIcon } from 'lucide-react-native';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import type { Tone } from '@/lib/theme/palette';
import { useColors } from '@/lib/theme/theme';
import { cn } from '@/lib/ui/cn';

import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

/** From here on there may be only a mouse, which cannot scroll a row sideways. */
const WIDE_WINDOW_PT = 640;

type ChipLook = { label: string; icon?: LucideIcon; tone?: Tone };

type ChipProps = ChipLook & {
  onPress: () => void;
  selected?: boolean;
  disabled?: boolean;
  role?: 'button' | 'radio' | 'checkbox';
};

export function Chip({
  label,
  icon,
  tone = 'accent',
  selected,
  role: givenRole,
  ...props
}: ChipProps) {
  const colors = useColors();
  const role = givenRole ?? (selected === undefined ? 'button' : 'checkbox');
  const ink = selected ? 'primary-foreground' : 'foreground';
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : selected}
      feedback="grow"
      className="min-w-11 max-w-full justify-center rounded-full py-1"
      {...props}
    >
      <View
        className="min-h-9 flex-row items-center gap-1.5 rounded-full border px-3.5"
        style={{
          backgroundColor: colors[selected ? tone : 'card'],
          borderColor: colors[selected ? tone : 'border'],
          opacity: props.disabled && !selected ? 0.5 : 1,
        }}
      >
        {icon && <Icon as={icon} size={16} color={selected ? ink : tone} />}
        <Text color={ink} className="shrink text-sm font-medium">
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

export type ChipOption<Value> = ChipLook & { value: Value };

type ChipRowProps<Value> = {
  /** What is being chosen, for screen readers. */
  label: string;
  options: readonly ChipOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** Wraps inside its parent. Otherwise it brings its own gutters, and scrolls sideways on a phone. */
  wrap?: boolean;
};

/** One choice among chips. */
export function ChipRow<Value>({
  label,
  options,
  value,
  onChange,
  wrap = false,
}: ChipRowProps<Value>) {
  const isWide = useWindowDimensions().width >= WIDE_WINDOW_PT;
  const scrolls = !wrap && !isWide;
  const chips = (
    <View
      role="radiogroup"
      aria-label={label}
      className={cn(
        'flex-row gap-x-2',
        !scrolls && 'flex-wrap',
        !wrap && 'px-4',
      )}
    >
      {options.map(({ value: option, ...look }) => (
        <Chip
          key={look.label}
          role="radio"
          selected={option === value}
          onPress={() => onChange(option)}
          {...look}
        />
      ))}
    </View>
  );
  return scrolls ? (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={{ flexGrow: 0, flexShrink: 0 }}
    >
      {chips}
    </ScrollView>
  ) : (
    chips
  );
}
