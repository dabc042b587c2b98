import type { ClientEventName, ServerEvents } from '@hk-life-q/contract';

export type LinkOptions = {
  token: string;
  language: string;
  onOpen: () => void;
  /** Called once, with the server's code if it refused the handshake. */
  onClose: (refusalCode?: string) => void;
  onEvent: (name: keyof ServerEvents, payload: unknown) => void;
};

/** One attempt at a connection. It never reconnects, so nothing unsent outlives it. */
export type Link = {
  /** Gives the acknowledgement, or fails with an `ApiError` when none comes. */
  send: (name: ClientEventName, payload: unknown) => Promise<unknown>;
  /** No callback follows. */
  close: () => void;
};

/** Socket.IO in the app; a test may pass an in-process emitter. */
export type OpenLink = (options: LinkOptions) => Link;
