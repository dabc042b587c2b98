import { AwsClient } from 'aws4fetch';

import type { FileStore } from './file-store';

const TIMEOUT_MS = 15_000;

/** `address` is `https://ACCESS_KEY:SECRET@host/bucket`, with `?region=` if the store needs one. */
export function s3Store(address: string): FileStore {
  const { username, password, origin, pathname, searchParams } = new URL(
    address,
  );
  const client = new AwsClient({
    accessKeyId: decodeURIComponent(username),
    secretAccessKey: decodeURIComponent(password),
    region: searchParams.get('region') ?? 'us-east-1',
    service: 's3',
    retries: 2,
  });

  async function send(
    method: string,
    key: string,
    body?: Buffer,
  ): Promise<Buffer> {
    const url = `${origin}${pathname.replace(/\/$/, '')}/${key}`;
    const response = await client.fetch(url, {
      method,
      body,
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    if (!response.ok) {
      throw Object.assign(
        new Error(`The media store answered ${response.status}`),
        {
          code: response.status,
        },
      );
    }
    return bytes;
  }

  return {
    put: (key, bytes) => send('PUT', key, bytes).then(() => {}),
    get: key => send('GET', key),
    remove: key => send('DELETE', key).then(() => {}),
  };
}
