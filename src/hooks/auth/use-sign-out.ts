import { useTranslation } from 'react-i18next';

import { currentAccountId, hasUnsyncedWork, signOut } from '@/lib/session';
import { confirm } from '@/lib/ui/confirm';
import { showToast } from '@/lib/ui/toast';

/** Asks first, and says plainly when words that exist only here would go. */
export function useSignOut(): () => Promise<void> {
  const { t } = useTranslation();
  return async () => {
    const question = (await hasUnsyncedWork(currentAccountId() ?? ''))
      ? {
          title: t('auth.signOut.unsynced'),
          message: t('auth.signOut.unsyncedHint'),
          confirmLabel: t('auth.signOut.anyway'),
          destructive: true,
        }
      : {
          title: t('auth.signOut.title'),
          message: t('auth.signOut.hint'),
          confirmLabel: t('auth.signOut.label'),
        };
    if (await confirm(question)) {
      await signOut();
      showToast(t('auth.signOut.done'));
    }
  };
}
