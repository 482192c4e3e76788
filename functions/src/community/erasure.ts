import { groupRideSchema } from '../../../domain/community/groupRide';
import { targetSchema } from '../../../domain/community/report';
import type { Server } from '../core/server';
import { withoutWordsOf } from '../core/steps';
import { amend, parseDoc } from '../core/store';
import { deleteAll, forEachDoc, pagesOf } from '../core/walk';
import { eraseBlocks } from './blocks';
import { recount } from './counts';
import { gatherCase, reportsOf } from './reports';
import { withdrawFromRides, withoutRider } from './seats';

async function eraseRides(server: Server, uid: string): Promise<void> {
  await withdrawFromRides(server, uid);
  await forEachDoc(
    server.db.collection('rideEvents').where('joinedIds', 'array-contains', uid),
    ({ ref }) =>
      amend(ref, current => {
        const ride = parseDoc(current, groupRideSchema);
        const { timeline } = withoutWordsOf(ride, 'organiser');
        return {
          ...withoutRider(ride, uid),
          ...(ride.organiserId === uid && { organiserId: null, notes: '', timeline }),
        };
      }),
  );
}

async function eraseReports(server: Server, uid: string): Promise<void> {
  const { db } = server;
  await forEachDoc(db.collection('reports').where('reporterId', '==', uid), async report => {
    await report.ref.delete();
    await gatherCase(server, parseDoc(report, targetSchema));
  });
  await forEachDoc(db.collection('reportCases').where('authorId', '==', uid), async found => {
    await deleteAll(reportsOf(server, parseDoc(found, targetSchema)));
    await found.ref.delete();
  });
}

async function eraseFromCircles(server: Server, uid: string): Promise<void> {
  const { db } = server;
  for (const counted of ['posts', 'comments', 'likes', 'memberships'] as const)
    for await (const page of pagesOf(db.collection(counted).where('userId', '==', uid)))
      // In turn, since neighbours share a count.
      for (const doc of page) {
        await doc.ref.delete();
        await recount(server, counted, doc.data());
      }
  await forEachDoc(db.collection('circles').where('founderId', '==', uid), group =>
    group.ref.update({
      founderId: null,
      about: { zh: '', en: '' },
      ...(group.get('memberCount') === 0 && { archived: true }),
    }),
  );
}

export async function eraseCommunity(server: Server, uid: string): Promise<void> {
  for (const erase of [eraseRides, eraseFromCircles, eraseReports, eraseBlocks])
    await erase(server, uid);
}
