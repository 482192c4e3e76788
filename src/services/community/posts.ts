import { serverTimestamp } from 'firebase/firestore';
import {
  commentSchema,
  likeSchema,
  postSchema,
  UNTOUCHED_POST,
  type Post,
  type PostComment,
  type PostContent,
} from '../../../domain/community/post';
import { Refusal } from '../../../domain/core/errors';
import { withAuthors, type Authored } from '../accounts/profiles';
import {
  readIfAllowed,
  readList,
  readPage,
  type Cursor,
  type Page,
  type Selection,
} from '../firebase/read';
import { removeDoc, saveDoc } from '../firebase/write';

export type ShownPost = Authored<Post> & { liked: boolean };

/** The posts of some circles, of one rider or, with neither, of everyone. */
export interface PostFilter {
  circleIds?: readonly string[];
  userId?: string;
}

async function asShown(posts: Post[], viewerId: string | null): Promise<ShownPost[]> {
  const [authored, likes] = await Promise.all([
    withAuthors(posts),
    viewerId && posts.length > 0
      ? readList({
          from: 'likes',
          schema: likeSchema,
          where: [
            ['userId', '==', viewerId],
            ['postId', 'in', posts.map(post => post.id)],
          ],
        })
      : [],
  ]);
  return authored.map(post => {
    const like = likes.find(({ postId }) => postId === post.id);
    const uncounted = like && like.createdAt > post.likesCountedAt;
    return { ...post, liked: !!like, likeCount: post.likeCount + (uncounted ? 1 : 0) };
  });
}

export async function readPosts(
  { circleIds, userId }: PostFilter,
  viewerId: string | null,
  after: Cursor | null,
): Promise<Page<ShownPost>> {
  if (circleIds?.length === 0) return { items: [], next: null };
  const where: Selection<Post>['where'] = userId === viewerId ? [] : [['hidden', '==', false]];
  if (circleIds) where.push(['circleId', 'in', circleIds]);
  if (userId) where.push(['userId', '==', userId]);
  const page = await readPage(
    { from: 'posts', schema: postSchema, where, orderBy: [['createdAt', 'desc']] },
    after,
  );
  return { ...page, items: await asShown(page.items, viewerId) };
}

/** One post, as a feed of its own. To all but its author and staff, a hidden one is gone. */
export async function readPost(id: string, viewerId: string | null): Promise<Page<ShownPost>> {
  const post = await readIfAllowed(`posts/${id}`, postSchema);
  if (!post) throw new Refusal('notFound');
  return { items: await asShown([post], viewerId), next: null };
}

export function savePost(
  { id, ...place }: Pick<Post, 'id' | 'circleId' | 'userId'>,
  content: PostContent,
): Promise<void> {
  return saveDoc(`posts/${id}`, content, {
    ...place,
    ...UNTOUCHED_POST,
    createdAt: serverTimestamp(),
  });
}

export function removePost(id: string): Promise<void> {
  return removeDoc(`posts/${id}`);
}

export function setLike(postId: string, userId: string, liked: boolean): Promise<void> {
  const path = `likes/${postId}_${userId}`;
  return liked
    ? saveDoc(path, {}, { postId, userId, createdAt: serverTimestamp() })
    : removeDoc(path);
}

export async function readComments(
  postId: string,
  after: Cursor | null,
): Promise<Page<Authored<PostComment>>> {
  const { items, next } = await readPage(
    {
      from: 'comments',
      schema: commentSchema,
      where: [['postId', '==', postId]],
      orderBy: [['createdAt', 'desc']],
    },
    after,
  );
  return { items: await withAuthors(items), next };
}

export function saveComment({ id, text, ...place }: Omit<PostComment, 'createdAt'>): Promise<void> {
  return saveDoc(`comments/${id}`, { text }, { ...place, createdAt: serverTimestamp() });
}

export function removeComment(id: string): Promise<void> {
  return removeDoc(`comments/${id}`);
}
