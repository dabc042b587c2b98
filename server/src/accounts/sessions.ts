import { randomBytes, randomUUID } from 'node:crypto';

import type { SignedIn } from '@hk-life-q/contract';
import { and, eq, gt, inArray, lt, sql } from 'drizzle-orm';

import { minutesFromNow, type Db } from '../db/database';
import { prepared, type Slots } from '../db/prepared';
import { NOW, tokenPairs, users } from '../db/schema';
import { sha256 } from '../hash';
import { audience } from '../outside/live';
import { Refusal } from '../refusal';
import type { Identify, Services, Viewer } from '../services';
import { write } from '../writing/write';
import { needsWelcome, presentMe, type UserRow } from './profile';

const ACCESS_TOKEN_LIFE_MIN = 60;
const REFRESH_TOKEN_LIFE_MIN = 90 * 24 * 60;

export function newSecret(): string {
  return randomBytes(32).toString('base64url');
}

export function refuseIfDisabled(
  { settings }: Services,
  { status }: Pick<UserRow, 'status'>,
): void {
  if (status === 'disabled') {
    throw new Refusal(403, 'account_disabled', {
      contact: settings.CONTACT_EMAIL,
    });
  }
}

type Credential = { accessHash?: string; sessionId?: string };

const selectViewer = prepared(
  (db, { accessHash, sessionId }: Slots<Credential>) =>
    db
      .select({
        id: users.id,
        role: users.role,
        expertise: users.expertise,
        status: users.status,
        displayName: users.displayName,
        termsAcceptedAt: users.termsAcceptedAt,
        sessionId: tokenPairs.sessionId,
      })
      .from(tokenPairs)
      .innerJoin(users, eq(users.id, tokenPairs.userId))
      .where(
        accessHash
          ? and(
              eq(tokenPairs.accessHash, accessHash),
              gt(tokenPairs.accessExpiresAt, NOW),
            )
          : sql`${tokenPairs.sessionId} = ${sessionId}`,
      )
      .limit(1),
);

/** Read from the database every time, so a disabled account or a lost role counts at once on every node. */
async function findViewer(
  services: Services,
  credential: Credential,
): Promise<Viewer> {
  const [user] = await selectViewer(services.db, credential);
  if (!user) {
    throw new Refusal(401, 'not_signed_in');
  }
  refuseIfDisabled(services, user);
  return {
    id: user.id,
    role: user.role,
    expertise: user.expertise,
    sessionId: user.sessionId,
    needsWelcome: needsWelcome(user),
  };
}

export function createIdentify(services: Services): Identify {
  return {
    byToken: token => findViewer(services, { accessHash: sha256(token) }),
    bySession: sessionId => findViewer(services, { sessionId }),
  };
}

type Grant = {
  sessionId?: string;
  generation?: number;
  accessToken?: string;
  refreshToken?: string;
  accessLifeMin?: number;
};

export async function issueTokens(
  db: Db,
  user: UserRow,
  grant: Grant = {},
): Promise<SignedIn> {
  const { accessToken = newSecret(), refreshToken = newSecret() } = grant;
  await db
    .insert(tokenPairs)
    .values({
      userId: user.id,
      sessionId: grant.sessionId ?? randomUUID(),
      generation: grant.generation ?? 0,
      accessHash: sha256(accessToken),
      refreshHash: sha256(refreshToken),
      accessExpiresAt: minutesFromNow(
        grant.accessLifeMin ?? ACCESS_TOKEN_LIFE_MIN,
      ),
      refreshExpiresAt: minutesFromNow(REFRESH_TOKEN_LIFE_MIN),
    })
    .onConflictDoNothing();
  return { accessToken, refreshToken, user: presentMe(user) };
}

/** A token is retired only when its successor is used, so a lost reply signs nobody out. */
export function refreshSession(
  services: Services,
  refreshToken: string,
): Promise<SignedIn> {
  return write(services, async ({ db }) => {
    const [used] = await db
      .select({
        user: users,
        sessionId: tokenPairs.sessionId,
        generation: tokenPairs.generation,
      })
      .from(tokenPairs)
      .innerJoin(users, eq(users.id, tokenPairs.userId))
      .where(
        and(
          eq(tokenPairs.refreshHash, sha256(refreshToken)),
          gt(tokenPairs.refreshExpiresAt, NOW),
        ),
      );
    if (!used) {
      throw new Refusal(401, 'not_signed_in');
    }
    const { user, sessionId, generation } = used;
    refuseIfDisabled(services, user);
    await db
      .delete(tokenPairs)
      .where(
        and(
          eq(tokenPairs.sessionId, sessionId),
          lt(tokenPairs.generation, generation),
        ),
      );
    return issueTokens(db, user, { sessionId, generation: generation + 1 });
  });
}

export async function endSession(
  { db, live }: Services,
  refreshToken: string,
): Promise<void> {
  const session = db
    .select({ id: tokenPairs.sessionId })
    .from(tokenPairs)
    .where(eq(tokenPairs.refreshHash, sha256(refreshToken)));
  const [ended] = await db
    .delete(tokenPairs)
    .where(inArray(tokenPairs.sessionId, session))
    .returning({ sessionId: tokenPairs.sessionId });
  if (ended) {
    live.drop(audience.session(ended.sessionId));
  }
}

export async function forgetExpiredTokens({ db }: Services): Promise<void> {
  await db.delete(tokenPairs).where(lt(tokenPairs.refreshExpiresAt, NOW));
}
