import { QueryClientProvider } from '@tanstack/react-query';
import { type ReactNode, useEffect, useState } from 'react';

import { currentQueryClient } from '@/lib/queries';
import { startServices } from '@/lib/start-services';
import { useSessionStore } from '@/stores/session-store';

type ScopeProps = { children: ReactNode };

function Cache({ children }: ScopeProps) {
  const [client] = useState(currentQueryClient);
  return <QueryClientProvider client={client}>{children}</QueryClientProvider>;
}

/** When an account leaves, all below mounts afresh on a new cache, so nothing of it stays on screen. */
export function AccountScope({ children }: ScopeProps) {
  const isRestored = useSessionStore(state => state.isRestored);
  const departures = useSessionStore(state => state.departures);
  useEffect(() => startServices(), []);
  return isRestored && <Cache key={departures}>{children}</Cache>;
}
