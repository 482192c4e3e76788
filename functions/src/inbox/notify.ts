import type { DocumentData, DocumentReference } from 'firebase-admin/firestore';
import { NOTICE_TEMPLATES, type Notice } from '../../../domain/inbox/notice';
import { fingerprint } from '../core/limits';
import type { Server } from '../core/server';
import { createOnce, stored } from '../core/store';

export interface NewNotice extends Pick<Notice, 'userId' | 'key' | 'link'> {
  values?: Notice['values'];
  /** Names the occasion. A rider gets one notice per key and occasion, however often it is sent. */
  about: string;
}

function noticeDoc(
  server: Server,
  { userId, key, link, values = {}, about }: NewNotice,
): [DocumentReference, DocumentData] {
  const awaitsDelivery = NOTICE_TEMPLATES[key].urgent === true;
  return [
    server.db.doc(`notices/${fingerprint(server, userId, key, about)}`),
    stored({ userId, key, link, values, read: false, awaitsDelivery, createdAt: server.now() }),
  ];
}

export async function notify(server: Server, notice: NewNotice): Promise<void> {
  await createOnce(...noticeDoc(server, notice));
}

/** Adds a notice to a transaction or batch, so that it is sent exactly if the change commits. */
export function notifyWithin(
  writer: { set(ref: DocumentReference, data: DocumentData): unknown },
  server: Server,
  notice: NewNotice,
): void {
  writer.set(...noticeDoc(server, notice));
}
