import { randomUUID } from 'node:crypto';

import { io } from 'socket.io-client';

/** One person's view of a server, over real HTTP and a real socket. */
export function createClient(origin: () => string, token?: string) {
  /** `call('GET /questions?limit=1')`, `call('POST /questions', body)`. Never throws on a status. */
  async function call(route: string, body?: unknown, headers = {}) {
    const [method, path] = route.split(/ (.*)/s);
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(origin() + path, {
      method,
      redirect: 'manual',
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: isJson && typeof body !== 'string' ? JSON.stringify(body) : body,
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const gaveJson = response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      bytes,
      body: gaveJson ? JSON.parse(bytes.toString()) : bytes.toString(),
    };
  }

  /** The reply's body; anything but a 200 fails the test. */
  async function ok(route: string, body?: unknown, headers = {}) {
    const reply = await call(route, body, headers);
    if (reply.status !== 200) {
      throw new Error(
        `${route} gave ${reply.status}: ${JSON.stringify(reply.body)}`,
      );
    }
    return reply.body;
  }

  /** Such as `403 not_a_writer`, or `200`. */
  async function outcome(route: string, body?: unknown) {
    const reply = await call(route, body);
    return `${reply.status} ${reply.body.code ?? ''}`.trim();
  }

  function upload(bytes: Buffer | string, fields = {}, name = 'photo.jpg') {
    const form = new FormData();
    for (const [key, value] of Object.entries({
      parentType: 'question',
      parentId: randomUUID(),
      kind: 'image',
      ...fields,
    })) {
      form.append(key, value);
    }
    form.append('file', new Blob([bytes], { type: 'image/jpeg' }), name);
    return call('POST /media', form);
  }

  /** A connected socket, which ends with the server. `heard` holds `[event, payload]` pairs. */
  async function connect(options = {}) {
    const socket = io(origin(), {
      transports: ['websocket'],
      auth: { token },
      reconnection: false,
      forceNew: true,
      ...options,
    });
    const heard = [];
    socket.onAny((event, payload) => heard.push([event, payload]));
    await new Promise((resolve, reject) =>
      socket
        .on('connect', resolve)
        .on('connect_error', reject)
        // A server that dies during the handshake gives only this.
        .on('disconnect', reason => reject(new Error(reason))),
    );
    return Object.assign(socket, { heard });
  }

  return { token, call, ok, outcome, upload, connect };
}
