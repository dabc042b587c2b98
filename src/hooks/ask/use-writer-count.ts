import type { Category } from '@hk-life-q/rules';
import { useQuery } from '@tanstack/react-query';

import { api } from '@/lib/api';

/** How many writers could answer; undefined while that is not known. */
export function useWriterCount(category: Category | null): number | undefined {
  const { data } = useQuery({
    queryKey: ['writer-coverage'],
    queryFn: ({ signal }) => api('GET /writers/coverage', { signal }),
  });
  return category ? data?.[category] : undefined;
}
