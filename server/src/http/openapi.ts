import swagger from '@fastify/swagger';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { z } from 'zod';

import { version } from '../../package.json';

declare module 'fastify' {
  interface FastifyContextConfig {
    form?: z.ZodObject;
  }
}

export const HIDDEN_FROM_OPENAPI = { schema: { hide: true } };

/** Register it before the routes, so that it sees them. */
export async function serveOpenApi(app: FastifyInstance): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Hong Kong Life Q', version },
      components: {
        securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } },
      },
    },
    transform(input) {
      const form = input.route.config?.form;
      const upload = form && {
        consumes: ['multipart/form-data'],
        body: form.extend({ file: z.file() }),
      };
      return jsonSchemaTransform({
        ...input,
        schema: { ...input.schema, ...upload },
      });
    },
  });
  app.get('/openapi.json', HIDDEN_FROM_OPENAPI, () => app.swagger());
}
