import type { Me } from '@hk-life-q/contract';
import { createContext, useContext } from 'react';

import { useSessionStore } from '@/stores/session-store';

/** The signed-in account, or null for a guest. */
export function useMe(): Me | null {
  return useSessionStore(state => state.me);
}

export const MemberContext = createContext<Me | null>(null);

/** The account, inside `<MembersOnly>`. */
export function useMember(): Me {
  const member = useContext(MemberContext);
  if (!member) {
    throw new Error('useMember needs a <MembersOnly> above it');
  }
  return member;
}
