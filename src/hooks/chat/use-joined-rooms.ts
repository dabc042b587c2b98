import { useEffect } from 'react';

import { useCatchUp } from '@/hooks/realtime/use-catch-up';
import { holdRoom } from '@/lib/chat/membership';
import { emit } from '@/lib/realtime';

/** Hears these rooms' events. After every joining, `catchUp` fetches what was missed. */
export function useJoinedRooms(
  roomIds: string[],
  catchUp: () => Promise<void>,
): void {
  const joined = roomIds.join();
  useCatchUp(async () => {
    if (joined) {
      await Promise.all(roomIds.map(roomId => emit('room:join', { roomId })));
      await catchUp();
    }
  }, joined);
  useEffect(() => {
    const releases = joined ? joined.split(',').map(holdRoom) : [];
    return () => releases.forEach(release => release());
  }, [joined]);
}
