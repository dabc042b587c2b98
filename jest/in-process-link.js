import { EventEmitter } from 'node:events';

/** The chat stand-in: the socket's events from an emitter in this process, behind the app's `OpenLink`. */
export function createInProcessChat(sender) {
  const server = new EventEmitter();
  let position = 0;

  function publish({ id, roomId, text }) {
    const message = {
      id,
      roomId,
      text,
      kind: 'text',
      position: ++position,
      senderId: sender.id,
      sender,
      media: null,
      mediaId: null,
      visibility: 'public',
      createdAt: new Date().toISOString(),
      can: { report: false },
    };
    server.emit('event', 'message:new', message);
    return message;
  }

  function openLink({ onOpen, onEvent }) {
    server.on('event', onEvent);
    setImmediate(onOpen);
    return {
      send: async (name, payload) =>
        name === 'message:send' ? publish(payload) : { ok: true },
      close: () => server.off('event', onEvent),
    };
  }

  return {
    openLink,
    publish,
    hide: message => server.emit('event', 'message:hidden', message),
  };
}
