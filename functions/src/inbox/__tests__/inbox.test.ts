import { markNoticesRead } from '../../../../domain/inbox/notice';
import { useTestServer } from '../../../../test/support/server';
import { deliverNotices } from '../delivery';
import { notify } from '../notify';

const { server, call, outbox, advance, newRider } = useTestServer();
const urgent = (rider, about = 'one') =>
  notify(server, {
    userId: rider.uid,
    key: 'passkeyAdded',
    values: { label: 'Pixel' },
    link: '/me/security',
    about,
  });

test('an urgent notice is mailed once, in the rider’s language, after a failed try too', async () => {
  const rider = await newRider();
  await Promise.all([urgent(rider), urgent(rider)]);
  await expect(
    deliverNotices({ ...server, senders: { email: () => Promise.reject(new Error('Down')) } }),
  ).rejects.toThrow('Down');
  await deliverNotices(server);
  await deliverNotices(server);
  expect(outbox).toEqual([
    {
      to: rider.email,
      subject: '已添加通行密钥',
      text: expect.stringMatching(/Pixel.*\n.*\/me\/security$/),
    },
  ]);
});

test('it goes by SMS when the e-mail address is unproven', async () => {
  const rider = await newRider();
  const phoneNumber = `+86135${String(Date.now()).slice(-8)}`;
  await server.auth.updateUser(rider.uid, { emailVerified: false, phoneNumber });
  await urgent(rider);
  await deliverNotices(server);
  expect(outbox.map(message => message.to)).toEqual([phoneNumber]);
});

test('a kind that is switched off is not sent', async () => {
  const rider = await newRider();
  await server.db.doc(`preferences/${rider.uid}`).update({ mutedKinds: ['account'] });
  await urgent(rider);
  await deliverNotices(server);
  expect(outbox).toEqual([]);
});

test('marking as read spares what arrived later, and other riders', async () => {
  const [rider, other] = [await newRider(), await newRider()];
  const seenUpTo = server.now();
  advance(1);
  await urgent(rider);
  await call(rider, markNoticesRead, { upTo: seenUpTo });
  const unread = await server.db.collection('notices').where('read', '==', false).get();
  expect(Object.fromEntries(unread.docs.map(doc => [doc.get('key'), doc.get('userId')]))).toEqual({
    passkeyAdded: rider.uid,
    welcome: other.uid,
  });
  expect(unread.size).toBe(2);
});
