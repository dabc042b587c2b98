import type { Answer, Question } from '@hk-life-q/contract';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import { RefreshControl, View } from 'react-native';

import { ThreadRowView } from '@/components/answers/ThreadRowView';
import type { ShownQuery } from '@/components/states/query-state';
import { StaleBanner } from '@/components/states/StaleBanner';
import { usePickBest } from '@/hooks/questions/use-question-actions';
import { useBottomRoom } from '@/hooks/ui/use-bottom-room';
import { usePullToRefresh } from '@/hooks/ui/use-pull-to-refresh';
import {
  threadRows,
  withBestAnswer,
  type ThreadRow,
} from '@/lib/questions/thread';
import { sendFocusTo } from '@/lib/ui/focus-places';
import { scrollToRow } from '@/lib/ui/scroll-to-row';

import { QuestionHead } from './QuestionHead';

const ANSWER_PLACE = { viewOffset: -8 };
/** Leaves what it replies to in view above it. */
const FOLLOW_UP_PLACE = { viewPosition: 0.5 };

type QuestionThreadProps = {
  query: ShownQuery;
  question: Question;
  /** An answer or follow-up to scroll to and mark. */
  soughtId: string | undefined;
  banner: ReactNode;
  onFollowUp: (answer: Answer) => void;
};

export function QuestionThread({
  query,
  question: stored,
  soughtId,
  banner,
  onFollowUp,
}: QuestionThreadProps) {
  const list = useRef<FlashListRef<ThreadRow>>(null);
  const bottomRoom = useBottomRoom();
  const pull = usePullToRefresh(query);
  const [isLaidOut, setIsLaidOut] = useState(false);
  const { pendingId, pick } = usePickBest(stored.id);
  const question = pendingId ? withBestAnswer(stored, pendingId) : stored;
  const rows = threadRows(question.answers);

  const scrollTo = useEffectEvent(async (id: string | undefined) => {
    const index = rows.findIndex(row => row.id === id);
    if (index >= 0) {
      const place = rows[index]?.followUp ? FOLLOW_UP_PLACE : ANSWER_PLACE;
      await scrollToRow(list, { index, ...place });
    }
  });
  const isFound = isLaidOut && rows.some(row => row.id === soughtId);
  useEffect(() => {
    void scrollTo(isFound ? soughtId : undefined);
  }, [isFound, soughtId]);
  // A picked answer moves to the top, and the reader goes with it.
  useEffect(() => {
    if (pendingId) {
      void scrollTo(pendingId).then(() => sendFocusTo(`answer/${pendingId}`));
    }
  }, [pendingId]);

  return (
    <FlashList
      ref={list}
      data={rows}
      keyExtractor={row => row.id}
      getItemType={row => (row.followUp ? 'follow-up' : 'answer')}
      renderItem={({ item }) => (
        <ThreadRowView
          row={item}
          soughtId={soughtId}
          pendingPickId={pendingId}
          onPick={pick}
          onFollowUp={onFollowUp}
        />
      )}
      ListHeaderComponent={
        <View className="gap-4 px-4 pb-3 pt-2">
          <StaleBanner query={query} />
          {banner}
          <QuestionHead question={question} />
        </View>
      }
      onLoad={() => setIsLaidOut(true)}
      refreshControl={<RefreshControl {...pull} />}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingBottom: bottomRoom }}
    />
  );
}
