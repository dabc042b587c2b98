import { cva } from 'class-variance-authority';
import type { LucideIcon } from 'lucide-react-native';

import { cn } from '@/lib/ui/cn';

import { BUTTON_LOOKS, type ButtonVariant } from './button-look';
import { Icon } from './icon';
import { Spinner } from './spinner';
import { Text } from './text';
import { Touchable, type TouchableProps } from './touchable';

const buttonClasses = cva(
  'max-w-full flex-row items-center justify-center rounded-lg',
  {
    variants: {
      size: {
        md: 'min-h-12 gap-2 px-5 py-2',
        sm: 'min-w-11 gap-1.5 px-3 py-1',
      },
    },
  },
);

export type ButtonProps = Omit<TouchableProps, 'children'> & {
  label: string;
  variant?: ButtonVariant;
  size?: 'md' | 'sm';
  icon?: LucideIcon;
  /** Shows a spinner and ignores presses. */
  pending?: boolean;
};

export function Button({
  label,
  variant = 'primary',
  size = 'md',
  icon,
  pending = false,
  disabled,
  className,
  ...props
}: ButtonProps) {
  const { fill, ink } = BUTTON_LOOKS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={pending}
      disabled={disabled || pending}
      feedback={size === 'sm' ? 'grow' : 'dim'}
      className={cn(
        buttonClasses({ size }),
        fill,
        disabled && 'opacity-50',
        className,
      )}
      {...props}
    >
      {pending ? (
        <Spinner color={ink} />
      ) : (
        icon && <Icon as={icon} size={18} color={ink} />
      )}
      <Text
        variant={size === 'sm' ? 'label' : 'strong'}
        color={ink}
        className="min-w-0 shrink text-center"
      >
        {label}
      </Text>
    </Touchable>
  );
}
