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

/** Loads everything under a key again. Invalidating only joins a first load, which may predate the change, so those run once more. */
export async function reloadQueries(queryKey: QueryKey): Promise<void> {
  const firstLoads = queryClient
    .getQueryCache()
    .findAll({ queryKey, fetchStatus: 'fetching' })
    .filter(query => query.state.data === undefined);
  await queryClient.invalidateQueries({ queryKey });
  await queryClient.invalidateQueries({ predicate: query => firstLoads.includes(query) });
}

export async function forgetQueriesOf(uid: string): Promise<void> {
  queryClient.removeQueries({ predicate: query => query.queryHash.includes(`"${uid}"`) });
  await cache.removeWhere(name => name.includes(`"${uid}"`));
}

export async function forgetAllQueries(): Promise<void> {
  await cache.removeWhere(() => true);
  void queryClient.resetQueries();
}
