import { useQuery, type QueryKey } from '@tanstack/react-query';
import { useMemo } from 'react';
import { isRefusal } from '../../../domain/core/errors';
import { checkOnline } from '../../stores/connection';
import { useOwner } from '../accounts/useSession';

/** Something being loaded. It can hold both data, from earlier, and the error of the latest try. */
export interface Loadable<Data> {
  data: Data | undefined;
  error: Error | null;
  reload: () => Promise<unknown>;
}

export interface LoadOptions {
  key: QueryKey;
  /** The same for everyone. Otherwise it is cached per account, and forgotten at sign-out. */
  shared?: boolean;
  enabled?: boolean;
  /** How long a result is shown without asking again. */
  staleTime?: number;
}

/** The owner goes last, so that a refresh can name a key by its beginning alone. */
export function useQueryKey({ key, shared }: LoadOptions): QueryKey {
  const owner = useOwner();
  return shared ? key : [...key, owner];
}

export function queryTiming({ enabled = true, staleTime }: LoadOptions): {
  enabled: boolean;
  staleTime?: number;
} {
  return staleTime === undefined ? { enabled } : { enabled, staleTime };
}

/** Once the server says that something is gone or closed to the rider, the cached copy is not shown. */
export function isWithdrawn(error: unknown): boolean {
  return isRefusal(error, 'notFound') || isRefusal(error, 'notAllowed');
}

/** Loads plain JSON, and keeps it on the phone for next time. */
export function useLoad<Data>(
  options: LoadOptions & {
    load: () => Promise<Data>;
    worksOffline?: boolean;
    /** Never stored on the phone, and forgotten when its screen closes. */
    unkept?: boolean;
  },
): Loadable<Data> {
  const { data, error, refetch } = useQuery({
    ...queryTiming(options),
    ...(options.unkept && { persister: undefined, gcTime: 0 }),
    queryKey: useQueryKey(options),
    queryFn: () => {
      if (!options.worksOffline) checkOnline();
      return options.load();
    },
  });
  return { data: isWithdrawn(error) ? undefined : data, error, reload: refetch };
}

/** Computes from loaded data. It runs again when `compute` changes, so pass a stable function. */
export function useDerived<From, To>(
  source: Loadable<From>,
  compute: (data: From) => To,
): Loadable<To> {
  const data = useMemo(
    () => (source.data === undefined ? undefined : compute(source.data)),
    [source.data, compute],
  );
  return { ...source, data };
}

/** Data that is already at hand, for a component that takes a `Loadable`. */
export function atHand<Data>(data: Data): Loadable<Data> {
  return { data, error: null, reload: () => Promise.resolve() };
}

export function both<A, B>(a: Loadable<A>, b: Loadable<B>): Loadable<[A, B]> {
  return {
    data: a.data === undefined || b.data === undefined ? undefined : [a.data, b.data],
    error: a.error ?? b.error,
    reload: () => Promise.all([a.reload(), b.reload()]),
  };
}
