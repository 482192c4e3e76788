import { keysOfQuery } from '../../../domain/input/searchKeys';
import { useSettled } from '../useSettled';
import { atHand, useLoad, type Loadable } from './useLoad';

/** Searches the server once typing pauses. Each query's hits are kept on the phone. */
export function useSearch<Hit>(
  name: string,
  query: string,
  search: (keys: string[]) => Promise<Hit[]>,
): Loadable<Hit[]> {
  const keys = keysOfQuery(query);
  const typed = keys.join(' ');
  const pausedAt = useSettled(typed, '');

  const hits = useLoad({
    key: [name, 'search', typed],
    shared: true,
    enabled: typed !== '' && typed === pausedAt,
    load: () => search(keys),
  });
  return typed === '' ? atHand([]) : hits;
}
