import { ratingOf, STAR_STEPS } from '../../../domain/catalogue/review';
import type { Server } from '../core/server';
import { derive } from '../core/store';

export function deriveRating({ db }: Server, modelId: string): Promise<void> {
  const reviews = db.collection('reviews').where('modelId', '==', modelId);
  return derive(db.doc(`models/${modelId}`), async () => {
    const counts = await Promise.all(
      STAR_STEPS.map(stars => reviews.where('rating', '==', stars).count().get()),
    );
    return { rating: ratingOf(counts.map(result => result.data().count)) };
  });
}
