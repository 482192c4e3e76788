import type { QueryKey } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { reloadQueries } from '../../stores/queries';

/** Reloads the queries under `queryKey` whenever `value` differs from the previous render's. */
export function useReloadOnChange(queryKey: QueryKey, value: unknown): void {
  const previousValue = useRef(value);
  useEffect(() => {
    if (previousValue.current !== value) void reloadQueries(queryKey);
    previousValue.current = value;
  }, [queryKey, value]);
}
