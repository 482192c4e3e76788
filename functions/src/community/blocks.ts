import { FieldValue } from 'firebase-admin/firestore';
import { blocksSchema } from '../../../domain/community/blocks';
import type { Server } from '../core/server';
import { parseIfPresent } from '../core/store';
import { forEachDoc } from '../core/walk';

export async function hasBlocked({ db }: Server, uid: string, other: string): Promise<boolean> {
  const blocks = parseIfPresent(await db.doc(`blocks/${uid}`).get(), blocksSchema);
  return blocks?.userIds.includes(other) ?? false;
}

export async function eraseBlocks({ db }: Server, uid: string): Promise<void> {
  await db.doc(`blocks/${uid}`).delete();
  await forEachDoc(db.collection('blocks').where('userIds', 'array-contains', uid), ({ ref }) =>
    ref.update({ userIds: FieldValue.arrayRemove(uid) }),
  );
}
