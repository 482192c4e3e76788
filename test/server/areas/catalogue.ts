import { reportPrice } from '../../../domain/catalogue/ownerPrices';
import { recordView } from '../../../domain/catalogue/views';
import { dayOf } from '../../../domain/core/time';
import { deriveRating } from '../../../functions/src/catalogue/ratings';

export const access = { 'catalogue.view': 'anyone', 'catalogue.reportPrice': 'verified' };

export async function useEverything({ server, call, newModel, newPhoto, read }, leaver, other) {
  const { id: modelId } = await newModel();
  for (const [rider, rating, price] of [
    [leaver, 1, 15_000],
    [other, 5, 21_000],
  ]) {
    await call(rider, recordView, { modelId, installId: crypto.randomUUID() });
    await call(rider, reportPrice, {
      modelId,
      barePrice: price,
      onRoadPrice: price,
      city: '110100',
      date: dayOf(server.now()),
    });
    await server.db
      .doc(`reviews/${modelId}_${rider.uid}`)
      .set({ modelId, userId: rider.uid, rating, photoUrls: [await newPhoto(rider.uid)] });
  }
  await deriveRating(server, modelId);

  return async () => {
    expect(await read(`models/${modelId}`)).toMatchObject({
      rating: { count: 1, average: 5 },
      ownerPrices: { count: 1, bareMedian: 21_000 },
    });
  };
}
