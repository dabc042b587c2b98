import type { ServerEvents } from '@hk-life-q/contract';
import { useEffect } from 'react';

import { useLatest } from '@/hooks/use-latest';
import { onLiveEvent } from '@/lib/realtime';

export function useLiveEvent<Name extends keyof ServerEvents>(
  name: Name,
  handler: (payload: ServerEvents[Name]) => void,
): void {
  const handle = useLatest(handler);
  useEffect(() => onLiveEvent(name, handle), [name, handle]);
}
