import { DAY, HOUR } from '../../../../domain/core/time';
import { keepUpload, removeUpload } from '../../../../domain/media/media';
import { outcome, useTestServer } from '../../../../test/support/server';
import { claimUploads } from '../uploads';

const { server, call, advance, runJob, newRider, newPhoto } = useTestServer();
const isStored = async url => (await server.blobs.open(url, 'list')) !== null;

test('an upload is swept once nothing points at it and its day of grace is over', async () => {
  const rider = await newRider();
  const [used, unused, renewed] = await Promise.all([1, 2, 3].map(() => newPhoto(rider.uid)));
  await server.db.doc('reviews/one').set({ photoUrls: [used] });
  advance(23 * HOUR);
  await call(rider, keepUpload, { url: renewed });
  advance(2 * HOUR);
  await runJob('sweepUploads');
  expect(await Promise.all([used, unused, renewed].map(isStored))).toEqual([true, false, true]);
  expect(await call(rider, keepUpload, { url: unused })).toEqual({ kept: false });

  await server.db.doc('reviews/one').delete();
  advance(31 * DAY);
  await runJob('sweepUploads');
  expect((await server.db.collection('mediaBytes').get()).size).toBe(0);
});

test('an upload that is in use cannot be removed', async () => {
  const rider = await newRider();
  const url = await newPhoto(rider.uid);
  await server.db.doc(`users/${rider.uid}`).update({ avatarUrl: url });
  await call(rider, removeUpload, { url });
  expect(await isStored(url)).toBe(true);
});

test('a call can claim only its own stored uploads, of the right visibility', async () => {
  const claim = url =>
    outcome(claimUploads(server, [url], { ownerId: 'me', visibility: 'public' }));
  expect(await claim(await newPhoto('me'))).toBe('accepted');
  expect(await claim(await newPhoto('another'))).toBe('notAllowed');
  expect(await claim(await newPhoto('me', 'private'))).toBe('notAllowed');
  expect(await claim('public/me/never-sent')).toBe('uploadFailed');
});
