import { geohashQueryBounds, type GeohashRange } from 'geofire-common';
import { haversineKm, type Point } from '../../../domain/places/geo';
import { readPage, type Cursor, type Page, type Selection } from '../firebase/read';

export type Near<Doc> = Doc & { awayKm: number };

export interface Reach {
  /** Start wider for things that lie far apart: each doubling is a round trip. */
  firstKm?: number;
  lastKm?: number;
}

/** Geohash ranges are worked out on an ellipsoid, and distances on a sphere. */
const RANGE_MARGIN = 1.01;

function without(ranges: GeohashRange[], [cutFrom, cutTo]: GeohashRange): GeohashRange[] {
  return ranges
    .flatMap(([from, to]): GeohashRange[] => [
      [from, to < cutFrom ? to : cutFrom],
      [from > cutTo ? from : cutTo, to],
    ])
    .filter(([from, to]) => from < to);
}

/** A range is read whole, since its order says nothing of nearness. */
async function readRange<Doc>(selection: Selection<Doc>, [from, to]: GeohashRange): Promise<Doc[]> {
  const inRange: Selection<Doc> = {
    ...selection,
    where: [...(selection.where ?? []), ['geohash', '>=', from], ['geohash', '<', to]],
    orderBy: [['geohash', 'asc']],
    limit: 100,
  };
  const docs: Doc[] = [];
  let after: Cursor | null = null;
  do {
    const page: Page<Doc> = await readPage(inRange, after);
    docs.push(...page.items);
    after = page.next;
  } while (after);
  return docs;
}

/**
 * The `limit` documents nearest to `centre`, nearest first. They hold `placeFields`, and `where`
 * takes equalities only. The radius doubles until it holds enough, and no document is read twice.
 */
export async function readNearby<Doc extends Point>(
  selection: Omit<Selection<Doc>, 'orderBy'> & { limit: number },
  centre: Point,
  { firstKm = 2, lastKm = 2048 }: Reach = {},
): Promise<Near<Doc>[]> {
  const covered: GeohashRange[] = [];
  const found: Near<Doc>[] = [];
  for (let radiusKm = firstKm; ; radiusKm = Math.min(lastKm, radiusKm * 2)) {
    const unread = geohashQueryBounds(
      [centre.lat, centre.lng],
      radiusKm * 1000 * RANGE_MARGIN,
    ).flatMap(range => {
      const parts = covered.reduce(without, [range]);
      covered.push(range);
      return parts;
    });
    const docs = await Promise.all(unread.map(range => readRange(selection, range)));
    found.push(...docs.flat().map(doc => ({ ...doc, awayKm: haversineKm(centre, doc) })));

    const within = found.filter(doc => doc.awayKm <= radiusKm);
    if (within.length >= selection.limit || radiusKm >= lastKm)
      return within.sort((a, b) => a.awayKm - b.awayKm).slice(0, selection.limit);
  }
}
