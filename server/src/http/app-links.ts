import type { FastifyInstance } from 'fastify';

import type { Settings } from '../settings';
import { HIDDEN_FROM_OPENAPI } from './openapi';

/** Tells phones that the app may open this server's `/links/` addresses. */
export function serveAppLinks(app: FastifyInstance, settings: Settings): void {
  const { IOS_APP_ID, ANDROID_APP_ID, ANDROID_CERT_SHA256 } = settings;
  if (IOS_APP_ID) {
    app.get(
      '/.well-known/apple-app-site-association',
      HIDDEN_FROM_OPENAPI,
      () => ({
        applinks: {
          details: [
            { appIDs: [IOS_APP_ID], components: [{ '/': '/links/*' }] },
          ],
        },
      }),
    );
  }
  if (ANDROID_CERT_SHA256) {
    app.get('/.well-known/assetlinks.json', HIDDEN_FROM_OPENAPI, () => [
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: ANDROID_APP_ID,
          sha256_cert_fingerprints: ANDROID_CERT_SHA256,
        },
      },
    ]);
  }
}
