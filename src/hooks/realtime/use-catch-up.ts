import { useEffect } from 'react';

import { reportCrash } from '@/device/crash-reports';
import { useLatest } from '@/hooks/use-latest';
import { ApiError } from '@/lib/api';
import { useConnectionStore } from '@/lib/realtime';

/**
 * Runs whenever events may have been missed: on mounting while connected, on
 * every connection after that, and when `subject` changes. Join first, then fetch.
 */
export function useCatchUp(handler: () => unknown, subject?: string): void {
  const opening = useConnectionStore(state =>
    state.status === 'connected' ? state.openings : null,
  );
  const catchUp = useLatest(async () => handler());
  useEffect(() => {
    if (opening !== null) {
      // A catch-up that is cut off runs again with the next connection.
      catchUp().catch(error => error instanceof ApiError || reportCrash(error));
    }
  }, [opening, subject, catchUp]);
}
