import type { Server } from '../core/server';
import { derive } from '../core/store';

interface Tally {
  /** The collection that keeps the count, and the field by which the counted documents name it. */
  on: string;
  by: string;
  field: string;
  /** Where to note the moment that the count is true of. */
  asOf?: string;
}

export type Counted = 'memberships' | 'posts' | 'likes' | 'comments';

const TALLIES: Record<Counted, Tally> = {
  memberships: { on: 'circles', by: 'circleId', field: 'memberCount' },
  posts: { on: 'circles', by: 'circleId', field: 'postCount' },
  likes: { on: 'posts', by: 'postId', field: 'likeCount', asOf: 'likesCountedAt' },
  comments: { on: 'posts', by: 'postId', field: 'commentCount' },
};

/** Counts again for the circle or post that this document belongs, or belonged, to. */
export function recount(
  { db }: Server,
  counted: Counted,
  doc: Record<string, unknown>,
): Promise<void> {
  const { on, by, field, asOf } = TALLIES[counted];
  const id = String(doc[by]);
  return derive(db.collection(on).doc(id), async () => {
    const result = await db.collection(counted).where(by, '==', id).count().get();
    return { [field]: result.data().count, ...(asOf && { [asOf]: result.readTime }) };
  });
}
