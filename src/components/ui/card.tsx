import { StyleSheet, View, type ViewProps } from 'react-native';

import type { Tone } from '@/lib/theme/palette';
import { useColors } from '@/lib/theme/theme';
import { cn } from '@/lib/ui/cn';

import { Touchable } from './touchable';

type CardProps = Omit<ViewProps, 'hitSlop'> & {
  /** A borderless pastel fill in place of the plain one. */
  tone?: Tone;
  /** Makes the whole card one button, so it may hold no other control. */
  onPress?: () => void;
};

export function Card({ tone, onPress, className, style, ...props }: CardProps) {
  const colors = useColors();
  const look = {
    className: cn(
      'gap-2 rounded-card',
      tone ? 'p-3.5' : 'border border-border bg-card p-4',
      className,
    ),
    style: StyleSheet.flatten([
      tone && { backgroundColor: colors[`${tone}-soft`] },
      style,
    ]),
  };
  return onPress ? (
    <Touchable onPress={onPress} {...look} {...props} />
  ) : (
    <View {...look} {...props} />
  );
}
