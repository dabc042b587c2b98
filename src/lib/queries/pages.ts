import type { Page } from '@hk-life-q/contract';
import type { InfiniteData } from '@tanstack/react-query';

/** The items of every page. One that moved between two fetches is listed once. */
export function itemsOf<Item extends { id: string }>(
  data: InfiniteData<Page<Item>, unknown> | undefined,
): Item[] {
  const items = data?.pages.flatMap(page => page.items) ?? [];
  return [...new Map(items.map(item => [item.id, item])).values()];
}

/** For `setQueryData`: changes each cached item, or drops it when given null. */
export function mapPagedItems<Paged extends Page<unknown>>(
  data: InfiniteData<Paged, unknown> | undefined,
  change: (item: Paged['items'][number]) => Paged['items'][number] | null,
): InfiniteData<Paged, unknown> | undefined {
  return (
    data && {
      ...data,
      pages: data.pages.map(page => ({
        ...page,
        items: page.items.map(change).filter(item => item !== null),
      })),
    }
  );
}
