import Download from 'lucide-react-native/icons/download';
import { useTranslation } from 'react-i18next';

import { MembersOnly } from '@/components/auth/MembersOnly';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useDeleteAccount, useExport } from '@/hooks/account/use-own-data';
import { useMe } from '@/hooks/auth/use-me';
import { describeError } from '@/lib/api';
import { confirm } from '@/lib/ui/confirm';

function Choices() {
  const { t } = useTranslation();
  const exporting = useExport();
  const deletion = useDeleteAccount();

  async function askToDelete(): Promise<void> {
    if (
      await confirm({
        title: t('account.sure'),
        message: t('account.final'),
        confirmLabel: t('account.deleteForGood'),
        destructive: true,
      })
    ) {
      deletion.mutate();
    }
  }

  return (
    <>
      {deletion.error && (
        <Banner kind="error" message={describeError(deletion.error)} />
      )}
      <Button
        variant="secondary"
        icon={Download}
        label={t('account.export')}
        pending={exporting.isPending}
        onPress={() => exporting.mutate()}
      />
      <Button
        variant="destructive"
        label={t('account.delete')}
        pending={deletion.isPending}
        onPress={askToDelete}
      />
    </>
  );
}

export function DeleteAccountScreen() {
  const { t } = useTranslation();
  // Someone who never accepted the terms may leave without accepting them.
  const hasAccount = useMe() !== null;
  return (
    <Screen>
      <Text>{t('account.removed')}</Text>
      <Text>{t('account.kept')}</Text>
      {hasAccount ? <Choices /> : <MembersOnly>{null}</MembersOnly>}
    </Screen>
  );
}
