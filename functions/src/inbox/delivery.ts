import type { DocumentSnapshot } from 'firebase-admin/firestore';
import { preferencesSchema } from '../../../domain/accounts/profile';
import { DAY } from '../../../domain/core/time';
import {
  NOTICE_TEMPLATES,
  noticeSchema,
  noticeText,
  type Notice,
} from '../../../domain/inbox/notice';
import { findUser } from '../accounts/users';
import type { Server } from '../core/server';
import { parseDoc, parseIfPresent } from '../core/store';
import { forEachDoc } from '../core/walk';

const GIVE_UP_AFTER_MS = DAY;

async function send(server: Server, notice: Notice): Promise<void> {
  const [user, snapshot] = await Promise.all([
    findUser(server, { uid: notice.userId }),
    server.db.doc(`preferences/${notice.userId}`).get(),
  ]);
  const preferences = parseIfPresent(snapshot, preferencesSchema);
  if (!user || !preferences || preferences.mutedKinds.includes(NOTICE_TEMPLATES[notice.key].kind))
    return;

  const { title, body } = noticeText(preferences.language, notice);
  const message = {
    subject: title,
    text: `${title}\n${body}\n${server.settings.linkOrigin}${notice.link}`,
  };
  const { email, phone } = server.senders;
  if (email && user.email && user.emailVerified) await email({ ...message, to: user.email });
  else if (phone && user.phoneNumber) await phone({ ...message, to: user.phoneNumber });
}

async function deliver(server: Server, snapshot: DocumentSnapshot): Promise<void> {
  const notice = parseDoc(snapshot, noticeSchema);
  if (server.now() - notice.createdAt < GIVE_UP_AFTER_MS) await send(server, notice);
  await snapshot.ref.update({ awaitsDelivery: false });
}

/** Sends urgent notices by mail, or else by SMS. One that fails is tried again on each run for a day. */
export function deliverNotices(server: Server): Promise<void> {
  return forEachDoc(server.db.collection('notices').where('awaitsDelivery', '==', true), notice =>
    deliver(server, notice),
  );
}
