import {
  groupRideSchema,
  joinRide,
  leaveRide,
  PLANNED,
  removeRider,
  type GroupRide,
} from '../../../domain/community/groupRide';
import { saveRidePlan, type RidePlan } from '../../../domain/community/ridePlan';
import { DAY, startOfDay } from '../../../domain/core/time';
import { call } from '../firebase/call';
import { listFeed, requiredDocFeed, type Feed } from '../firebase/listen';
import { readPage, type Cursor, type Page, type Selection } from '../firebase/read';

export interface RideFilter {
  city?: string;
  day?: string;
  circleId?: string;
  riderId?: string;
}

const GROUP_RIDES = { from: 'rideEvents', schema: groupRideSchema };

function coming({ city, day, circleId, riderId }: RideFilter): Selection<GroupRide> {
  const from = Math.max(Date.now(), day ? startOfDay(day) : 0);
  const where: Selection<GroupRide>['where'] = [
    ['status', 'in', PLANNED],
    ['startAt', '>=', new Date(from)],
  ];
  if (day) where.push(['startAt', '<', new Date(startOfDay(day) + DAY)]);
  if (city) where.push(['city', '==', city]);
  if (circleId) where.push(['circleId', '==', circleId]);
  if (riderId) where.push(['joinedIds', 'array-contains', riderId]);
  return { ...GROUP_RIDES, where, orderBy: [['startAt', 'asc']] };
}

export function readComingRides(
  filter: RideFilter,
  after: Cursor | null,
): Promise<Page<GroupRide>> {
  return readPage(coming(filter), after);
}

export function nextRidesFeed(riderId: string): Feed<GroupRide[]> {
  return listFeed(coming({ riderId }));
}

export function readJoinedRides(uid: string, after: Cursor | null): Promise<Page<GroupRide>> {
  return readPage(
    {
      ...GROUP_RIDES,
      where: [['joinedIds', 'array-contains', uid]],
      orderBy: [['startAt', 'desc']],
    },
    after,
  );
}

export function groupRideFeed(id: string): Feed<GroupRide> {
  return requiredDocFeed(`rideEvents/${id}`, groupRideSchema);
}

export async function sendRidePlan(
  id: string,
  circleId: string | null,
  plan: RidePlan,
): Promise<string> {
  await call(saveRidePlan, { id, circleId, ...plan });
  return id;
}

export function setSeat(id: string, wanted: boolean): Promise<void> {
  return call(wanted ? joinRide : leaveRide, { id });
}

export function sendRemoval(id: string, uid: string): Promise<void> {
  return call(removeRider, { id, uid });
}
