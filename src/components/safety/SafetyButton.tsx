import { isAdmin } from '@hk-life-q/rules';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/icon-button';
import { useMe } from '@/hooks/auth/use-me';
import { useRequireSignIn } from '@/hooks/auth/use-require-sign-in';
import { useSafetyStore, type SafetyTarget } from '@/stores/safety-store';

type SafetyButtonProps = SafetyTarget & { className?: string };

/** Opens the one sheet for reporting and blocking, where administrators can also hide and restore. */
export function SafetyButton({ className, ...target }: SafetyButtonProps) {
  const { t } = useTranslation();
  const me = useMe();
  const requireSignIn = useRequireSignIn();
  const isOffered =
    target.record.can.report || (isAdmin(me) && target.targetType !== 'user');
  return (
    isOffered && (
      <IconButton
        icon={Ellipsis}
        label={t('safety.open', {
          what: t(`safety.targets.${target.targetType}`),
          name: target.author.displayName,
        })}
        className={className}
        onPress={() =>
          requireSignIn(() =>
            useSafetyStore.setState({ target, isOpen: true, step: 'choose' }),
          )
        }
      />
    )
  );
}
