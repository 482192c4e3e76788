import { z } from 'zod';
import { contract } from '../core/contract';
import { idSchema, timeSchema } from '../core/documents';
import { bilingualSchema } from '../core/language';

export const threadSchema = z.object({
  id: idSchema,
  memberIds: z.array(z.string()),
  /** What it is about, and the path of that thing's screen. */
  title: bilingualSchema,
  photoUrl: z.string().nullable(),
  link: z.string(),
  /** Its members come and go, and each message shows its writer. */
  group: z.boolean(),
  /** The screen at `link` shows the chat itself, so the conversation list opens that. */
  embedded: z.boolean(),
  /** A message that steers a trade away from escrow gets a caution. */
  cautions: z.boolean(),
  lastText: z.string().nullable(),
  lastUserId: z.string().nullable().default(null),
  lastAt: timeSchema.nullable(),
  /** By member, the time of the last message that they have read. */
  readUpTo: z.record(z.string(), z.number()),
  /** The latest messages that some member has yet to read. */
  unseen: z.array(z.object({ id: z.string(), userId: z.string(), at: timeSchema })),
  /** The members who have something to read. */
  unreadIds: z.array(z.string()),
  /** When to notify whoever has still not read it. */
  nudgeAt: timeSchema.nullable(),
});
export type Thread = z.infer<typeof threadSchema>;

/** Badges stop at 99+. */
const MAX_UNSEEN = 100;

function isUnreadBy(thread: Thread, uid: string, message: Thread['unseen'][number]): boolean {
  return message.userId !== uid && message.at > (thread.readUpTo[uid] ?? 0);
}

/** Messages from `blockedIds` are not counted. */
export function countUnread(
  thread: Thread,
  uid: string,
  blockedIds: readonly string[] = [],
): number {
  return thread.unseen.filter(
    message => isUnreadBy(thread, uid, message) && !blockedIds.includes(message.userId),
  ).length;
}

/** The unread fields, after the thread's messages, members or read marks have changed. */
export function recountUnread(thread: Thread): Pick<Thread, 'unseen' | 'unreadIds'> {
  const unseen = thread.unseen
    .filter(message => thread.memberIds.some(uid => isUnreadBy(thread, uid, message)))
    .sort((a, b) => a.at - b.at)
    .slice(-MAX_UNSEEN);
  return {
    unseen,
    unreadIds: thread.memberIds.filter(uid => countUnread({ ...thread, unseen }, uid) > 0),
  };
}

/** The other member of a thread of two. */
export function partnerOf(thread: Thread, uid: string): string | undefined {
  return thread.group ? undefined : thread.memberIds.find(other => other !== uid);
}

export function threadLink(thread: Thread): string {
  return thread.embedded ? thread.link : `/messages/${thread.id}`;
}

export const markThreadRead = contract({
  name: 'chat.markRead',
  access: 'rider',
  input: z.object({ threadId: idSchema, upTo: timeSchema }),
  result: z.void(),
});
