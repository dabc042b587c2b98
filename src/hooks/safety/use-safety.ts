import type { BlockedUser, Page, Report } from '@hk-life-q/contract';
import type { UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useAction } from '@/hooks/queries/use-action';
import {
  usePagedQuery,
  type PagedQuery,
} from '@/hooks/queries/use-paged-query';
import { api } from '@/lib/api';

export function useOwnReports(): PagedQuery<Page<Report>> {
  return usePagedQuery('GET /me/reports', {
    queryKey: ['safety', 'reports'],
    staleTime: 0,
  });
}

export function useBlockedUsers(): PagedQuery<Page<BlockedUser>> {
  return usePagedQuery('GET /blocks', { queryKey: ['safety', 'blocks'] });
}

export function useBlock(): UseMutationResult<unknown, Error, string> {
  const { t } = useTranslation();
  return useAction(
    (userId: string) => api('PUT /blocks/:userId', { params: { userId } }),
    t('safety.blocked'),
  );
}

export function useUnblock(): UseMutationResult<unknown, Error, string> {
  const { t } = useTranslation();
  return useAction(
    (userId: string) => api('DELETE /blocks/:userId', { params: { userId } }),
    t('safety.unblocked'),
  );
}
