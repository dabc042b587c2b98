import type { ManagedUser } from '@hk-life-q/contract';
import { useTranslation } from 'react-i18next';

import { Sheet } from '@/components/ui/sheet';
import type { Chosen } from '@/hooks/admin/use-chosen';

import { UserForm } from './UserForm';

type UserSheetProps = { chosen: Chosen<ManagedUser> };

export function UserSheet({
  chosen: { item: user, isOpen, close },
}: UserSheetProps) {
  const { t } = useTranslation();
  return (
    user && (
      <Sheet
        open={isOpen}
        onClose={close}
        title={user.displayName || t('admin.unnamed')}
      >
        <UserForm key={user.id} user={user} onDone={close} />
      </Sheet>
    )
  );
}
