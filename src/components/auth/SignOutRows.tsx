import LogOut from 'lucide-react-native/icons/log-out';
import { useTranslation } from 'react-i18next';

import { Row, RowGroup } from '@/components/ui/rows';
import { useMe } from '@/hooks/auth/use-me';
import { useSignIn } from '@/hooks/auth/use-sign-in';
import { useSignOut } from '@/hooks/auth/use-sign-out';

import { SampleAccountRows } from './SampleAccountRows';

export function SignOutRows() {
  const { t } = useTranslation();
  const me = useMe();
  const signIn = useSignIn();
  const signOut = useSignOut();
  return (
    <>
      <SampleAccountRows signIn={signIn.mutateAsync} />
      {me && (
        <RowGroup>
          <Row
            icon={LogOut}
            destructive
            label={t('auth.signOut.label')}
            onPress={signOut}
          />
        </RowGroup>
      )}
    </>
  );
}
