import { threadSchema } from '../../../domain/chat/thread';
import { parseMediaUrl } from '../../../domain/media/media';
import type { Area, Server } from '../core/server';
import { parseDoc } from '../core/store';
import { forEachDoc, pagesOf } from '../core/walk';
import { markThreadReadHandler, noteMessage, nudgeReaders, setThreadMembers } from './threads';

async function eraseChats(server: Server, uid: string): Promise<void> {
  const { db } = server;
  for await (const page of pagesOf(db.collectionGroup('messages').where('userId', '==', uid))) {
    // In turn, since neighbours share a thread.
    for (const message of page) {
      await message.ref.delete();
      await noteMessage(server, String(message.get('threadId')), message.id);
    }
  }
  await forEachDoc(
    db.collection('threads').where('memberIds', 'array-contains', uid),
    async snapshot => {
      const { id, memberIds, photoUrl } = parseDoc(snapshot, threadSchema);
      if (memberIds.length === 1) return db.recursiveDelete(snapshot.ref);
      if (parseMediaUrl(photoUrl ?? '')?.ownerId === uid)
        await snapshot.ref.update({ photoUrl: null });
      return setThreadMembers(server, id, members => members.filter(other => other !== uid));
    },
  );
}

export const chatArea: Area = {
  handlers: [markThreadReadHandler],
  jobs: [{ name: 'nudgeReaders', every: 'minute', run: nudgeReaders }],
  triggers: [
    {
      name: 'message',
      collection: 'threads/{threadId}/messages',
      run: (server, { id, params }) => noteMessage(server, String(params.threadId), id),
    },
  ],
  mediaFields: [{ collection: 'threads', field: 'photoUrl', holds: 'one' }],
  erase: eraseChats,
};
