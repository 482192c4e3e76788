import { addDoc, collection, serverTimestamp } from 'firebase/firestore';
import { MESSAGE_PAGE, messageSchema, type Message } from '../../../domain/chat/message';
import { firebase } from '../firebase/clients';
import { listFeed, type Feed } from '../firebase/listen';
import { readList, type Selection } from '../firebase/read';

export type NewMessage = Omit<Message, 'id' | 'sentAt'>;

function messagesOf(threadId: string): Selection<Message> {
  return {
    from: `threads/${threadId}/messages`,
    schema: messageSchema,
    orderBy: [['sentAt', 'desc']],
    limit: MESSAGE_PAGE,
  };
}

export function latestMessagesFeed(threadId: string): Feed<Message[]> {
  return listFeed(messagesOf(threadId));
}

/** The page that begins with this message, so that it overlaps what is held. */
export function readMessagesFrom({ threadId, sentAt }: Message): Promise<Message[]> {
  return readList({
    ...messagesOf(threadId),
    where: [['sentAt', '<=', new Date(Math.ceil(sentAt))]],
  });
}

/** It has no time limit: offline the write stays queued, and a second one would double it. */
export async function addMessage({ threadId, userId, clientId, text }: NewMessage): Promise<void> {
  await addDoc(collection(firebase().db, messagesOf(threadId).from), {
    threadId,
    userId,
    clientId,
    text,
    sentAt: serverTimestamp(),
  });
}

export async function hasArrived({ threadId, clientId }: NewMessage): Promise<boolean> {
  return (
    (
      await readList({
        ...messagesOf(threadId),
        where: [['clientId', '==', clientId]],
        orderBy: [],
        limit: 1,
      })
    ).length > 0
  );
}
