import { FieldValue } from 'firebase-admin/firestore';
import { blocksSchema } from '../../../domain/community/blocks';
import type { Server } from '../core/server';
import { parseIfPresent } from '../core/store';
import { forEachDoc } from '../core/walk';

export async function readBlockedIds({ db }: Server, uid: string): Promise<string[]> {
  return parseIfPresent(await db.doc(`blocks/${uid}`).get(), blocksSchema)?.userIds ?? [];
}

export async function hasBlocked(server: Server, uid: string, otherUid: string): Promise<boolean> {
  return (await readBlockedIds(server, uid)).includes(otherUid);
}

export async function eraseBlocks({ db }: Server, uid: string): Promise<void> {
  await db.doc(`blocks/${uid}`).delete();
  await forEachDoc(db.collection('blocks').where('userIds', 'array-contains', uid), ({ ref }) =>
    ref.update({ userIds: FieldValue.arrayRemove(uid) }),
  );
}
