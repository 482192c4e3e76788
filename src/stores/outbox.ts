import { z } from 'zod';
import { messageSchema } from '../../domain/chat/message';
import { isRefusal } from '../../domain/core/errors';
import { SECOND } from '../../domain/core/time';
import { addMessage, hasArrived, type NewMessage } from '../services/chat/messages';
import { riderStore } from './kept';
import { ownerOf, sessionStore } from './session';

const RETRY_MS = 10 * SECOND;
/** The listener delivers a message a moment after its write is confirmed. */
const LINGER_MS = 5 * SECOND;

const outgoingSchema = messageSchema.omit({ id: true }).extend({
  /** A message that was `tried` may have arrived, so it is looked for before it is sent again. */
  state: z.enum(['new', 'tried', 'sent', 'refused']),
});
export type Outgoing = z.infer<typeof outgoingSchema>;

/** Messages on their way, oldest first. */
export const outboxStore = riderStore(
  'outbox',
  z.object({ messages: z.array(outgoingSchema).catch([]) }),
);

const flushing = new Set<string>();

function mark({ userId, clientId }: NewMessage, state: Outgoing['state']): void {
  outboxStore(userId).setState(({ messages }) => ({
    messages: messages.map(other => (other.clientId === clientId ? { ...other, state } : other)),
  }));
}

export function discardMessage({ userId, clientId }: NewMessage): void {
  outboxStore(userId).setState(({ messages }) => ({
    messages: messages.filter(other => other.clientId !== clientId),
  }));
}

async function deliver(message: Outgoing): Promise<boolean> {
  if (message.state === 'tried' && (await hasArrived(message))) return true;
  mark(message, 'tried');
  // Firestore repeats a write whose answer was lost, and the repeat is refused though the first arrived.
  return addMessage(message).then(
    () => true,
    () => hasArrived(message),
  );
}

function nextToSend(uid: string): Outgoing | undefined {
  if (ownerOf(sessionStore.getState()) !== uid) return undefined;
  return outboxStore(uid)
    .getState()
    .messages.find(({ state }) => state === 'new' || state === 'tried');
}

/** Sends a rider's waiting messages one after another, so that they keep their order. */
export async function flushOutbox(uid: string): Promise<void> {
  if (flushing.has(uid)) return;
  flushing.add(uid);
  for (let message = nextToSend(uid); message; message = nextToSend(uid)) {
    try {
      mark(message, (await deliver(message)) ? 'sent' : 'refused');
    } catch (error) {
      if (isRefusal(error, 'offline')) {
        setTimeout(() => void flushOutbox(uid), RETRY_MS);
        break;
      }
      mark(message, 'refused');
    }
  }
  flushing.delete(uid);
  const sent = outboxStore(uid)
    .getState()
    .messages.filter(({ state }) => state === 'sent');
  setTimeout(() => sent.forEach(discardMessage), LINGER_MS);
}

export function queueMessage(message: NewMessage): void {
  outboxStore(message.userId).setState(({ messages }) =>
    messages.some(other => other.clientId === message.clientId)
      ? {}
      : { messages: [...messages, { ...message, sentAt: Date.now(), state: 'new' }] },
  );
  void flushOutbox(message.userId);
}

export function resendMessage(message: NewMessage): void {
  mark(message, 'tried');
  void flushOutbox(message.userId);
}
