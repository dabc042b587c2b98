import type { LucideIcon } from 'lucide-react-native';

import { cn } from '@/lib/ui/cn';

import { CountBadge } from './badge';
import type { ButtonProps } from './button';
import { BUTTON_LOOKS, ButtonFrame } from './button-frame';
import { Icon } from './icon';
import { Spinner } from './spinner';

type IconButtonProps = Omit<ButtonProps, 'size'> & {
  icon: LucideIcon;
  /** Drawn only: say the count in `label` too. */
  badge?: number;
};

export function IconButton({
  icon,
  variant = 'quiet',
  badge = 0,
  className,
  ...props
}: IconButtonProps) {
  const { ink } = BUTTON_LOOKS[variant];
  return (
    <ButtonFrame
      variant={variant}
      feedback="grow"
      className={cn('h-11 w-11 rounded-full', className)}
      {...props}
    >
      {props.pending ? <Spinner color={ink} /> : <Icon as={icon} color={ink} />}
      <CountBadge count={badge} className="absolute -right-1 -top-1" />
    </ButtonFrame>
  );
}
