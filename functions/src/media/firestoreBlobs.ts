import { range } from 'es-toolkit';
import type { DocumentReference, Firestore } from 'firebase-admin/firestore';
import type { BlobStore } from '../core/server';
import { deleteAll } from '../core/walk';

/** A blob up to this size is one document, and so one read. Every photo size fits. */
export const SINGLE_READ_BYTES = 1_000_000;
const CHUNK_BYTES = 512 * 1024;

const chunkLength = (size: number): number =>
  size <= SINGLE_READ_BYTES ? SINGLE_READ_BYTES : CHUNK_BYTES;

export function firestoreBlobs(db: Firestore): BlobStore {
  const chunks = db.collection('mediaBytes');
  const chunkRef = (group: string, name: string, index: number): DocumentReference =>
    chunks.doc(`${group.replaceAll('/', '_')}_${name}_${index}`);

  return {
    async write(group, name, type, bytes) {
      const size = bytes.length;
      const length = chunkLength(size);
      await Promise.all(
        range(Math.ceil(size / length)).map(index =>
          chunkRef(group, name, index).set({
            group,
            type,
            size,
            bytes: bytes.subarray(index * length, (index + 1) * length),
          }),
        ),
      );
    },

    async open(group, name) {
      const head = await chunkRef(group, name, 0).get();
      if (!head.exists) return null;
      const size = Number(head.get('size'));
      const length = chunkLength(size);
      return {
        type: String(head.get('type')),
        size,
        async read(start, end) {
          const first = Math.floor(start / length);
          const parts = await Promise.all(
            range(first, Math.floor(end / length) + 1).map(async index =>
              index === 0 ? head : chunkRef(group, name, index).get(),
            ),
          );
          const joined = Buffer.concat(parts.map(part => part.get('bytes') as Buffer));
          return joined.subarray(start - first * length, end - first * length + 1);
        },
      };
    },

    removeGroup: group => deleteAll(chunks.where('group', '==', group).select()),
  };
}
