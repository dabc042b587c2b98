import type { Reply } from '@hk-life-q/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { api } from '@/lib/api';

/** What this server offers, and its operator's contact. */
export function useAbout(): UseQueryResult<Reply<'GET /about'>> {
  return useQuery({
    queryKey: ['about'],
    queryFn: ({ signal }) => api('GET /about', { signal }),
  });
}
