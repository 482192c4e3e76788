import { getBoundingBox, haversineKm, type Point } from '../../../domain/places/geo';
import { readPage, type Cursor, type Page, type Selection } from '../firebase/read';

export type Near<Doc> = Doc & { awayKm: number };

export interface SearchRadius {
  /** Each enlargement costs a round trip, so use a larger value for sparse collections. */
  initialKm: number;
  maxKm: number;
}

const PAGE_SIZE = 100;
const MAX_GROWTH_FACTOR = 3;

/** Every document in the bounding box of the circle, nearest first. */
async function readBoundingBox<Doc extends Point>(
  selection: Selection<Doc>,
  centre: Point,
  radiusKm: number,
): Promise<Near<Doc>[]> {
  const { south, north, west, east } = getBoundingBox(centre, radiusKm);
  const boxSelection: Selection<Doc> = {
    ...selection,
    where: [
      ...(selection.where ?? []),
      ['lat', '>=', south],
      ['lat', '<=', north],
      ['lng', '>=', west],
      ['lng', '<=', east],
    ],
    orderBy: [
      ['lat', 'asc'],
      ['lng', 'asc'],
    ],
    limit: PAGE_SIZE,
  };
  const docs: Doc[] = [];
  let cursor: Cursor | null = null;
  do {
    const page: Page<Doc> = await readPage(boxSelection, cursor);
    docs.push(...page.items);
    cursor = page.next;
  } while (cursor);
  return docs
    .map(doc => ({ ...doc, awayKm: haversineKm(centre, doc) }))
    .sort((a, b) => a.awayKm - b.awayKm);
}

/**
 * The `selection.limit` documents nearest to `centre` and within `maxKm`, nearest first.
 * `selection.where` may not contain range filters.
 */
export async function readNearby<Doc extends Point>(
  selection: Omit<Selection<Doc>, 'orderBy'> & { limit: number },
  centre: Point,
  { initialKm, maxKm }: SearchRadius,
): Promise<Near<Doc>[]> {
  const { limit } = selection;
  let radiusKm = initialKm;
  for (;;) {
    const candidates = await readBoundingBox(selection, centre, radiusKm);
    const withinRadius = candidates.filter(doc => doc.awayKm <= radiusKm);
    if (withinRadius.length >= limit || radiusKm >= maxKm) return withinRadius.slice(0, limit);

    // With `limit` candidates, the distance of the last one is an exact upper bound. With fewer,
    // the box grows to the size that holds twice `limit` at the density observed so far.
    const growthFactor = Math.min(MAX_GROWTH_FACTOR, Math.sqrt((2 * limit) / candidates.length));
    radiusKm = Math.min(maxKm, candidates[limit - 1]?.awayKm ?? radiusKm * growthFactor);
  }
}
