import { useInfiniteQuery } from '@tanstack/react-query';
import { uniqBy } from 'es-toolkit/array/uniqBy';
import { useMemo } from 'react';
import type { Cursor, Page } from '../../services/firebase/read';
import { checkOnline } from '../../stores/connection';
import { isWithdrawn, queryTiming, useQueryKey, type Loadable, type LoadOptions } from './useLoad';

export interface Paged<Item> extends Loadable<readonly Item[]> {
  /** Present while there may be more. */
  loadMore?: () => void;
  loadingMore?: boolean;
}

export function usePages<Item extends { id: string }>(
  options: LoadOptions & { load: (after: Cursor | null) => Promise<Page<Item>> },
): Paged<Item> {
  const { data, error, refetch, hasNextPage, fetchNextPage, isFetchingNextPage } = useInfiniteQuery(
    {
      ...queryTiming(options),
      queryKey: useQueryKey(options),
      initialPageParam: null as Cursor | null,
      queryFn: ({ pageParam }) => {
        checkOnline();
        return options.load(pageParam);
      },
      getNextPageParam: page => page.next,
      // A refresh reads every page that is held. So a closed list is dropped, and reopens from its kept first page.
      gcTime: 0,
    },
  );
  const items = useMemo(
    () =>
      data &&
      uniqBy(
        data.pages.flatMap(page => page.items),
        item => item.id,
      ),
    [data],
  );
  return {
    data: isWithdrawn(error) ? undefined : items,
    error,
    reload: refetch,
    loadingMore: isFetchingNextPage,
    loadMore: hasNextPage ? () => void fetchNextPage({ cancelRefetch: false }) : undefined,
  };
}
