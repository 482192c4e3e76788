import type { DocumentReference, DocumentSnapshot } from 'firebase-admin/firestore';
import type { z } from 'zod';
import { profileSchema } from '../../../domain/accounts/profile';
import { reviewSchema } from '../../../domain/catalogue/review';
import { messageSchema } from '../../../domain/chat/message';
import { commentSchema, postLink, postSchema } from '../../../domain/community/post';
import type { ReportCase, Target } from '../../../domain/community/report';
import { Refusal } from '../../../domain/core/errors';
import type { Bilingual } from '../../../domain/core/language';
import { listingLink, listingSchema } from '../../../domain/market/listing';
import type { Server } from '../core/server';
import { stepWithin, type Within } from '../core/steps';
import { parseIfPresent } from '../core/store';
import { listingProcess } from '../market/listings';

type Copy = Pick<ReportCase, 'authorId' | 'text' | 'photoUrls' | 'link'>;

/** How one kind of thing is shown to staff, and taken down. */
interface Reportable<Doc = unknown> {
  title: Bilingual;
  collection: string;
  schema: z.ZodType<Doc>;
  copyOf(doc: Doc): Copy;
  checkRemovable?(doc: Doc): void;
  /** Without it, the document is deleted. */
  remove?(within: Within, doc: Doc, reason: string): unknown;
}

const reportable = <Doc>(kind: Reportable<Doc>): Reportable => kind;

function written(
  doc: { userId: string; text: string; photoUrls?: string[] },
  link: string | null,
): Copy {
  return { authorId: doc.userId, text: doc.text, photoUrls: doc.photoUrls ?? [], link };
}

export const riderLink = (uid: string): string => `/riders/${uid}`;

export const REPORTABLES: Record<Target['targetType'], Reportable> = {
  post: reportable({
    title: { zh: '帖子', en: 'Post' },
    collection: 'posts',
    schema: postSchema,
    copyOf: post => written(post, postLink(post.id)),
  }),
  comment: reportable({
    title: { zh: '评论', en: 'Comment' },
    collection: 'comments',
    schema: commentSchema,
    copyOf: comment => written(comment, postLink(comment.postId)),
  }),
  review: reportable({
    title: { zh: '口碑点评', en: 'Review' },
    collection: 'reviews',
    schema: reviewSchema,
    copyOf: review => written(review, `/models/${review.modelId}/reviews`),
  }),
  message: reportable({
    title: { zh: '聊天消息', en: 'Message' },
    collection: 'messages',
    schema: messageSchema,
    copyOf: message => written(message, null),
  }),
  listing: reportable({
    title: { zh: '车源', en: 'Listing' },
    collection: 'listings',
    schema: listingSchema,
    copyOf: ({ id, sellerId, title, description, faults, photoUrls }) => ({
      authorId: sellerId,
      text: [title.zh, description, faults].join('\n').trim(),
      photoUrls,
      link: listingLink(id),
    }),
    checkRemovable({ status }) {
      if (status === 'reserved') throw new Refusal('listingInEscrow');
    },
    // Dropping the hold makes a payment that is on its way go back to the buyer.
    remove: (within, listing, reason) =>
      stepWithin(within, listingProcess, listing, {
        action: 'takeDown',
        by: 'system',
        reason,
        fields: { approved: false, orderId: null, heldUntil: null },
      }),
  }),
  rider: reportable({
    title: { zh: '昵称和头像', en: 'Name and photo' },
    collection: 'users',
    schema: profileSchema,
    copyOf: ({ id, displayName, avatarUrl }) => ({
      authorId: id,
      text: displayName,
      photoUrls: avatarUrl ? [avatarUrl] : [],
      link: riderLink(id),
    }),
    remove: ({ server, transaction }, { id }) =>
      transaction.update(server.db.doc(`users/${id}`), { displayName: '车友', avatarUrl: null }),
  }),
};

export function targetRef(
  { db }: Server,
  { targetType, targetId, threadId }: Target,
): DocumentReference {
  return (threadId ? db.doc(`threads/${threadId}`) : db)
    .collection(REPORTABLES[targetType].collection)
    .doc(targetId);
}

export function copyOfTarget({ targetType }: Target, snapshot: DocumentSnapshot): Copy | null {
  const kind = REPORTABLES[targetType];
  const doc = parseIfPresent(snapshot, kind.schema);
  return doc ? kind.copyOf(doc) : null;
}
