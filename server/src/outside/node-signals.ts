import { randomUUID } from 'node:crypto';

import { sql } from 'drizzle-orm';
import type { PoolClient } from 'pg';

import type { Db } from '../db/database';
import { prepared, type Slots } from '../db/prepared';

const CHANNEL = 'signals';
const THIS_NODE = randomUUID();

const notify = prepared((db, slots: Slots<{ payload: string }>) =>
  db
    .select({ sent: sql`1` })
    .from(sql`pg_notify(${CHANNEL}, ${slots.payload})`),
);

/** PostgreSQL passes a signal on as part of the transaction's commit. Keep it to a few ids. */
export async function tellOtherNodes(db: Db, signal: object): Promise<void> {
  await notify(db, { payload: JSON.stringify({ from: THIS_NODE, signal }) });
}

export async function listenToOtherNodes(
  client: PoolClient,
  hear: (signal: object) => void,
): Promise<void> {
  client.on('notification', ({ channel, payload = '' }) => {
    if (channel === CHANNEL) {
      const { from, signal } = JSON.parse(payload);
      if (from !== THIS_NODE) {
        hear(signal);
      }
    }
  });
  await client.query(`listen ${CHANNEL}`);
}
