import type { z } from 'zod';
import type { Point } from '../../../domain/places/geo';
import {
  checkIn,
  checkpointSchema,
  ridingRouteSchema,
  stampsSchema,
  type Checkpoint,
  type RidingRoute,
  type Stamps,
} from '../../../domain/rides/route';
import { call } from '../firebase/call';
import {
  readByIds,
  readDoc,
  readIfPresent,
  readPage,
  type Cursor,
  type Page,
  type Selection,
} from '../firebase/read';
import { readNearby, type Near } from '../places/nearby';

const ALL_ROUTES = { from: 'routes', schema: ridingRouteSchema };
const OPEN_ROUTES: Selection<RidingRoute> = { ...ALL_ROUTES, where: [['archived', '==', false]] };

export function readPopularRoutes(after: Cursor | null): Promise<Page<RidingRoute>> {
  return readPage({ ...OPEN_ROUTES, orderBy: [['checkInCount', 'desc']] }, after);
}

export function readNearbyRoutes(centre: Point): Promise<Near<RidingRoute>[]> {
  return readNearby({ ...OPEN_ROUTES, limit: 10 }, centre, { initialKm: 120, maxKm: 1000 });
}

async function readUnarchived<Doc extends Checkpoint>(
  selection: Selection<Doc>,
  ids: readonly string[],
): Promise<Doc[]> {
  const found = await readByIds(selection, ids);
  return ids.flatMap(id => found.get(id) ?? []).filter(doc => !doc.archived);
}

export function readRoutes(ids: readonly string[]): Promise<RidingRoute[]> {
  return readUnarchived(ALL_ROUTES, ids);
}

export function readRoute(id: string): Promise<RidingRoute> {
  return readDoc(`routes/${id}`, ridingRouteSchema);
}

export function readCheckpoints(ids: readonly string[]): Promise<Checkpoint[]> {
  return readUnarchived({ from: 'checkpoints', schema: checkpointSchema }, ids);
}

export async function readStamps(uid: string): Promise<Stamps> {
  return (await readIfPresent(`stamps/${uid}`, stampsSchema))?.days ?? {};
}

export function sendCheckIn(input: z.input<typeof checkIn.input>): Promise<void> {
  return call(checkIn, input);
}
