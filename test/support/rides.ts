import { shifted, straightRide } from '../../dev/seed/rides/tracks';
import { DAY } from '../../domain/core/time';
import { encodeTrack } from '../../domain/rides/encoding';
import { routeFields } from '../../domain/rides/route';
import { unique } from './makers';

/** The input of an upload. */
export function rideBy({ uid }, km, startAt) {
  return { rideId: unique(), userId: uid, track: encodeTrack([straightRide(km, startAt)]) };
}

/** Makes an account old enough to have rides in the past. */
export async function backdated(server, rider) {
  await server.db
    .doc(`accounts/${rider.uid}`)
    .update({ createdAt: new Date(server.now() - 90 * DAY) });
  return rider;
}

/** A 5 km route with a landmark at each end. */
export async function newRoute({ db }, start = { lat: 25, lng: 102 }, fields = {}) {
  const id = unique('route-');
  const landmarks = [start, shifted(start, 5000, 0)].map((point, index) => ({
    ...point,
    id: `${id}-${index}`,
    name: ['Foot', 'Summit'][index],
  }));
  for (const { id: checkpointId, ...landmark } of landmarks)
    await db
      .doc(`checkpoints/${checkpointId}`)
      .set({ ...landmark, checkInCount: 0, archived: false });
  const route = {
    ...routeFields(landmarks),
    name: unique('Pass '),
    city: '530100',
    checkpointIds: landmarks.map(landmark => landmark.id),
    checkInCount: 0,
    archived: false,
    ...fields,
  };
  await db.doc(`routes/${id}`).set(route);
  return { ...route, id, landmarks };
}
