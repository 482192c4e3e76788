import { markNoticesRead } from '../../../domain/inbox/notice';
import { handle } from '../core/calls';
import type { Area } from '../core/server';
import { deleteAll, writeEach } from '../core/walk';
import { deliverNotices } from './delivery';

export const inboxArea: Area = {
  handlers: [
    handle(markNoticesRead, ({ db }, { upTo }, rider) => {
      const unread = db
        .collection('notices')
        .where('userId', '==', rider.uid)
        .where('read', '==', false);
      const seen = unread.where('createdAt', '<=', new Date(upTo)).orderBy('createdAt', 'desc');
      return writeEach(seen, (batch, ref) => batch.update(ref, { read: true }));
    }),
  ],
  jobs: [{ name: 'deliverNotices', every: 'minute', run: deliverNotices }],
  erase: ({ db }, uid) => deleteAll(db.collection('notices').where('userId', '==', uid)),
};
