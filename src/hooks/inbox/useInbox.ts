import { noop } from 'es-toolkit/function/noop';
import { useEffect } from 'react';
import type { Notice } from '../../../domain/inbox/notice';
import { markRead, readNotices, unreadFeed, type Unread } from '../../services/inbox/notices';
import { useHasAccess, useOwner } from '../accounts/useSession';
import { useLive } from '../data/useLive';
import { usePages, type Paged } from '../data/usePages';

const NOTHING: Unread = { count: 0, newest: [] };

export function useUnread(): Unread {
  const feed = unreadFeed(useOwner());
  return useLive({ key: ['unread'], enabled: useHasAccess('rider'), feed }).data ?? NOTHING;
}

/** The inbox. What it has shown is marked as read, and keeps its dot for this visit. */
export function useNotices(): Paged<Notice> {
  const uid = useOwner();
  const notices = usePages({ key: ['notices'], load: after => readNotices(uid, after) });
  const newestUnreadAt = useUnread().newest[0]?.createdAt;
  const newestShownAt = notices.data && (notices.data[0]?.createdAt ?? 0);
  const { reload } = notices;

  useEffect(() => {
    if (newestUnreadAt === undefined || newestShownAt === undefined) return;
    if (newestUnreadAt > newestShownAt) void reload();
    else markRead(newestShownAt).catch(noop);
  }, [newestUnreadAt, newestShownAt, reload]);
  return notices;
}
