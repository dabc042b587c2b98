import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { SyncLabel } from '@/components/drafts/SyncLabel';
import { Banner } from '@/components/ui/banner';
import { Text } from '@/components/ui/text';
import { useDrafts } from '@/hooks/drafts/use-drafts';
import type { DraftEditor } from '@/lib/drafts/draft-editor';
import { confirm } from '@/lib/ui/confirm';

type SaveStatusProps = { editor: DraftEditor };

/** Says where the words are kept. While they are kept nowhere, it asks before the screen is left. */
export function SaveStatus({ editor }: SaveStatusProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { copyId, hasSaveFailed } = useStore(editor.store);
  const draft = useDrafts()?.find(each => each.copyId === copyId);

  usePreventRemove(hasSaveFailed, async ({ data: { action } }) => {
    // The screen is replaced only by the question, once that is published.
    const mayLeave =
      action.type === 'REPLACE' ||
      (await confirm({
        title: t('drafts.leave.title'),
        message: t('drafts.saveFailed'),
        confirmLabel: t('drafts.leave.confirm'),
        destructive: true,
      }));
    if (mayLeave) {
      navigation.dispatch(action);
    }
  });

  if (hasSaveFailed) {
    return <Banner kind="error" message={t('drafts.saveFailed')} />;
  }
  return draft ? (
    <SyncLabel draft={draft} />
  ) : (
    <Text variant="caption">{t('drafts.savedAsYouType')}</Text>
  );
}
