import type { DocumentReference } from 'firebase-admin/firestore';
import {
  GROUP_RIDE_TABLE,
  groupRideLink,
  groupRideSchema,
  isComing,
  phaseOf,
  rideThreadId,
  seated,
  type GroupRide,
} from '../../../domain/community/groupRide';
import {
  datedPlanSchema,
  dayAndTime,
  planFields,
  plannedRide,
  saveRidePlan,
  type PlanFields,
} from '../../../domain/community/ridePlan';
import { Refusal } from '../../../domain/core/errors';
import { bothNames } from '../../../domain/core/language';
import { withDeadline } from '../../../domain/core/stateTable';
import { openThread, setThreadMembers, type NewThread } from '../chat/threads';
import { accept, handle } from '../core/calls';
import type { Server } from '../core/server';
import { storedTracked, type Process } from '../core/steps';
import { amend, parseDoc, parseIfPresent } from '../core/store';
import { notifyWithin, type NewNotice } from '../inbox/notify';
import { checkMember } from './groups';

type Writer = Parameters<typeof notifyWithin>[0];

const TIME_AND_PLACE: (keyof PlanFields)[] = ['startAt', 'meetLat', 'meetLng', 'meetName'];

export function rideRef({ db }: Server, id: string): DocumentReference {
  return db.doc(`rideEvents/${id}`);
}

/** Tells these riders, or else all but the organiser. */
export function tellRiders(
  writer: Writer,
  server: Server,
  ride: GroupRide,
  { key, values }: Pick<NewNotice, 'key' | 'values'>,
  userIds = ride.joinedIds.filter(uid => uid !== ride.organiserId),
): void {
  for (const userId of userIds)
    notifyWithin(writer, server, {
      userId,
      key,
      link: groupRideLink(ride.id),
      values: { title: ride.title, ...values },
      about: `${ride.id}/${server.now()}`,
    });
}

export function rideThread({ id, title }: GroupRide): NewThread {
  return {
    id: rideThreadId(id),
    memberIds: [],
    title: bothNames({ name: title }),
    link: `${groupRideLink(id)}/chat`,
    group: true,
    embedded: true,
  };
}

/** Makes the ride's chat hold exactly its present riders. */
export async function syncRideChat(server: Server, id: string): Promise<void> {
  const read = async (): Promise<GroupRide> =>
    parseDoc(await rideRef(server, id).get(), groupRideSchema);
  const threadId = rideThreadId(id);
  const [ride, thread] = await Promise.all([read(), server.db.doc(`threads/${threadId}`).get()]);
  const wanted = rideThread(ride);
  if (!thread.exists) await openThread(server, wanted);
  else if (thread.get('title.zh') !== ride.title) await thread.ref.update({ title: wanted.title });
  await setThreadMembers(server, threadId, async () => (await read()).joinedIds);
}

export const rideProcess: Process<GroupRide> = {
  collection: 'rideEvents',
  schema: groupRideSchema,
  table: GROUP_RIDE_TABLE,
  describe: ({ id, title }) => ({ title, link: groupRideLink(id) }),
  tells: {},
  audits: {},
  effects({ server, transaction }, ride, { reason }) {
    if (ride.status === 'cancelled')
      tellRiders(
        transaction,
        server,
        ride,
        reason ? { key: 'rideCancelled', values: { reason } } : { key: 'rideAbandoned' },
      );
    return {};
  },
};

function revision(
  writer: Writer,
  server: Server,
  ride: GroupRide,
  plan: PlanFields,
): Partial<GroupRide> | null {
  const changed = (Object.keys(plan) as (keyof PlanFields)[]).filter(
    field => plan[field] !== ride[field],
  );
  if (changed.length === 0) return null;
  if (!isComing(phaseOf(ride, server.now()))) throw new Refusal('rideClosed');
  if (plan.maxRiders < ride.joinedIds.length)
    throw new Refusal('fewerThanJoined', { joined: ride.joinedIds.length });

  const revised = withDeadline(GROUP_RIDE_TABLE, { ...ride, ...plan });
  const { day, time } = dayAndTime(plan.startAt);
  tellRiders(
    writer,
    server,
    revised,
    changed.some(field => TIME_AND_PLACE.includes(field))
      ? { key: 'rideMoved', values: { when: `${day} ${time}`, place: plan.meetName } }
      : { key: 'rideEdited' },
  );
  return { ...plan, ...seated(ride.joinedIds, plan.maxRiders), dueAt: revised.dueAt };
}

export const saveRideHandler = handle(
  saveRidePlan,
  async (server, { id, circleId, ...typed }, { uid }) => {
    const plan = planFields(accept(datedPlanSchema(server.now()), typed));
    if (plan.routeId && !(await server.db.doc(`routes/${plan.routeId}`).get()).exists)
      throw new Refusal('notFound');
    await amend(rideRef(server, id), async (current, batch) => {
      const ride = parseIfPresent(current, groupRideSchema);
      if (ride) {
        if (ride.organiserId !== uid) throw new Refusal('notAllowed');
        return revision(batch, server, ride, plan);
      }
      if (circleId) await checkMember(server, circleId, uid);
      return storedTracked(plannedRide({ ...plan, id, circleId, organiserId: uid }, server.now()));
    });
    await syncRideChat(server, id);
  },
);
