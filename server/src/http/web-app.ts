import { resolve } from 'node:path';

import serveStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';

import { HIDDEN_FROM_OPENAPI } from './openapi';

/** The browser build. Every path that is not one of its files is a screen, and gets its page. */
export async function serveWebApp(
  app: FastifyInstance,
  folder: string,
): Promise<void> {
  await app.register(serveStatic, {
    root: resolve(folder),
    serve: false,
    suppressWarning: true,
    preCompressed: true,
  });

  for (const path of ['/', '/app']) {
    app.get(path, HIDDEN_FROM_OPENAPI, (_, reply) => reply.redirect('/app/'));
  }
  app.get<{ Params: { '*': string } }>(
    '/app/*',
    HIDDEN_FROM_OPENAPI,
    (request, reply) => {
      const path = request.params['*'];
      // Assets carry a hash of their content in their names.
      const caching = path.startsWith('assets/')
        ? { maxAge: '1y', immutable: true }
        : {};
      return reply.sendFile(/\.\w+$/.test(path) ? path : 'index.html', caching);
    },
  );
}
