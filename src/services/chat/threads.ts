import type { Profile } from '../../../domain/accounts/profile';
import { markThreadRead, threadSchema, type Thread } from '../../../domain/chat/thread';
import { withAuthors } from '../accounts/profiles';
import { call } from '../firebase/call';
import { listFeed, requiredDocFeed, type Feed } from '../firebase/listen';
import { readPage, type Cursor, type Page, type Selection } from '../firebase/read';

export interface Conversation extends Thread {
  /** The other member of a thread of two, while they have an account. */
  partner: Profile | null;
}

const THREADS = { from: 'threads', schema: threadSchema };

/** The threads in which something has been said, latest first. */
function spokenThreads(uid: string): Selection<Thread> {
  return {
    ...THREADS,
    where: [
      ['memberIds', 'array-contains', uid],
      ['lastAt', '>', new Date(0)],
    ],
    orderBy: [['lastAt', 'desc']],
  };
}

export function latestThreadFeed(uid: string): Feed<Thread[]> {
  return listFeed({ ...spokenThreads(uid), limit: 1 });
}

export async function readConversations(
  uid: string,
  after: Cursor | null,
): Promise<Page<Conversation>> {
  const page = await readPage(spokenThreads(uid), after);
  const partners = await withAuthors(
    page.items.flatMap(({ id, group, memberIds }) =>
      group ? [] : memberIds.filter(other => other !== uid).map(userId => ({ id, userId })),
    ),
  );
  return {
    ...page,
    items: page.items.map(thread => ({
      ...thread,
      partner: partners.find(({ id }) => id === thread.id)?.author ?? null,
    })),
  };
}

export function unreadThreadsFeed(uid: string): Feed<Thread[]> {
  return listFeed({
    ...THREADS,
    where: [['unreadIds', 'array-contains', uid]],
    orderBy: [['lastAt', 'desc']],
    limit: 10,
  });
}

export function threadFeed(id: string): Feed<Thread> {
  return requiredDocFeed(`threads/${id}`, threadSchema);
}

export function sendReadMark(threadId: string, upTo: number): Promise<void> {
  return call(markThreadRead, { threadId, upTo });
}
