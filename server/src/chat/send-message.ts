import type { Message, NewMessage } from '@hk-life-q/contract';
import { eq, sql } from 'drizzle-orm';

import { listBlockerIds } from '../db/projections';
import { chatRooms, messages } from '../db/schema';
import { audience } from '../outside/live';
import { found, invalidField } from '../refusal';
import type { Services, Viewer } from '../services';
import { attachUploads } from '../writing/attach-uploads';
import { createOnce } from '../writing/create-once';
import { screenTerms } from '../writing/screen-terms';
import type { Write } from '../writing/write';
import { findMessage } from './read-messages';

/** Tells the room how the message stands after the commit: there, or hidden. One broadcast serves any number of sockets. */
export function announceMessage(
  tx: Write,
  {
    id,
    roomId,
    authorId,
  }: Pick<typeof messages.$inferSelect, 'id' | 'roomId' | 'authorId'>,
): void {
  tx.afterCommit(async ({ db, live }) => {
    const [message, blockerIds] = await Promise.all([
      findMessage(db, null, id),
      listBlockerIds(db, [authorId]),
    ]);
    const room = [audience.chatRoom(roomId)];
    if (message) {
      live.send(room, 'message:new', message, [...blockerIds, authorId]);
      live.send([audience.user(authorId)], 'message:new', {
        ...message,
        can: { report: false },
      });
    } else {
      live.send(room, 'message:hidden', { id, roomId }, blockerIds);
    }
  });
}

export async function sendMessage(
  services: Services,
  viewer: Viewer,
  sent: NewMessage,
): Promise<Message> {
  const { id, roomId, kind, altText } = sent;
  const content = {
    roomId,
    kind,
    body: sent.text ?? '',
    mediaId: kind === 'text' ? null : sent.mediaId,
  };
  if (kind === 'text' ? !content.body : !content.mediaId) {
    throw invalidField(kind === 'text' ? 'text' : 'mediaId', 'required');
  }
  await createOnce(
    services,
    { type: 'message', id, authorId: viewer.id, content: [content, altText] },
    async (tx, identity) => {
      const message = { type: 'message', ...identity, ...content } as const;
      const altTexts =
        kind !== 'text' && content.mediaId
          ? await attachUploads(tx, message, kind, [
              { id: content.mediaId, altText },
            ])
          : [];
      // The room's row stays locked until the commit, so positions are committed in order.
      const [room] = await tx.db
        .update(chatRooms)
        .set({ lastPosition: sql`${chatRooms.lastPosition} + 1` })
        .where(eq(chatRooms.id, roomId))
        .returning({ position: chatRooms.lastPosition });
      await tx.db.insert(messages).values({ ...message, ...found(room) });
      await screenTerms(tx, { ...message, altTexts });
      announceMessage(tx, message);
    },
  );
  return found(await findMessage(services.db, viewer, id));
}
