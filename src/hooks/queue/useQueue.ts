import { readQueueCounts, readWaiting, type Waiting } from '../../services/queue/queue';
import { reloadQueries } from '../../stores/queries';
import { useLoad } from '../data/useLoad';
import { usePages, type Paged } from '../data/usePages';

/** Refresh `['queue']` after deciding an item. `StepButtons` does. */
export function useQueueCounts(queues: readonly Waiting<unknown>[]): Record<string, number> {
  return (
    useLoad({ key: ['queue', 'counts'], staleTime: 0, load: () => readQueueCounts(queues) }).data ??
    {}
  );
}

export function useWaiting<Item extends { id: string }>(queue: Waiting<Item>): Paged<Item> {
  const items = usePages({
    key: ['queue', 'items', queue.name],
    staleTime: 0,
    load: after => readWaiting(queue, after),
  });
  return { ...items, reload: () => reloadQueries(['queue']) };
}
