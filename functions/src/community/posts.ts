import { openingOf, postLink, postSchema } from '../../../domain/community/post';
import type { Change, Server } from '../core/server';
import { parseIfPresent } from '../core/store';
import { deleteAll } from '../core/walk';
import { notify } from '../inbox/notify';
import { hasBlocked } from './blocks';

/** Deletes the likes and comments of a post that is gone. */
export async function clearUnderPost({ db }: Server, { id, after }: Change): Promise<void> {
  if (after || (await db.doc(`posts/${id}`).get()).exists) return;
  await Promise.all(
    ['likes', 'comments'].map(name => deleteAll(db.collection(name).where('postId', '==', id))),
  );
}

export async function announceComment(server: Server, { id, after }: Change): Promise<void> {
  if (!after) return;
  const post = parseIfPresent(
    await server.db.doc(`posts/${String(after.postId)}`).get(),
    postSchema,
  );
  const commenterId = String(after.userId);
  if (!post || post.userId === commenterId || (await hasBlocked(server, post.userId, commenterId)))
    return;
  await notify(server, {
    userId: post.userId,
    key: 'postCommented',
    link: postLink(post.id),
    values: { title: openingOf(post.text) },
    about: id,
  });
}
