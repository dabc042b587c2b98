import { findUrgentNeeds, type UrgentNeed } from '@hk-life-q/rules/matching';
import { useEffect, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import type { DraftContent } from '@/lib/drafts/draft';

const PAUSE_MS = 500;

function needsIn({ title, body }: DraftContent): UrgentNeed[] {
  return findUrgentNeeds(`${title}\n${body}`);
}

/** Read on the device at each pause in typing, so that a keystroke costs nothing. */
export function useUrgentNeeds({
  getValues,
  subscribe,
}: UseFormReturn<DraftContent>): UrgentNeed[] {
  const [needs, setNeeds] = useState(() => needsIn(getValues()));
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    function read(): void {
      const found = needsIn(getValues());
      setNeeds(shown => (shown.join() === found.join() ? shown : found));
    }
    const stop = subscribe({
      formState: { values: true },
      callback: () => {
        clearTimeout(timer);
        timer = setTimeout(read, PAUSE_MS);
      },
    });
    return () => {
      stop();
      clearTimeout(timer);
    };
  }, [getValues, subscribe]);
  return needs;
}
