import { useEffect, useState } from 'react';

import { findKeptFile } from '@/device/lasting-files';
import { loadPrivateMedia, peekPrivateMedia } from '@/device/private-media';
import { useMe } from '@/hooks/auth/use-me';
import { useIsOnline } from '@/hooks/queries/use-is-online';
import { mediaAccessOf } from '@/lib/session';

type ImageAddress = { uri?: string; failed?: boolean };

async function locate(
  accountId: string | null,
  url: string,
  keptId: string | undefined,
): Promise<string> {
  const kept = accountId && keptId && (await findKeptFile(accountId, keptId));
  return kept ? kept.uri : loadPrivateMedia(url, mediaAccessOf(accountId));
}

/** A local address for a server's image. A failed one is tried again when the network returns. */
export function useImageAddress(
  url: string,
  keptId?: string,
): ImageAddress & { retry: () => void } {
  const accountId = useMe()?.id ?? null;
  const isOnline = useIsOnline();
  const [found, setFound] = useState<ImageAddress & { url: string }>();
  const [attempt, setAttempt] = useState(0);

  useEffect(() => {
    let isWanted = true;
    locate(accountId, url, keptId).then(
      uri => isWanted && setFound({ url, uri }),
      () => isWanted && setFound({ url, failed: true }),
    );
    return () => {
      isWanted = false;
    };
  }, [accountId, url, keptId, isOnline, attempt]);

  function retry(): void {
    setFound(undefined);
    setAttempt(attempt + 1);
  }

  // A recycled list row must not show the image of the row that it was.
  const address =
    found?.url === url ? found : { uri: peekPrivateMedia(url, accountId) };
  return { ...address, retry };
}
