import type { ReactNode } from 'react';

import { EmptyState, type EmptyStateProps } from '@/components/ui/empty-state';
import { useRefetchOnReturn } from '@/hooks/queries/use-refetch-on-return';

import { type NoDataLook, NoDataState } from './NoDataState';
import { isGone, type ShownQuery } from './query-state';
import { StaleBanner } from './StaleBanner';

type ScreenStatesProps<Data> = NoDataLook & {
  query: ShownQuery<Data>;
  empty?: EmptyStateProps & { when: (data: Data) => boolean };
  /** Leaves the last copy mounted after a 403 or 404, for the sake of a composer's text. */
  keepWhenGone?: boolean;
  children: (data: Data) => ReactNode;
};

/** Gives a query its loading, empty, error and offline states. It adds no gutters. */
export function ScreenStates<Data>({
  query,
  empty,
  keepWhenGone = false,
  children,
  ...look
}: ScreenStatesProps<Data>) {
  useRefetchOnReturn(query);
  const { data, error } = query;
  if (data === undefined || (isGone(error) && !keepWhenGone)) {
    return <NoDataState query={query} {...look} />;
  }
  return (
    <>
      {!look.compact && <StaleBanner query={query} />}
      {empty?.when(data) ? <EmptyState {...empty} /> : children(data)}
    </>
  );
}
