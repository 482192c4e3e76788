import { uniqBy } from 'es-toolkit/array/uniqBy';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import {
  joinLatest,
  MESSAGE_PAGE,
  messageContentSchema,
  type Message,
} from '../../../domain/chat/message';
import { latestMessagesFeed, readMessagesFrom } from '../../services/chat/messages';
import { flushOutbox, outboxStore, queueMessage, type Outgoing } from '../../stores/outbox';
import { useOwner } from '../accounts/useSession';
import { useAction } from '../data/useAction';
import { useOnReconnect } from '../data/useConnection';
import { useLive } from '../data/useLive';
import type { Paged } from '../data/usePages';
import { useSubmitForm, type FormOf } from '../forms/useSubmitForm';

/** Its id stays the same from the outbox to the thread. It has a `messageId` once it has arrived. */
export type ChatLine = Message & Pick<Outgoing, 'state'> & { messageId?: string };

function linesOf(arrived: readonly Message[], outgoing: readonly Outgoing[]): ChatLine[] {
  const oldestFirst = [
    ...arrived
      .map(message => ({ ...message, messageId: message.id, state: 'sent' as const }))
      .reverse(),
    ...outgoing,
  ];
  return uniqBy(
    oldestFirst.map(line => ({ ...line, id: `${line.userId}/${line.clientId}` })),
    line => line.id,
  ).reverse();
}

/** A thread's messages, newest first: those on their way, the live latest page, and older ones on request. */
export function useMessages(threadId: string): Paged<ChatLine> {
  const latest = useLive({ key: ['messages', threadId], feed: latestMessagesFeed(threadId) });
  const outgoing = useStore(outboxStore(useOwner())).messages.filter(
    message => message.threadId === threadId,
  );
  const [held, setHeld] = useState<{ of?: Message[]; messages: Message[] }>({ messages: [] });
  const [firstId, setFirstId] = useState<string>();
  if (latest.data && latest.data !== held.of)
    setHeld({ of: latest.data, messages: joinLatest(latest.data, held.messages) });

  const older = useAction({
    run: readMessagesFrom,
    onDone(page) {
      if (page.length < MESSAGE_PAGE) setFirstId(page.at(-1)?.id);
      setHeld(current =>
        page.some(({ id }) => id === current.messages.at(-1)?.id)
          ? { ...current, messages: uniqBy([...current.messages, ...page], ({ id }) => id) }
          : current,
      );
    },
  });
  const oldest = held.messages.length < MESSAGE_PAGE ? undefined : held.messages.at(-1);
  return {
    ...latest,
    data: latest.data && linesOf(held.messages, outgoing),
    loadMore: oldest && oldest.id !== firstId ? () => older.start(oldest) : undefined,
    loadingMore: older.pending,
  };
}

export function useComposer(threadId: string): FormOf<typeof messageContentSchema> {
  const userId = useOwner();
  const form: FormOf<typeof messageContentSchema> = useSubmitForm({
    schema: messageContentSchema,
    initial: { text: '' },
    draft: { part: 'message' },
    worksOffline: true,
    send({ text }, clientId) {
      queueMessage({ threadId, userId, clientId, text });
      form.fields.reset({ text: '' });
      return Promise.resolve();
    },
  });
  return form;
}

/** Sends what an earlier run or an outage left in the outbox. */
export function useOutbox(): void {
  const uid = useOwner();
  useEffect(() => void flushOutbox(uid), [uid]);
  useOnReconnect(() => void flushOutbox(uid));
}
