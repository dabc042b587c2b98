import { createAdapter } from '@socket.io/postgres-adapter';
import type { Pool, PoolClient } from 'pg';
import type { Server } from 'socket.io';

import type { Connections } from '../db/database';
import type { Log } from '../log';
import { listenToOtherNodes } from './node-signals';

const CHANNEL_PREFIX = 'socket.io';

/**
 * Passes socket events between nodes through PostgreSQL. A node that is not listening would
 * miss some, so it holds no sockets meanwhile, and its clients catch up when they reconnect.
 */
export async function relayBetweenNodes(
  io: Server,
  pool: Connections,
  log: Log,
  hear: (signal: object) => void,
): Promise<() => boolean> {
  let isListening = false;
  let onListening = (): void => {};

  // The adapter takes a connection of its own only to listen on it.
  async function connect(): Promise<PoolClient> {
    const client = await pool.connect();
    client.once('end', () => {
      isListening = false;
      client.release(true);
      io.sockets.sockets.forEach(socket => socket.conn.close(true));
    });
    // The adapter would listen only after sockets had been let in again.
    await client.query(`listen "${CHANNEL_PREFIX}#/"`);
    await listenToOtherNodes(client, hear);
    isListening = true;
    onListening();
    return client;
  }

  await new Promise<void>(resolve => {
    onListening = resolve;
    const connections = { connect, query: pool.query } as Pool;
    io.adapter(
      createAdapter(connections, {
        channelPrefix: CHANNEL_PREFIX,
        errorHandler: err => log.warn({ err }, 'could not relay an event'),
      }),
    );
  });
  return () => isListening;
}
