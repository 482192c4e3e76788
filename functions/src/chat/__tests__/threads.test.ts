import { markThreadRead, countUnread } from '../../../../domain/chat/thread';
import { plainDocument } from '../../../../domain/core/documents';
import { MINUTE } from '../../../../domain/core/time';
import { outcome, useTestServer } from '../../../../test/support/server';
import { noteMessage, openThread, setThreadMembers } from '../threads';

const { server, call, advance, runJob, newRider } = useTestServer();

let a, b, c;
beforeEach(async () => {
  [a, b, c] = await Promise.all([newRider(), newRider(), newRider()]);
  await openThread(server, {
    id: 't',
    memberIds: [a.uid, b.uid],
    title: { zh: '群', en: 'Group' },
    link: '/',
    group: true,
  });
});

const thread = async () => plainDocument(await server.db.doc('threads/t').get());
const unread = async () =>
  Promise.all(
    [a, b, c].map(async ({ uid }) =>
      (await thread()).memberIds.includes(uid) ? countUnread(await thread(), uid) : null,
    ),
  );
const markRead = (who, upTo = server.now()) => call(who, markThreadRead, { threadId: 't', upTo });

async function write({ uid }, id) {
  advance(1);
  await server.db
    .doc(`threads/t/messages/${id}`)
    .set({ threadId: 't', userId: uid, clientId: id, text: id, sentAt: new Date(server.now()) });
}
const say = (who, id) => write(who, id).then(() => noteMessage(server, 't', id));

test('counts are right when triggers run twice and out of order', async () => {
  for (const [who, id] of [
    [a, 'one'],
    [b, 'two'],
    [a, 'three'],
  ])
    await write(who, id);
  await Promise.all(
    ['three', 'one', 'three', 'two', 'one'].map(id => noteMessage(server, 't', id)),
  );
  expect([await unread(), (await thread()).lastText]).toEqual([[1, 2, null], 'three']);

  await markRead(b, server.now() - 1);
  await noteMessage(server, 't', 'one');
  expect(await unread()).toEqual([1, 1, null]);
  await markRead(b, 8e12);
  await say(a, 'four');
  expect(await unread()).toEqual([1, 1, null]);
  expect(await outcome(markRead(c))).toBe('notAllowed');
});

test('a newcomer starts with nothing unread, and a leaver is dropped', async () => {
  await say(a, 'before');
  await setThreadMembers(server, 't', () => [a.uid, c.uid]);
  await say(a, 'after');
  expect([await unread(), (await thread()).unreadIds]).toEqual([[0, null, 1], [c.uid]]);
});

async function runJobAndListRecipients() {
  advance(MINUTE);
  await runJob('nudgeReaders');
  const { docs } = await server.db
    .collection('notices')
    .where('key', '==', 'messagesWaiting')
    .get();
  return docs.map(doc => doc.get('userId'));
}

test('a message from a blocked rider raises no notice', async () => {
  await server.db.doc(`blocks/${b.uid}`).set({ userIds: [a.uid] });
  await say(a, 'one');
  expect(await runJobAndListRecipients()).toEqual([]);
});

test('unread messages raise one notice, and those read at once raise none', async () => {
  await say(a, 'one');
  await markRead(b);
  expect(await runJobAndListRecipients()).toEqual([]);
  await say(a, 'two');
  expect(await runJobAndListRecipients()).toEqual([b.uid]);
  await say(a, 'three');
  expect(await runJobAndListRecipients()).toEqual([b.uid]);
});
