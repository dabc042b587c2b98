import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/ui/avatar';
import { LinkRow, RowGroup } from '@/components/ui/rows';
import { useSampleAccounts, type Proof } from '@/hooks/auth/use-sign-in';
import { describeError } from '@/lib/api';
import { showToast } from '@/lib/ui/toast';

type SampleAccountRowsProps = { signIn: (proof: Proof) => Promise<void> };

export function SampleAccountRows({ signIn }: SampleAccountRowsProps) {
  const { t } = useTranslation();
  const accounts = useSampleAccounts();
  return (
    accounts.length > 0 && (
      <RowGroup title={t('auth.demo.title')}>
        {accounts.map(({ account, displayName }) => (
          <LinkRow
            key={account}
            label={t(`auth.demo.${account}`)}
            hint={displayName}
            leading={<Avatar name={displayName} />}
            onPress={() =>
              signIn({ sample: account }).catch(error =>
                showToast(describeError(error), { kind: 'error' }),
              )
            }
          />
        ))}
      </RowGroup>
    )
  );
}
