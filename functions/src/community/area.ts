import { isEqual } from 'es-toolkit';
import { stepRide } from '../../../domain/community/groupRide';
import { targetSchema } from '../../../domain/community/report';
import { handle } from '../core/calls';
import type { Area, Trigger } from '../core/server';
import { takeDueSteps, takeStep } from '../core/steps';
import { openModelCircleHandler } from './circles';
import { recount, type Counted } from './counts';
import { decideCaseHandler } from './decisions';
import { eraseCommunity } from './erasure';
import { rideProcess, saveRideHandler, syncRideChat } from './groupRides';
import { groupHandlers } from './groups';
import { announceComment, clearUnderPost } from './posts';
import { gatherCase } from './reports';
import { seatHandlers, withdrawFromRides } from './seats';

/** Counts again, and does what else follows, whenever a document comes or goes. */
function counting(name: string, collection: Counted, follow?: Trigger['run']): Trigger {
  return {
    name,
    collection,
    async run(server, change) {
      const doc = change.after ?? change.before;
      if (!doc || (change.before && change.after)) return;
      await Promise.all([recount(server, collection, doc), follow?.(server, change)]);
    },
  };
}

export const communityArea: Area = {
  handlers: [
    openModelCircleHandler,
    ...groupHandlers,
    saveRideHandler,
    ...seatHandlers,
    handle(stepRide, (server, request, caller) => takeStep(server, rideProcess, request, caller)),
    decideCaseHandler,
  ],
  jobs: [
    { name: 'finishGroupRides', every: 'hour', run: server => takeDueSteps(server, rideProcess) },
  ],
  triggers: [
    counting('membership', 'memberships'),
    counting('post', 'posts', clearUnderPost),
    counting('like', 'likes'),
    counting('comment', 'comments', announceComment),
    {
      name: 'report',
      collection: 'reports',
      async run(server, { before, after }) {
        const report = after ?? before;
        if (report?.status === 'open') await gatherCase(server, targetSchema.parse(report));
      },
    },
    {
      // The calls do this themselves. It is for one that broke off in between.
      name: 'rideEvent',
      collection: 'rideEvents',
      async run(server, { id, before, after }) {
        const riders = (after?.joinedIds ?? []) as string[];
        if (riders.length > 0 && !isEqual(before?.joinedIds, riders))
          await syncRideChat(server, id);
      },
    },
  ],
  mediaFields: [
    { collection: 'posts', field: 'photoUrls', holds: 'many' },
    { collection: 'circles', field: 'photoUrl', holds: 'one' },
    { collection: 'reportCases', field: 'photoUrls', holds: 'many' },
  ],
  async onSuspension(server, uid, suspended) {
    if (suspended) await withdrawFromRides(server, uid);
  },
  erase: eraseCommunity,
};
