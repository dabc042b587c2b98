import type { ServerEvents } from '@hk-life-q/contract';
import { Server } from 'socket.io';

import type { Connections } from '../db/database';
import type { Log } from '../log';

// A chat message at its byte ceiling fits, with room for its envelope.
const MAX_FRAME_BYTES = 64 * 1024;

/** The names of the Socket.IO rooms that sockets are gathered in. */
export const audience = {
  user: (id: string): string => `user:${id}`,
  session: (id: string): string => `session:${id}`,
  question: (id: string): string => `question:${id}`,
  chatRoom: (id: string): string => `room:${id}`,
};

export type Live = {
  io: Server;
  send<Name extends keyof ServerEvents>(
    audiences: string[],
    name: Name,
    payload: ServerEvents[Name],
    exceptUserIds?: string[],
  ): void;
  drop(audienceName: string): void;
  /** False while this node would miss the events of others. */
  isRelaying(): boolean;
};

export async function createLive(
  pool: Connections | undefined,
  log: Log,
): Promise<Live> {
  const io = new Server({
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: MAX_FRAME_BYTES,
  });
  const isRelaying = pool
    ? await (await import('./node-relay')).relayBetweenNodes(io, pool, log)
    : () => true;
  return {
    io,
    isRelaying,
    send(audiences, name, payload, exceptUserIds = []) {
      // To Socket.IO, no room at all means everyone.
      if (audiences.length > 0) {
        io.to(audiences)
          .except(exceptUserIds.map(audience.user))
          .emit<string>(name, payload);
      }
    },
    drop: audienceName => io.in(audienceName).disconnectSockets(true),
  };
}
