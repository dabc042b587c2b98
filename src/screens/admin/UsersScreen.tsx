import type { ManagedUser } from '@hk-life-q/contract';
import UserSearch from 'lucide-react-native/icons/user-search';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { adminsOnly } from '@/components/admin/admins-only';
import { UserSheet } from '@/components/admin/UserSheet';
import { UserSummary } from '@/components/admin/UserSummary';
import { SearchField } from '@/components/search/SearchField';
import { PagedList } from '@/components/states/PagedList';
import { Card } from '@/components/ui/card';
import { FixedScreen } from '@/components/ui/screen';
import { useChosen } from '@/hooks/admin/use-chosen';
import { useUsers } from '@/hooks/admin/use-console';
import { useSearchWords } from '@/hooks/search/use-search';

function Users() {
  const { t } = useTranslation();
  const { control } = useForm({ defaultValues: { q: '' } });
  const query = useUsers(useSearchWords(control, 'q'));
  const chosen = useChosen<ManagedUser>();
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
        empty={{
          icon: UserSearch,
          tone: 'blue',
          title: t('admin.noUsers'),
          hint: t('admin.noUsersHint'),
        }}
        renderItem={user => (
          <Card onPress={() => chosen.choose(user)}>
            <UserSummary user={user} />
          </Card>
        )}
      />
      <UserSheet chosen={chosen} />
    </FixedScreen>
  );
}

export const UsersScreen = adminsOnly(Users);
