import type { ManagedUser } from '@hk-life-q/contract';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { adminsOnly } from '@/components/admin/admins-only';
import { UserForm } from '@/components/admin/UserForm';
import { UserSummary } from '@/components/admin/UserSummary';
import { SearchField } from '@/components/search/SearchField';
import { PagedList } from '@/components/states/PagedList';
import { Card } from '@/components/ui/card';
import { FixedScreen } from '@/components/ui/screen';
import { Sheet } from '@/components/ui/sheet';
import { useUsers } from '@/hooks/admin/use-console';
import { useSearchWords } from '@/hooks/search/use-search';

function Users() {
  const { t } = useTranslation();
  const { control } = useForm({ defaultValues: { q: '' } });
  const query = useUsers(useSearchWords(control, 'q'));
  const [chosen, setChosen] = useState<ManagedUser>();
  const close = (): void => setChosen(undefined);
  return (
    <FixedScreen
      header={
        <SearchField
          control={control}
          label={t('admin.findUser')}
          className="px-4 pt-2"
        />
      }
    >
      <PagedList
        query={query}
        empty={{ title: t('admin.noUsers'), hint: t('admin.noUsersHint') }}
        renderItem={user => (
          <Card onPress={() => setChosen(user)}>
            <UserSummary user={user} />
          </Card>
        )}
      />
      <Sheet
        open={chosen !== undefined}
        onClose={close}
        title={chosen?.displayName || t('admin.role')}
      >
        {chosen && <UserForm user={chosen} onDone={close} />}
      </Sheet>
    </FixedScreen>
  );
}

export const UsersScreen = adminsOnly(Users);
