import { MINUTE } from '../../../domain/core/time';
import { noteMessage, openThread, type NewThread } from '../../../functions/src/chat/threads';
import type { Server } from '../../../functions/src/core/server';
import { writeAll } from '../seeding';

export interface Script {
  lines: readonly (readonly [userId: string, text: string])[];
  endedAt: number;
  /** How many of the last lines nobody has read yet. */
  unread?: number;
}

export async function seedConversation(
  server: Server,
  thread: NewThread,
  { lines, endedAt, unread = 0 }: Script,
): Promise<void> {
  const threadId = thread.id;
  const timeOf = (index: number): number => endedAt - (lines.length - 1 - index) * 3 * MINUTE;
  await openThread(server, thread);
  await writeAll(
    server,
    lines.map(([userId, text], index) => [
      `threads/${threadId}/messages/m${index}`,
      { threadId, userId, text, clientId: `m${index}`, sentAt: timeOf(index) },
    ]),
  );
  await server.db.doc(`threads/${threadId}`).update({
    readUpTo: Object.fromEntries(
      thread.memberIds.map(uid => [uid, timeOf(lines.length - 1 - unread)]),
    ),
  });
  for (let back = Math.max(unread, 1); back > 0; back--)
    await noteMessage(server, threadId, `m${lines.length - back}`);
}
