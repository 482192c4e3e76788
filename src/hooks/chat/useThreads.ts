import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { noop } from 'es-toolkit/function/noop';
import { sumBy } from 'es-toolkit/math/sumBy';
import { useEffect, useSyncExternalStore } from 'react';
import { countUnread, type Thread } from '../../../domain/chat/thread';
import {
  latestThreadFeed,
  readConversations,
  sendReadMark,
  threadFeed,
  unreadThreadsFeed,
  type Conversation,
} from '../../services/chat/threads';
import { reloadQueries } from '../../stores/queries';
import { useHasAccess, useOwner } from '../accounts/useSession';
import { useBlockedIds } from '../community/useSafety';
import { useCutOff } from '../data/useConnection';
import { useLive } from '../data/useLive';
import type { Loadable } from '../data/useLoad';
import { usePages, type Paged } from '../data/usePages';
import { useReloadOnChange } from '../data/useReloadOnChange';

const CONVERSATIONS = ['conversations'];

/** The unread messages of the rider's ten latest unread threads. */
export function useUnreadMessages(): number {
  const uid = useOwner();
  const { data = [] } = useLive({
    key: ['unreadThreads'],
    enabled: useHasAccess('rider'),
    feed: unreadThreadsFeed(uid),
  });
  const blockedIds = useBlockedIds().data;
  return sumBy(data, thread => countUnread(thread, uid, blockedIds));
}

export function useConversations(): Paged<Conversation> {
  const uid = useOwner();
  useReloadOnChange(CONVERSATIONS, useUnreadMessages());
  const pages = usePages({ key: CONVERSATIONS, load: after => readConversations(uid, after) });
  // The server notes a message a moment after it is sent, by when its sender may be back on this list.
  const latestAt =
    useLive({ key: ['latestThread'], feed: latestThreadFeed(uid) }).data?.[0]?.lastAt ?? 0;
  const behind = pages.data !== undefined && latestAt > (pages.data[0]?.lastAt ?? 0);
  useEffect(() => {
    if (behind) void reloadQueries(CONVERSATIONS);
  }, [behind, latestAt]);
  return pages;
}

export function useThread(id: string): Loadable<Thread> {
  return useLive({ key: ['thread', id], feed: threadFeed(id) });
}

const watchAppFocus = (onChange: () => void): (() => void) => focusManager.subscribe(onChange);

/** Marks a thread as read while it is in view. A mark that is lost is sent again on reconnecting. */
export function useReading(thread: Thread): void {
  const { id, lastAt } = thread;
  const unread = countUnread(thread, useOwner()) > 0;
  const onTop = useIsFocused();
  const appInFront = useSyncExternalStore(watchAppFocus, () => focusManager.isFocused());
  const due = !useCutOff() && unread && onTop && appInFront;
  useEffect(() => {
    if (due && lastAt !== null) sendReadMark(id, lastAt).catch(noop);
  }, [due, id, lastAt]);
}
