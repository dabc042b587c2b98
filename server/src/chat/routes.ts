import { DONE, type Route } from '../http/route';
import type { OnEvent } from '../http/socket-event';
import { audience } from '../outside/live';
import type { Services } from '../services';
import { deliverFromOtherNodes } from './announce-message';
import { listMessages } from './read-messages';
import { listRooms, refuseUnknownRoom } from './rooms';
import { sendMessage } from './send-message';

export function chatRoutes(route: Route, services: Services): void {
  const { db } = services;
  route('GET /rooms', ({ viewer, query, language }) =>
    listRooms(services, viewer, query, language),
  );
  route('GET /rooms/:id/messages', async ({ viewer, params, query }) => {
    await refuseUnknownRoom(db, params.id);
    return listMessages(db, viewer, { roomId: params.id }, query);
  });
}

export function chatEvents(onEvent: OnEvent, services: Services): void {
  deliverFromOtherNodes(services);
  onEvent('room:join', async ({ payload, socket }) => {
    await refuseUnknownRoom(services.db, payload.roomId);
    await socket.join(audience.chatRoom(payload.roomId));
    return DONE;
  });
  onEvent('room:leave', async ({ payload, socket }) => {
    await socket.leave(audience.chatRoom(payload.roomId));
    return DONE;
  });
  onEvent('message:send', ({ payload, viewer }) =>
    sendMessage(services, viewer, payload),
  );
}
