import { isAdmin } from '@hk-life-q/rules';
import type { LucideIcon } from 'lucide-react-native';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/empty-state';
import { MemberContext, useMe } from '@/hooks/auth/use-me';
import { useRequireSignIn } from '@/hooks/auth/use-require-sign-in';

type MembersOnlyProps = {
  /** What signing in is for here, such as "Sign in to see your inbox". */
  title?: string;
  hint?: string;
  icon?: LucideIcon;
  adminsOnly?: boolean;
  children: ReactNode;
};

/** Mounts its children only for a member. They stay mounted while an expired sign-in is renewed. */
export function MembersOnly({
  title,
  hint,
  icon = UserRound,
  adminsOnly = false,
  children,
}: MembersOnlyProps) {
  const { t } = useTranslation();
  const me = useMe();
  const requireSignIn = useRequireSignIn();

  if (!me || me.needsWelcome) {
    return (
      <EmptyState
        icon={icon}
        title={
          me ? t('auth.unfinished.title') : (title ?? t('auth.gate.title'))
        }
        hint={me ? t('auth.unfinished.hint') : (hint ?? t('auth.gate.hint'))}
        action={{
          label: t(me ? 'auth.continue' : 'auth.signIn'),
          onPress: () => requireSignIn(),
        }}
      />
    );
  }
  if (adminsOnly && !isAdmin(me)) {
    return (
      <EmptyState
        icon={ShieldOff}
        tone="neutral"
        title={t('auth.adminsOnly')}
      />
    );
  }
  return <MemberContext value={me}>{children}</MemberContext>;
}
