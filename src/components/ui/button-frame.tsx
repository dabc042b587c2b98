import type { ColorToken } from '@/lib/theme/palette';
import { cn } from '@/lib/ui/cn';

import { Touchable, type TouchableProps } from './touchable';

export const BUTTON_LOOKS = {
  primary: { fill: 'bg-primary', ink: 'primary-foreground' },
  secondary: { fill: 'bg-accent-soft', ink: 'accent' },
  outline: { fill: 'border border-border bg-card', ink: 'foreground' },
  ghost: { fill: '', ink: 'primary' },
  quiet: { fill: '', ink: 'muted-foreground' },
  destructive: { fill: 'bg-destructive', ink: 'destructive-foreground' },
  danger: { fill: 'bg-red-soft', ink: 'red' },
} satisfies Record<string, { fill: string; ink: ColorToken }>;

export type ButtonVariant = keyof typeof BUTTON_LOOKS;

export type ButtonFrameProps = TouchableProps & {
  label: string;
  variant: ButtonVariant;
  /** Shows a spinner and ignores presses. */
  pending?: boolean;
};

/** What `Button` and `IconButton` share: the name, the fill and the states. */
export function ButtonFrame({
  label,
  variant,
  pending = false,
  onPress,
  className,
  ...props
}: ButtonFrameProps) {
  return (
    <Touchable
      aria-label={label}
      aria-busy={pending}
      // Not `disabled`, which would make a browser drop the focus.
      onPress={pending ? undefined : onPress}
      className={cn(
        'items-center justify-center',
        BUTTON_LOOKS[variant].fill,
        props.disabled && 'opacity-50',
        className,
      )}
      {...props}
    />
  );
}
