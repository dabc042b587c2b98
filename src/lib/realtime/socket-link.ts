import type { ErrorReply } from '@hk-life-q/contract';
import { io } from 'socket.io-client';

import { SERVER_URL } from '@/device/build-settings';
import { ApiError } from '@/lib/api';
import { REQUEST_TIMEOUT_MS } from '@/lib/api/transport';

import type { Link, LinkOptions } from './link';

export function openSocketLink({
  token,
  language,
  onOpen,
  onClose,
  onEvent,
}: LinkOptions): Link {
  const socket = io(SERVER_URL, {
    transports: ['websocket'],
    auth: { token, language },
    forceNew: true,
    reconnection: false,
    timeout: REQUEST_TIMEOUT_MS,
  });
  const close = (): void => {
    socket.off().offAny().disconnect();
  };
  const end = (refusalCode?: string): void => {
    close();
    onClose(refusalCode);
  };

  socket.on('connect', onOpen);
  socket.on('connect_error', (error: Error & { data?: ErrorReply }) =>
    end(error.data?.code),
  );
  socket.on('disconnect', () => end());
  socket.onAny(onEvent);

  return {
    close,
    send: (name, payload) =>
      socket
        .timeout(REQUEST_TIMEOUT_MS)
        .emitWithAck(name, payload)
        .catch(() => {
          throw new ApiError(socket.connected ? 'timeout' : 'offline');
        }),
  };
}
