import type { Area } from '../core/server';
import { forEachDoc } from '../core/walk';
import { ageOwnerPrices, erasePriceReports, reportPriceHandler } from './ownerPrices';
import { recomputeRanking } from './ranking';
import { deriveRating } from './ratings';
import { recordViewHandler } from './views';

export const catalogueArea: Area = {
  handlers: [recordViewHandler, reportPriceHandler],
  jobs: [
    { name: 'recomputeRanking', every: 'hour', run: recomputeRanking },
    { name: 'ageOwnerPrices', every: 'hour', run: ageOwnerPrices },
  ],
  triggers: [
    {
      name: 'review',
      collection: 'reviews',
      async run(server, { before, after }) {
        if (before?.rating !== after?.rating)
          await deriveRating(server, String((after ?? before)?.modelId));
      },
    },
  ],
  mediaFields: [
    { collection: 'reviews', field: 'photoUrls', holds: 'many' },
    { collection: 'models', field: 'photoUrls', holds: 'many' },
    { collection: 'models', field: 'soundUrls', holds: 'many' },
    { collection: 'brands', field: 'logoUrl', holds: 'one' },
  ],
  async erase(server, uid) {
    await forEachDoc(server.db.collection('reviews').where('userId', '==', uid), async review => {
      await review.ref.delete();
      await deriveRating(server, String(review.get('modelId')));
    });
    await erasePriceReports(server, uid);
  },
};
