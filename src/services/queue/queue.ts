import { readCount, readPage, type Cursor, type Page, type Selection } from '../firebase/read';

/** What waits for staff in one tab. Its `orderBy` puts the oldest first. */
export interface Waiting<Item> {
  name: string;
  waiting: Selection<Item>;
}

export async function readQueueCounts(
  queues: readonly Waiting<unknown>[],
): Promise<Record<string, number>> {
  return Object.fromEntries(
    await Promise.all(
      queues.map(async ({ name, waiting }) => [name, await readCount(waiting)] as const),
    ),
  );
}

export function readWaiting<Item>(
  { waiting }: Waiting<Item>,
  after: Cursor | null,
): Promise<Page<Item>> {
  return readPage({ limit: 10, ...waiting }, after);
}
