import { CATEGORIES } from '@hk-life-q/rules';
import MessageCircleQuestionMark from 'lucide-react-native/icons/message-circle-question-mark';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { AskComposer } from '@/components/ask/AskComposer';
import { MembersOnly } from '@/components/auth/MembersOnly';
import { Spinner } from '@/components/ui/spinner';
import { useAccountDrafts } from '@/hooks/drafts/use-drafts';
import { type LocalDraft, NO_CONTENT } from '@/lib/drafts/draft';
import type { ScreenProps } from '@/lib/navigation/routes';

type OpenedProps = ScreenProps<'Ask'> & { findDraft: () => LocalDraft | null };

/** Reads the address once. From then on the composer holds the truth, and writes the address. */
function Opened({ route: { params }, navigation, findDraft }: OpenedProps) {
  const [draft] = useState(findDraft);
  const [content] = useState(
    draft?.content ?? {
      ...NO_CONTENT,
      title: params?.title ?? '',
      category: CATEGORIES.find(known => known === params?.category) ?? null,
    },
  );
  return (
    <AskComposer draft={draft} content={content} navigation={navigation} />
  );
}

function OnceDraftsAreRead(props: ScreenProps<'Ask'>) {
  const { store } = useAccountDrafts();
  const isRead = useStore(store, ({ drafts }) => drafts !== undefined);
  const findDraft = (): LocalDraft | null =>
    store
      .getState()
      .drafts?.find(({ copyId }) => copyId === props.route.params?.draftId) ??
    null;
  return isRead ? (
    <Opened {...props} findDraft={findDraft} />
  ) : (
    <Spinner className="flex-1" />
  );
}

export function AskScreen(props: ScreenProps<'Ask'>) {
  const { t } = useTranslation();
  return (
    <MembersOnly
      icon={MessageCircleQuestionMark}
      title={t('ask.signIn.title')}
      hint={t('ask.signIn.hint')}
    >
      <OnceDraftsAreRead {...props} />
    </MembersOnly>
  );
}
