import { communityMakers } from '../../../../test/support/community';
import { marketMakers } from '../../../../test/support/market';
import { outcome, useTestServer } from '../../../../test/support/server';

const kit = useTestServer();
const { server, read, newRider } = kit;
const { newPost, report, caseOf, decide, noticesOf, where, put } = communityMakers(kit);
const market = marketMakers(kit);
const FIVE = ['a', 'b', 'c', 'd', 'e'];

let author, staff, post;
const isHidden = async () => (await read(`posts/${post.id}`)).hidden;

beforeEach(async () => {
  [author, staff] = await Promise.all([newRider(), newRider({ role: 'staff' })]);
  post = await newPost(author);
});

test('it takes five different verified riders to hide a post, and its author is told once', async () => {
  await report('post', post.id, ['a', 'b', 'c', 'd']);
  await report('post', post.id, ['d']);
  await report('post', post.id, ['x', 'y'], { verified: false });
  expect(await isHidden()).toBe(false);
  await Promise.all([1, 2, 3].map(() => report('post', post.id, ['e'], { reason: 'fraud' })));
  expect(await read(`posts/${post.id}`)).toMatchObject({
    hidden: true,
    hiddenFor: ['spam', 'fraud'],
  });
  expect(await caseOf(post.id)).toMatchObject({ reportCount: 7, hidden: true, text: post.text });
  expect(await noticesOf(author)).toEqual(['postHidden']);
});

test('dismissal restores a post, and only five new reports hide it again', async () => {
  await report('post', post.id, FIVE);
  await Promise.all([
    decide(staff, post.id, 'dismiss'),
    report('post', post.id, []),
    report('post', post.id, []),
  ]);
  await decide(staff, post.id, 'dismiss', { seen: 1 });
  await report('post', post.id, []);
  expect([await isHidden(), (await caseOf(post.id)).status]).toEqual([false, 'dismissed']);
  expect(await noticesOf(author)).toEqual(['postHidden', 'postRestored']);

  await report('post', post.id, ['f']);
  expect(await caseOf(post.id)).toMatchObject({ status: 'open', reportCount: 1, hidden: false });
  expect(await outcome(decide(staff, post.id, 'dismiss', { seen: 1 }))).toBe('movedOn');
  await report('post', post.id, ['g', 'h', 'i', 'j']);
  expect(await isHidden()).toBe(true);
});

test('removing and suspending gives the rider the reason, and a repeat changes nothing', async () => {
  await report('post', post.id, ['a']);
  expect(await outcome(decide(staff, post.id, 'suspend'))).toBe('required');
  expect((await read(`accounts/${author.uid}`)).status).toBe('active');
  for (const seen of [1, 1]) await decide(staff, post.id, 'suspend', { seen, reason: 'Scam' });
  expect(await read(`posts/${post.id}`)).toBeUndefined();
  expect(await read(`accounts/${author.uid}`)).toMatchObject({
    status: 'suspended',
    statusReason: 'Scam',
  });
  expect(await noticesOf(author)).toEqual(['accountSuspended', 'contentRemoved']);
  expect(
    (await where('auditLog', 'riderId', author.uid)).map(entry => entry.action).sort(),
  ).toEqual(['safety.audit.removed', 'staff.audit.suspend']);
  expect(await where('reports', 'targetId', post.id)).toMatchObject([{ status: 'actioned' }]);
});

test.each([
  ['comment', 'comments/x1', { postId: 'p1' }],
  ['review', 'reviews/x1', { modelId: 'm1', rating: 1, photoUrls: [], updatedAt: 1 }],
  ['message', 'threads/t1/messages/x1', { threadId: 't1', clientId: 'c1', sentAt: 1 }],
])('staff see a reported %s, and removing it leaves no copy', async (type, path, fields) => {
  await put(path, { ...fields, userId: author.uid, text: 'Rude' });
  await report(type, 'x1', FIVE, { threadId: fields.threadId });
  expect(await caseOf('x1')).toMatchObject({ authorId: author.uid, text: 'Rude', hidden: false });
  await decide(staff, 'x1', 'remove', { reason: 'Abuse' });
  expect([await read(path), (await caseOf('x1')).text]).toEqual([undefined, '']);
});

test('removing a reported rider’s content resets their name and photo', async () => {
  await report('rider', author.uid, ['a']);
  await decide(staff, author.uid, 'remove', { reason: 'An advert' });
  expect(await read(`users/${author.uid}`)).toMatchObject({ displayName: '车友', avatarUrl: null });
});

test('a removed listing is rejected, and a buyer who held it gets their money back', async () => {
  const listing = await market.newListing();
  const orderId = await market.hold(author, listing);
  await report('listing', listing.id, ['a']);
  await decide(staff, listing.id, 'remove', { reason: 'Stolen photos' });
  await market.pay(author, orderId);
  expect(await market.listing(listing.id)).toMatchObject({
    status: 'rejected',
    approved: false,
    rejectReason: 'Stolen photos',
  });
  expect(await market.moneyOf(orderId)).toEqual({ taken: 15_000, refunded: 15_000, paidOut: 0 });
});

test('a refused decision changes nothing: money in escrow, a staff author, or one’s own case', async () => {
  const { listing } = await market.newPaidOrder();
  await report('listing', listing.id, ['a']);
  expect(await outcome(decide(staff, listing.id, 'suspend', { reason: 'Scam' }))).toBe(
    'listingInEscrow',
  );
  expect((await read(`accounts/${listing.seller.uid}`)).status).toBe('active');

  const own = await newPost(staff);
  await report('post', own.id, ['a']);
  expect(await outcome(decide(staff, own.id, 'dismiss'))).toBe('notAllowed');
  expect(await outcome(decide(listing.staff, own.id, 'suspend', { reason: 'Spam' }))).toBe(
    'staffNotSuspendable',
  );
  expect((await caseOf(own.id)).status).toBe('open');
});

test('a case outlives what its author deletes, and a report of nothing makes none', async () => {
  await report('post', post.id, ['a']);
  await server.db.doc(`posts/${post.id}`).delete();
  await report('post', post.id, ['b']);
  expect(await caseOf(post.id)).toMatchObject({ text: post.text, reportCount: 2 });
  expect(await outcome(decide(staff, post.id, 'suspend', { reason: 'Spam' }))).toBe('accepted');

  await report('post', 'missing', ['a']);
  expect([await caseOf('missing'), await where('reports', 'targetId', 'missing')]).toEqual([
    undefined,
    [],
  ]);
});
