import type { Message } from '@hk-life-q/contract';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { MembersOnly } from '@/components/auth/MembersOnly';
import { MessageBubble } from '@/components/chat/MessageBubble';
import { MessageComposer } from '@/components/chat/MessageComposer';
import { NextPageFooter } from '@/components/states/NextPageFooter';
import { NoDataState } from '@/components/states/NoDataState';
import { ReconnectingBar } from '@/components/states/ReconnectingBar';
import { EmptyState } from '@/components/ui/empty-state';
import { FixedScreen, Screen } from '@/components/ui/screen';
import { Skeleton } from '@/components/ui/skeleton';
import { useMember } from '@/hooks/auth/use-me';
import { useRoom } from '@/hooks/chat/use-room';
import { useRooms } from '@/hooks/chat/use-rooms';
import { useHeader } from '@/hooks/ui/use-header';
import type { ScreenProps } from '@/lib/navigation/routes';
import { itemsOf } from '@/lib/queries';

// Within this share of a screen from the end, the list follows new messages.
const FOLLOW_THRESHOLD = 0.3;

function BubbleSkeletons() {
  return (
    <>
      <Skeleton className="h-12 w-3/5 rounded-card" />
      <Skeleton className="h-12 w-2/5 self-end rounded-card" />
      <Skeleton className="h-16 w-3/4 rounded-card" />
    </>
  );
}

type RoomProps = { roomId: string };

function Room({ roomId }: RoomProps) {
  const { t } = useTranslation();
  const myId = useMember().id;
  const list = useRef<FlashListRef<Message>>(null);
  const { history, messages, hear } = useRoom(roomId);
  useHeader({
    title: itemsOf(useRooms().data).find(room => room.id === roomId)?.name,
  });

  function showSent(message: Message): void {
    hear(message);
    requestAnimationFrame(() => list.current?.scrollToEnd());
  }

  function loadEarlier(): void {
    if (history.hasNextPage && !history.isFetching && !history.isError) {
      void history.fetchNextPage();
    }
  }

  return (
    <FixedScreen
      header={<ReconnectingBar />}
      footer={<MessageComposer roomId={roomId} onSent={showSent} />}
    >
      {history.data && messages.length > 0 ? (
        <FlashList
          ref={list}
          data={messages}
          keyExtractor={message => message.id}
          getItemType={message => message.kind}
          renderItem={({ item }) => (
            <MessageBubble message={item} isOwn={item.senderId === myId} />
          )}
          ListHeaderComponent={<NextPageFooter query={history} />}
          onStartReached={loadEarlier}
          onStartReachedThreshold={1}
          maintainVisibleContentPosition={{
            startRenderingFromBottom: true,
            autoscrollToBottomThreshold: FOLLOW_THRESHOLD,
          }}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{ paddingVertical: 8 }}
        />
      ) : (
        <Screen>
          {history.data ? (
            <EmptyState
              icon={MessagesSquare}
              tone="pink"
              title={t('chat.quiet')}
              hint={t('chat.quietHint')}
            />
          ) : (
            <NoDataState query={history} skeleton={<BubbleSkeletons />} />
          )}
        </Screen>
      )}
    </FixedScreen>
  );
}

export function RoomScreen({ route }: ScreenProps<'Room'>) {
  return (
    <MembersOnly>
      <Room key={route.params.roomId} roomId={route.params.roomId} />
    </MembersOnly>
  );
}
