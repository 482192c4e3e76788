import { FieldValue, type DocumentSnapshot } from 'firebase-admin/firestore';
import { DAY } from '../../../domain/core/time';
import type { Server } from '../core/server';
import { stored } from '../core/store';
import { forEachDoc } from '../core/walk';

const RECHECK_MS = 30 * DAY;

async function isInUse(server: Server, url: string): Promise<boolean> {
  for (const { collection, field, holds } of server.areas.flatMap(area => area.mediaFields ?? [])) {
    const holders = server.db
      .collection(collection)
      .where(field, holds === 'one' ? '==' : 'array-contains', url);
    if (!(await holders.select().limit(1).get()).empty) return true;
  }
  return false;
}

async function deleteUpload(server: Server, record: DocumentSnapshot): Promise<void> {
  // The precondition fails if a form renewed the upload since this record was read.
  await record.ref.update({ complete: false }, { lastUpdateTime: record.updateTime });
  await server.blobs.removeGroup(String(record.get('url')));
  await record.ref.delete();
}

export async function deleteIfUnused(server: Server, record: DocumentSnapshot): Promise<void> {
  if (!record.exists) return;
  if (await isInUse(server, String(record.get('url'))))
    await record.ref.update(stored({ checkAt: server.now() + RECHECK_MS }));
  else await deleteUpload(server, record);
}

export function sweepUploads(server: Server): Promise<void> {
  const due = server.db.collection('uploads').where('checkAt', '<=', new Date(server.now()));
  return forEachDoc(due, record => deleteIfUnused(server, record));
}

export async function eraseUploads(server: Server, uid: string): Promise<void> {
  const uploads = server.db.collection('uploads');
  await forEachDoc(uploads.where('ownerId', '==', uid), record => deleteUpload(server, record));
  await forEachDoc(uploads.where('partyIds', 'array-contains', uid), record =>
    record.ref.update({ partyIds: FieldValue.arrayRemove(uid) }),
  );
}
