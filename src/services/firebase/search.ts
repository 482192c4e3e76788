import { orderBy } from 'es-toolkit/array/orderBy';
import { uniqBy } from 'es-toolkit/array/uniqBy';
import { z } from 'zod';
import { readList, type Selection } from './read';

const MAX_HITS = 12;
const keyedSchema = z.object({ searchKeys: z.array(z.string()) });

/**
 * The documents whose `searchFields` hold every key, for at most twice `limit` reads. The selection
 * may filter only by equality, and its schema must keep the fields that it is ordered by.
 */
export async function readMatches<Doc extends { id: string }>(
  selection: Selection<Doc>,
  keys: readonly string[],
): Promise<Doc[]> {
  const { from, schema, where = [], orderBy: order = [], limit = MAX_HITS } = selection;
  const candidates = await readList({
    from,
    limit,
    orderBy: order,
    schema: schema.and(keyedSchema),
    where: [...where, ['searchKeys', 'array-contains', keys[0]]],
  });
  const best = candidates
    .filter(doc => keys.every(key => doc.searchKeys.includes(key)))
    .map(doc => schema.parse(doc));
  if (candidates.length < limit || best.length === limit) return best;

  // Firestore intersects equality filters in its indexes and charges only for hits, but cannot sort them.
  const others = await readList({
    from,
    limit,
    schema,
    where: [
      ...where,
      ...keys.map((key): [string, '==', true] => [`searchMap._${key}`, '==', true]),
    ],
  });
  const sorted = orderBy(
    others,
    order.map(([field]) => field as keyof Doc),
    order.map(([, direction]) => direction),
  );
  return uniqBy([...best, ...sorted], doc => doc.id).slice(0, limit);
}
