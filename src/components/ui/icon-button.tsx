import type { LucideIcon } from 'lucide-react-native';

import { cn } from '@/lib/ui/cn';

import { CountBadge } from './badge';
import type { ButtonProps } from './button';
import { BUTTON_LOOKS } from './button-look';
import { Icon } from './icon';
import { Spinner } from './spinner';
import { Touchable } from './touchable';

type IconButtonProps = Omit<ButtonProps, 'size'> & {
  icon: LucideIcon;
  /** Drawn only: say the count in `label` too. */
  badge?: number;
};

export function IconButton({
  icon,
  label,
  variant = 'quiet',
  badge = 0,
  pending = false,
  disabled,
  className,
  ...props
}: IconButtonProps) {
  const { fill, ink } = BUTTON_LOOKS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={pending}
      disabled={disabled || pending}
      feedback="grow"
      className={cn(
        'h-11 w-11 items-center justify-center rounded-full',
        fill,
        disabled && 'opacity-50',
        className,
      )}
      {...props}
    >
      {pending ? <Spinner color={ink} /> : <Icon as={icon} color={ink} />}
      <CountBadge count={badge} className="absolute -right-1 -top-1" />
    </Touchable>
  );
}
