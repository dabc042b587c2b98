import { useStore } from 'zustand';

import { useMember } from '@/hooks/auth/use-me';
import { type AccountDrafts, draftsOf } from '@/lib/drafts/account-drafts';
import type { LocalDraft } from '@/lib/drafts/draft';

export function useAccountDrafts(): AccountDrafts {
  return draftsOf(useMember().id);
}

/** Last edited first, and undefined until the device has been read. */
export function useDrafts(): LocalDraft[] | undefined {
  return useStore(useAccountDrafts().store, state => state.drafts);
}
