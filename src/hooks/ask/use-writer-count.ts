import type { Category } from '@hk-life-q/rules';
import { useQuery } from '@tanstack/react-query';

import { api } from '@/lib/api';

/** How many writers each category has; undefined while that is not known. */
export function useWriterCoverage(): Record<Category, number> | undefined {
  return useQuery({
    queryKey: ['writer-coverage'],
    queryFn: ({ signal }) => api('GET /writers/coverage', { signal }),
  }).data;
}

export function useWriterCount(category: Category | null): number | undefined {
  const coverage = useWriterCoverage();
  return category ? coverage?.[category] : undefined;
}
