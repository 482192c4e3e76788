import {
  experimental_createQueryPersister as createPersister,
  type PersistedQuery,
} from '@tanstack/query-persist-client-core';
import { QueryClient, type InfiniteData, type QueryKey } from '@tanstack/react-query';
import { isRefusal } from '../../domain/core/errors';
import { DAY, MINUTE, SECOND } from '../../domain/core/time';
import { cappedShelf } from '../services/device/cappedShelf';
import { shelf } from '../services/device/storage';

/** Change it when a query's result changes shape; what was cached is then loaded again. */
const CACHE_EDITION = '1';

const cache = cappedShelf(shelf('cache'), 2_000_000);

/** Of a paged list only the first page is kept, so reopening it costs one page however far it was scrolled. */
function serialize(query: PersistedQuery): string {
  const { pages, pageParams } = (query.state.data ?? {}) as Partial<InfiniteData<unknown>>;
  const data =
    pages && pageParams
      ? { pages: pages.slice(0, 1), pageParams: pageParams.slice(0, 1) }
      : query.state.data;
  return JSON.stringify({ ...query, state: { ...query.state, data } });
}

/** Keeps each query's last result in its own row, so a screen seen before paints at once, offline too. */
export const persister = createPersister({
  storage: cache,
  serialize,
  buster: CACHE_EDITION,
  prefix: 'query',
  maxAge: 90 * DAY,
  refetchOnRestore: 'always',
});

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      persister: persister.persisterFn,
      networkMode: 'always',
      refetchOnReconnect: true,
      retry: false,
      staleTime: 30 * SECOND,
      gcTime: 30 * MINUTE,
      // The phone can be "connected" to a network that leads nowhere, and then no event says when it mends.
      refetchInterval: query => isRefusal(query.state.error, 'offline') && 10 * SECOND,
    },
    mutations: { networkMode: 'always' },
  },
});

/**
 * Reloads every query under `queryKey`. A request that is in flight may predate the change, and
 * Firestore shares its result with an identical request, so it must finish before the reload starts.
 */
export async function reloadQueries(queryKey: QueryKey): Promise<void> {
  const inFlight = queryClient.getQueryCache().findAll({ queryKey, fetchStatus: 'fetching' });
  await queryClient.invalidateQueries({ queryKey }, { cancelRefetch: false });
  await queryClient.invalidateQueries(
    { predicate: query => inFlight.includes(query) },
    { cancelRefetch: false },
  );
}

export async function forgetQueriesOf(uid: string): Promise<void> {
  queryClient.removeQueries({ predicate: query => query.queryHash.includes(`"${uid}"`) });
  await cache.removeWhere(name => name.includes(`"${uid}"`));
}

export async function forgetAllQueries(): Promise<void> {
  await cache.removeWhere(() => true);
  void queryClient.resetQueries();
}
