import { isRefusal } from '@/lib/api';

/** What the states need of a query, paged or not. */
export type ShownQuery<Data = unknown> = {
  data: Data | undefined;
  error: Error | null;
  isPaused: boolean;
  isFetching: boolean;
  isStale: boolean;
  refetch: (options?: { cancelRefetch: boolean }) => Promise<unknown>;
};

/** The server says that this viewer may not see it, so an earlier copy must go too. */
export function isGone(error: unknown): boolean {
  return isRefusal(error, 403, 404) && error.code !== 'account_disabled';
}
