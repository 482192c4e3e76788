import { markNoticesRead, noticeSchema, type Notice } from '../../../domain/inbox/notice';
import { call } from '../firebase/call';
import { listFeed, type Feed } from '../firebase/listen';
import { readCount, readPage, type Cursor, type Page, type Selection } from '../firebase/read';

const WATCHED = 3;

function noticesOf(
  uid: string,
  ...where: NonNullable<Selection<Notice>['where']>
): Selection<Notice> {
  return {
    from: 'notices',
    schema: noticeSchema,
    where: [['userId', '==', uid], ...where],
    orderBy: [['createdAt', 'desc']],
  };
}

export function readNotices(uid: string, after: Cursor | null): Promise<Page<Notice>> {
  return readPage(noticesOf(uid), after);
}

export interface Unread {
  count: number;
  newest: Notice[];
}

/** Listens to just the newest few, and has the server count only when there may be more. */
export function unreadFeed(uid: string): Feed<Unread> {
  const unread = noticesOf(uid, ['read', '==', false]);
  return (onValue, onError) => {
    let latest: Notice[] | undefined;
    return listFeed({ ...unread, limit: WATCHED })(newest => {
      latest = newest;
      if (newest.length < WATCHED) onValue({ count: newest.length, newest });
      else
        readCount(unread).then(count => latest === newest && onValue({ count, newest }), onError);
    }, onError);
  };
}

export function markRead(upTo: number): Promise<void> {
  return call(markNoticesRead, { upTo });
}
