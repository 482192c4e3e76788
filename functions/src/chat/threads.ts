import type { DocumentReference } from 'firebase-admin/firestore';
import { messageSchema } from '../../../domain/chat/message';
import {
  countUnread,
  markThreadRead,
  recountUnread,
  threadLink,
  threadSchema,
  type Thread,
} from '../../../domain/chat/thread';
import { Refusal } from '../../../domain/core/errors';
import { SECOND } from '../../../domain/core/time';
import { readBlockedIds } from '../community/blocks';
import { handle } from '../core/calls';
import type { Server } from '../core/server';
import { amend, createOnce, derive, parseDoc, parseIfPresent } from '../core/store';
import { forEachDoc } from '../core/walk';
import { notify } from '../inbox/notify';

/** Long enough for an open chat to mark a message as read, so that it raises no notice. */
const NUDGE_AFTER_MS = 30 * SECOND;

export type NewThread = Pick<Thread, 'id' | 'memberIds' | 'title' | 'link'> &
  Partial<Pick<Thread, 'photoUrl' | 'group' | 'embedded' | 'cautions'>>;

const threadRef = ({ db }: Server, id: string): DocumentReference => db.doc(`threads/${id}`);

/** Opens a thread unless it exists. Its id, title and link outlive its members, so they may name no rider. */
export async function openThread(server: Server, { id, ...thread }: NewThread): Promise<void> {
  await createOnce(threadRef(server, id), {
    photoUrl: null,
    group: false,
    embedded: false,
    cautions: false,
    ...thread,
    lastText: null,
    lastUserId: null,
    lastAt: null,
    readUpTo: {},
    unseen: [],
    unreadIds: [],
    nudgeAt: null,
  } satisfies Omit<Thread, 'id'>);
}

/** Changes a thread, if it is there, and keeps its unread counts true. */
async function reviseThread(
  server: Server,
  id: string,
  revise: (thread: Thread) => Partial<Thread> | Promise<Partial<Thread>>,
): Promise<void> {
  await derive(threadRef(server, id), async current => {
    const thread = parseDoc(current, threadSchema);
    const changes = await revise(thread);
    const unread = recountUnread({ ...thread, ...changes });
    const nudgeAt =
      unread.unreadIds.length > 0 ? (thread.nudgeAt ?? server.now() + NUDGE_AFTER_MS) : null;
    return { ...changes, ...unread, nudgeAt };
  });
}

/**
 * Sets who may read and write. `members` runs again if the thread changed meanwhile, so have it
 * read the present list. A newcomer can read what came before, but it is not counted as unread.
 */
export function setThreadMembers(
  server: Server,
  id: string,
  members: (current: string[]) => string[] | Promise<string[]>,
): Promise<void> {
  return reviseThread(server, id, async thread => {
    const memberIds = await members(thread.memberIds);
    const markOf = (uid: string): number =>
      (thread.memberIds.includes(uid) ? thread.readUpTo[uid] : thread.lastAt) ?? 0;
    return { memberIds, readUpTo: Object.fromEntries(memberIds.map(uid => [uid, markOf(uid)])) };
  });
}

/** Brings a thread up to date with a message that was written or deleted. */
export function noteMessage(server: Server, threadId: string, id: string): Promise<void> {
  const messages = threadRef(server, threadId).collection('messages');
  return reviseThread(server, threadId, async thread => {
    const [snapshot, latest] = await Promise.all([
      messages.doc(id).get(),
      messages.orderBy('sentAt', 'desc').limit(1).get(),
    ]);
    const message = parseIfPresent(snapshot, messageSchema);
    const [last] = latest.docs.map(doc => parseDoc(doc, messageSchema));
    const others = thread.unseen.filter(other => other.id !== id);
    return {
      lastText: last?.text ?? null,
      lastUserId: last?.userId ?? null,
      lastAt: last?.sentAt ?? null,
      unseen: message ? [...others, { id, userId: message.userId, at: message.sentAt }] : others,
    };
  });
}

export const markThreadReadHandler = handle(markThreadRead, (server, { threadId, upTo }, { uid }) =>
  reviseThread(server, threadId, ({ memberIds, readUpTo, lastAt }) => {
    if (!memberIds.includes(uid)) throw new Refusal('notAllowed');
    return {
      readUpTo: { ...readUpTo, [uid]: Math.max(readUpTo[uid] ?? 0, Math.min(upTo, lastAt ?? 0)) },
    };
  }),
);

async function notifyUnread(server: Server, thread: Thread, userId: string): Promise<void> {
  if (countUnread(thread, userId, await readBlockedIds(server, userId)) === 0) return;
  await notify(server, {
    userId,
    key: 'messagesWaiting',
    link: threadLink(thread),
    values: { title: thread.title },
    about: `${thread.id}/${thread.readUpTo[userId] ?? 0}`,
  });
}

/** Sends one notice for each spell of unread messages. */
export function nudgeReaders(server: Server): Promise<void> {
  return forEachDoc(
    server.db.collection('threads').where('nudgeAt', '<=', new Date(server.now())),
    ({ ref }) =>
      amend(ref, async current => {
        const thread = parseIfPresent(current, threadSchema);
        if (!thread) return null;
        await Promise.all(thread.unreadIds.map(userId => notifyUnread(server, thread, userId)));
        return { nudgeAt: null };
      }),
  );
}
