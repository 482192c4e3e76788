import { seedConversation } from '../../../dev/seed/chat/conversation';
import { setThreadMembers } from '../../../functions/src/chat/threads';

export const access = { 'chat.markRead': 'rider' };

export async function useEverything({ server, read }, leaver, other) {
  const script = {
    lines: [
      [other.uid, 'Who is there?'],
      [leaver.uid, leaver.displayName],
    ],
    endedAt: server.now(),
    unread: 2,
  };
  for (const id of ['joined', 'left'])
    await seedConversation(
      server,
      {
        id,
        memberIds: [leaver.uid, other.uid],
        title: { zh: '群', en: 'Group' },
        link: '/',
        group: true,
      },
      script,
    );
  await setThreadMembers(server, 'left', () => [other.uid]);

  return async () => {
    for (const id of ['joined', 'left'])
      expect(await read(`threads/${id}`)).toMatchObject({
        memberIds: [other.uid],
        lastText: 'Who is there?',
        unreadIds: [],
      });
  };
}
