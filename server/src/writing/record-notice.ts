import { randomUUID } from 'node:crypto';

import type { NoticeSignal } from '@hk-life-q/contract';
import { eq, sql } from 'drizzle-orm';

import { prepared, type Slots } from '../db/prepared';
import { follows, notices, outbox } from '../db/schema';
import { hasBlocked } from '../db/visibility';
import { audience } from '../outside/live';
import type { Write } from './write';

type Subject = Pick<NoticeSignal, 'targetType' | 'targetId'> & {
  questionId?: string;
  answerId?: string;
};
type Notice = Subject &
  Pick<NoticeSignal, 'type'> & { userId: string; actorId?: string };
type Update = Subject & { writerId: string; exceptUserId?: string };

const insertNotice = prepared((db, slots: Slots<Notice & { id: string }>) =>
  db
    .insert(notices)
    .values(slots)
    .returning({ muted: hasBlocked(slots.userId, slots.actorId) }),
);

export async function recordNotice(tx: Write, notice: Notice): Promise<void> {
  const id = randomUUID();
  const [recorded] = await insertNotice(tx.db, { ...notice, id });
  if (!recorded?.muted) {
    const {
      userId,
      type,
      targetType,
      targetId,
      questionId = null,
      answerId = null,
    } = notice;
    tx.afterCommit(({ live }) =>
      live.send([audience.user(userId)], 'inbox:new', {
        id,
        type,
        targetType,
        targetId,
        questionId,
        answerId,
      }),
    );
  }
}

const selectAnyFollower = prepared((db, slots: Slots<{ writerId: string }>) =>
  db
    .select({ one: sql`1` })
    .from(follows)
    .where(eq(follows.writerId, slots.writerId))
    .limit(1),
);

const insertUpdate = prepared((db, slots: Slots<Update>) =>
  db.insert(outbox).values(slots),
);

/** Costs the same for any number of followers; the outbox tells them afterwards. */
export async function notifyFollowers(
  tx: Write,
  update: Update,
): Promise<void> {
  if (
    (await selectAnyFollower(tx.db, { writerId: update.writerId })).length > 0
  ) {
    await insertUpdate(tx.db, update);
  }
}
