import { cva } from 'class-variance-authority';
import type { LucideIcon } from 'lucide-react-native';

import {
  BUTTON_LOOKS,
  ButtonFrame,
  type ButtonFrameProps,
  type ButtonVariant,
} from './button-frame';
import { Icon } from './icon';
import { Spinner } from './spinner';
import { Text } from './text';

const buttonClasses = cva('max-w-full flex-row rounded-lg', {
  variants: {
    size: {
      md: 'min-h-12 gap-2 px-5 py-2',
      sm: 'min-w-11 gap-1.5 px-3 py-1',
    },
  },
});

export type ButtonProps = Omit<ButtonFrameProps, 'children' | 'variant'> & {
  variant?: ButtonVariant;
  size?: 'md' | 'sm';
  icon?: LucideIcon;
};

export function Button({
  variant = 'primary',
  size = 'md',
  icon,
  className,
  ...props
}: ButtonProps) {
  const { ink } = BUTTON_LOOKS[variant];
  return (
    <ButtonFrame
      variant={variant}
      feedback={size === 'sm' ? 'grow' : 'dim'}
      className={buttonClasses({ size, className })}
      {...props}
    >
      {props.pending ? (
        <Spinner color={ink} />
      ) : (
        icon && <Icon as={icon} size={18} color={ink} />
      )}
      <Text
        variant={size === 'sm' ? 'label' : 'strong'}
        color={ink}
        className="min-w-0 shrink text-center"
      >
        {props.label}
      </Text>
    </ButtonFrame>
  );
}
