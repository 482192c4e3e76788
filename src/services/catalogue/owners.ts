import { serverTimestamp } from 'firebase/firestore';
import {
  pricePaidSchema,
  reportPrice,
  type PricePaid,
} from '../../../domain/catalogue/ownerPrices';
import {
  ownerEntryId,
  reviewSchema,
  type Review,
  type ReviewContent,
} from '../../../domain/catalogue/review';
import { withAuthors, type Authored } from '../accounts/profiles';
import { call } from '../firebase/call';
import { readIfPresent, readPage, type Cursor, type Page } from '../firebase/read';
import { removeDoc, saveDoc } from '../firebase/write';

const reviewPath = (modelId: string, uid: string): string =>
  `reviews/${ownerEntryId(modelId, uid)}`;

export async function readReviews(
  modelId: string,
  after: Cursor | null,
  limit?: number,
): Promise<Page<Authored<Review>>> {
  const page = await readPage(
    {
      from: 'reviews',
      schema: reviewSchema,
      where: [['modelId', '==', modelId]],
      orderBy: [['createdAt', 'desc']],
      limit,
    },
    after,
  );
  return { ...page, items: await withAuthors(page.items) };
}

export function readOwnReview(modelId: string, uid: string): Promise<Review | null> {
  return readIfPresent(reviewPath(modelId, uid), reviewSchema);
}

export function saveReview(modelId: string, userId: string, content: ReviewContent): Promise<void> {
  return saveDoc(
    reviewPath(modelId, userId),
    { ...content, updatedAt: serverTimestamp() },
    { modelId, userId, createdAt: serverTimestamp() },
  );
}

export function removeReview(modelId: string, uid: string): Promise<void> {
  return removeDoc(reviewPath(modelId, uid));
}

export function readOwnPrice(modelId: string, uid: string): Promise<PricePaid | null> {
  return readIfPresent(`priceReports/${ownerEntryId(modelId, uid)}`, pricePaidSchema);
}

export function sendPrice(modelId: string, paid: PricePaid): Promise<void> {
  return call(reportPrice, { modelId, ...paid });
}
