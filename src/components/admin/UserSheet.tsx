import type { ManagedUser } from '@hk-life-q/contract';
import { useTranslation } from 'react-i18next';

import { Sheet } from '@/components/ui/sheet';

import { UserForm } from './UserForm';

type UserSheetProps = { user: ManagedUser | undefined; onClose: () => void };

export function UserSheet({ user, onClose }: UserSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet
      open={user !== undefined}
      onClose={onClose}
      title={user?.displayName || t('admin.role')}
    >
      {user && <UserForm user={user} onDone={onClose} />}
    </Sheet>
  );
}
