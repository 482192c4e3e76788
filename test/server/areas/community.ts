import { saveGroup } from '../../../domain/community/circle';
import { removeRider } from '../../../domain/community/groupRide';
import { communityMakers } from '../../support/community';

export const access = {
  'community.openModelCircle': 'rider',
  'community.saveGroup': 'verified',
  'community.closeGroup': 'rider',
  'community.saveRide': 'verified',
  'community.joinRide': 'verified',
  'community.leaveRide': 'rider',
  'community.removeRider': 'rider',
  'community.stepRide': 'rider',
  'community.decideCase': 'staff',
};

export async function useEverything(kit, leaver, other) {
  const { call, read } = kit;
  const { put, newPost, newRide, report, caseOf, noticesOf } = communityMakers(kit);
  const { uid: userId, displayName, phone } = leaver;
  await call(leaver, saveGroup, {
    id: 'club',
    name: 'The club',
    city: '110100',
    about: `Ring ${phone}`,
  });
  await put(`memberships/club_${other.uid}`, { circleId: 'club', userId: other.uid });
  const [own, theirs] = [await newPost(leaver, 'club'), await newPost(other, 'club')];
  await put(`likes/${theirs.id}_${userId}`, { postId: theirs.id, userId });
  await put('comments/c1', { postId: theirs.id, userId, text: displayName });
  await kit.server.db.doc(`posts/${theirs.id}`).update({ likeCount: 1, commentCount: 1 });

  const led = await newRide([leaver, other], { notes: `Ring ${phone}` });
  const joined = await newRide([other, leaver], { maxRiders: 2 });
  await call(other, removeRider, { id: (await newRide([other, leaver])).id, uid: userId });

  await report('post', theirs.id, [userId], { note: `Says ${displayName}` });
  await report('post', own.id, [other.uid]);
  await report('rider', userId, [other.uid]);
  await put(`blocks/${userId}`, { userIds: ['someone'] });
  await put('blocks/someone', { userIds: [userId, 'another'] });

  return async () => {
    expect(await read('circles/club')).toMatchObject({
      founderId: null,
      memberCount: 1,
      postCount: 1,
      archived: false,
    });
    expect(await read(`posts/${theirs.id}`)).toMatchObject({ likeCount: 0, commentCount: 0 });
    expect(await read(`rideEvents/${led.id}`)).toMatchObject({
      status: 'cancelled',
      organiserId: null,
      joinedIds: [other.uid],
    });
    expect(await noticesOf(other)).toContain('rideAbandoned');
    expect(await read(`rideEvents/${joined.id}`)).toMatchObject({
      status: 'open',
      joinedIds: [other.uid],
    });
    expect(await caseOf(theirs.id)).toMatchObject({ status: 'open', notes: [] });
    expect((await read('blocks/someone')).userIds).toEqual(['another']);
  };
}
