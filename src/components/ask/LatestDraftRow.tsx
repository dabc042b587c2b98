import { StackActions, useNavigation } from '@react-navigation/native';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LinkRow, RowGroup } from '@/components/ui/rows';
import { useAccountDrafts } from '@/hooks/drafts/use-drafts';
import { nameOf } from '@/lib/drafts/draft';

/** The way back for someone whose app was closed in the middle of a question. */
export function LatestDraftRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { store } = useAccountDrafts();
  // Fixed as the screen opens, so that the fields under it never move.
  const [latest] = useState(() => store.getState().drafts?.[0]);
  if (!latest) {
    return null;
  }
  return (
    <RowGroup>
      <LinkRow
        icon={PencilLine}
        label={t('drafts.continue')}
        hint={nameOf(latest.content) || t('drafts.untitled')}
        onPress={() =>
          navigation.dispatch(
            StackActions.replace('Ask', { draftId: latest.copyId }),
          )
        }
      />
    </RowGroup>
  );
}
