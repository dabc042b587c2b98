import { addressOf } from './browser-blobs.web';
import type { Downloaded, DownloadRequest } from './download';
import { fileTypeOf } from './file-types';

export async function download({
  url,
  headers,
  timeoutMs,
}: DownloadRequest): Promise<Downloaded | number> {
  const reply = await fetch(url, {
    headers,
    // The browser's own cache would outlive a sign-out.
    cache: 'no-store',
    signal: AbortSignal.timeout(timeoutMs),
  });
  if (reply.status !== 200) {
    return reply.status;
  }
  const type = fileTypeOf(reply.headers.get('content-type'));
  const blob = await reply.blob();
  return { file: { uri: addressOf(blob), type }, bytes: blob.size };
}
