import { emit } from '@/lib/realtime';

const listenerCounts = new Map<string, number>();

/** The list and a room's screen share one socket, so a room is left only when the last of them lets go. */
export function holdRoom(roomId: string): () => void {
  listenerCounts.set(roomId, (listenerCounts.get(roomId) ?? 0) + 1);
  return () => {
    const left = (listenerCounts.get(roomId) ?? 1) - 1;
    listenerCounts.set(roomId, left);
    if (left === 0) {
      emit('room:leave', { roomId }).catch(() => {});
    }
  };
}
